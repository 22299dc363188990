import { LANGUAGES, VERSIONS, type Language, type Version } from '../../data/types';
import { ARABIC_SIZE_RANGE } from '../../theme/typography';
import type { TimeOfDay } from '../time/dates';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface SessionBoundaries {
  morningStart: TimeOfDay;
  eveningStart: TimeOfDay;
}

export interface Settings extends SessionBoundaries {
  lang: Language;
  translit: boolean;
  arabicSize: number;
  theme: ThemePreference;
  defaultVersion: Version;
  /** Governs the reader only. The counter and its widget have their own flags. */
  vibrate: boolean;
}

const DEFAULT_BOUNDARIES: SessionBoundaries = { morningStart: '03:00', eveningStart: '15:00' };

// Android reports Indonesian under its former code, `in`.
const MALAY_READER_LANGUAGE_CODES = ['ms', 'id', 'in'];

export function getDefaultLanguage(deviceLanguageCode: string): Language {
  return MALAY_READER_LANGUAGE_CODES.includes(deviceLanguageCode) ? 'ms' : 'en';
}

export function areBoundariesOrdered({ morningStart, eveningStart }: SessionBoundaries): boolean {
  return morningStart < eveningStart;
}

function parseOption<Option>(text: string | undefined, options: readonly Option[]): Option | null {
  return options.find(option => String(option) === text) ?? null;
}

function parseArabicSize(text: string | undefined): number | null {
  const { minimum, maximum, step } = ARABIC_SIZE_RANGE;
  const size = Number(text);
  return size >= minimum && size <= maximum && size % step === 0 ? size : null;
}

function parseTimeOfDay(text: string = ''): TimeOfDay | null {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text) ? text : null;
}

/** Each missing or invalid value in `stored` takes its default, independently of the others. */
export function parseSettings(
  stored: Partial<Record<keyof Settings, string>>,
  deviceLanguageCode: string,
): Settings {
  const boundaries = {
    morningStart: parseTimeOfDay(stored.morningStart) ?? DEFAULT_BOUNDARIES.morningStart,
    eveningStart: parseTimeOfDay(stored.eveningStart) ?? DEFAULT_BOUNDARIES.eveningStart,
  };
  return {
    lang: parseOption(stored.lang, LANGUAGES) ?? getDefaultLanguage(deviceLanguageCode),
    translit: parseOption(stored.translit, [true, false]) ?? true,
    arabicSize: parseArabicSize(stored.arabicSize) ?? 28,
    theme: parseOption(stored.theme, THEME_PREFERENCES) ?? 'system',
    defaultVersion: parseOption(stored.defaultVersion, VERSIONS) ?? 'short',
    vibrate: parseOption(stored.vibrate, [true, false]) ?? true,
    ...(areBoundariesOrdered(boundaries) ? boundaries : DEFAULT_BOUNDARIES),
  };
}
