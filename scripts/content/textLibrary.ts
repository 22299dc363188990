import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Verse } from '../../src/data/types';
import { CONTENT_DIRECTORY, readJsonFile } from './jsonFiles';
import { formatAyahRef, loadQuranArabic, loadQuranEnglish } from './quranPackages';
import { createFieldError, requireList, requireText } from './validation';

/** One ayah or one sentence of a supplication. Fields are optional until they are validated. */
export interface TextBlock {
  arabic?: string;
  translit?: string;
  ms?: string;
  en?: string;
}

export interface TextLibrary {
  /** Keyed by `surah:ayah`. */
  quran: Record<string, TextBlock>;
  /** Keyed by text ID. */
  supplications: Record<string, TextBlock[]>;
}

/** Both bounds are inclusive. */
export interface QuranRange {
  surah: number;
  firstAyah: number;
  lastAyah: number;
}

const BASMALA_REF = '1:1';

export function loadTextLibrary(contentDirectory: string = CONTENT_DIRECTORY): TextLibrary {
  return {
    quran: loadQuran(path.join(contentDirectory, 'quran.json')),
    supplications: loadSupplications(path.join(contentDirectory, 'supplications')),
  };
}

export function getQuranVerses(
  library: TextLibrary,
  ranges: QuranRange[],
  showBasmala: boolean,
  itemId: string,
): Verse[] {
  const ayat = requireList(ranges, itemId, 'quranRanges')
    .flatMap(range => listAyahRefs(range, itemId))
    .map(ref => ({ ...getAyahVerse(library, ref, itemId), ref }));
  return showBasmala ? [getAyahVerse(library, BASMALA_REF, itemId), ...ayat] : ayat;
}

export function getSupplicationVerses(
  library: TextLibrary,
  textId: string,
  itemId: string,
): Verse[] {
  const field = `supplications["${textId}"]`;
  return requireList(library.supplications[textId], itemId, field).map((block, index) =>
    createVerse(block, itemId, `${field}[${index}]`),
  );
}

function loadQuran(filePath: string): TextLibrary['quran'] {
  const authoredAyat = readJsonFile<Record<string, Pick<TextBlock, 'translit' | 'ms'>>>(filePath);
  const arabicByRef = loadQuranArabic();
  const englishByRef = loadQuranEnglish();
  return Object.fromEntries(
    Object.entries(authoredAyat).map(([ref, { translit, ms }]) => [
      ref,
      { arabic: arabicByRef.get(ref), translit, ms, en: englishByRef.get(ref) },
    ]),
  );
}

function loadSupplications(directory: string): TextLibrary['supplications'] {
  const supplications: TextLibrary['supplications'] = {};
  const fileNameByTextId = new Map<string, string>();
  const fileNames = readdirSync(directory).filter(fileName => fileName.endsWith('.json'));

  for (const fileName of fileNames.sort()) {
    const texts = readJsonFile<TextLibrary['supplications']>(path.join(directory, fileName));
    for (const [textId, blocks] of Object.entries(texts)) {
      const previousFileName = fileNameByTextId.get(textId);
      if (previousFileName !== undefined) {
        throw new Error(`Duplicate text ID "${textId}" in ${previousFileName} and ${fileName}`);
      }
      fileNameByTextId.set(textId, fileName);
      supplications[textId] = blocks;
    }
  }
  return supplications;
}

function listAyahRefs(range: QuranRange, itemId: string): string[] {
  const { surah, firstAyah, lastAyah } = range;
  if (![surah, firstAyah, lastAyah].every(Number.isInteger) || firstAyah > lastAyah) {
    throw createFieldError(itemId, 'quranRanges', `has an invalid range ${JSON.stringify(range)}`);
  }
  const ayahCount = lastAyah - firstAyah + 1;
  return Array.from({ length: ayahCount }, (_, index) => formatAyahRef(surah, firstAyah + index));
}

function getAyahVerse(library: TextLibrary, ref: string, itemId: string): Verse {
  const field = `quran["${ref}"]`;
  const block = library.quran[ref];
  if (block === undefined) {
    throw createFieldError(itemId, field, 'is missing');
  }
  return createVerse(block, itemId, field);
}

function createVerse(block: TextBlock, itemId: string, field: string): Verse {
  return {
    arabic: requireText(block.arabic, itemId, `${field}.arabic`),
    translit: requireText(block.translit, itemId, `${field}.translit`),
    translation: {
      ms: requireText(block.ms, itemId, `${field}.ms`),
      en: requireText(block.en, itemId, `${field}.en`),
    },
  };
}
