import type { Verse } from './types';

const NO_BREAK_SPACE = '\u00a0';
const END_OF_AYAH = '\u06dd';
const ARABIC_INDIC_ZERO = 0x0660;

function getAyahNumber(ref: string): string {
  return ref.slice(ref.indexOf(':') + 1);
}

/** The font draws the digits inside the ayah sign only if they are in the same text run. */
export function appendAyahNumber({ arabic, ref }: Verse): string {
  if (!ref) {
    return arabic;
  }
  const digits = getAyahNumber(ref).replace(/\d/g, digit =>
    String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)),
  );
  return `${arabic}${NO_BREAK_SPACE}${END_OF_AYAH}${digits}`;
}

/** Returns `112:1–4` or `2:255`, or null if `verses` holds no ayah. */
export function formatAyahRange(verses: Verse[]): string | null {
  const [firstRef, ...otherRefs] = verses.flatMap(verse => verse.ref ?? []);
  const lastRef = otherRefs.at(-1);
  return lastRef ? `${firstRef}–${getAyahNumber(lastRef)}` : (firstRef ?? null);
}

/** An unnumbered verse that precedes an ayah is the basmala. */
export function isBasmala(verses: Verse[], index: number): boolean {
  return !verses[index]?.ref && Boolean(verses[index + 1]?.ref);
}
