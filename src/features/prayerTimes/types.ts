import type { DateKey } from '../time/dates';

/** In chronological order. */
export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

/** These IDs are stored in the database: never rename one. */
export const METHOD_IDS = [
  'jakim',
  'singapore',
  'kemenag',
  'muslimWorldLeague',
  'ummAlQura',
  'egyptian',
  'karachi',
  'dubai',
  'kuwait',
  'qatar',
  'turkey',
  'tehran',
  'northAmerica',
  'moonsightingCommittee',
] as const;
export type MethodId = (typeof METHOD_IDS)[number];

export const ASR_RULES = ['standard', 'hanafi'] as const;
export type AsrRule = (typeof ASR_RULES)[number];

export const MAX_ADJUSTMENT_MINUTES = 30;

/** Whole minutes added to each prayer, at most `MAX_ADJUSTMENT_MINUTES` in either direction. */
export type Adjustments = Record<Prayer, number>;

export const NO_ADJUSTMENTS: Adjustments = { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 };

export interface MethodChoice {
  method: MethodId;
  /** A JAKIM zone code. Required by the `jakim` method and ignored by the others. */
  zone: string | null;
}

export interface MethodConfiguration extends MethodChoice {
  asrRule: AsrRule;
  adjustments: Adjustments;
}

/** Unix epoch milliseconds on a whole minute, or null where the time does not exist. */
export interface PrayerTimes {
  fajr: number | null;
  dhuhr: number;
  asr: number | null;
  maghrib: number | null;
  isha: number | null;
}

export interface PrayerTimesRow extends PrayerTimes {
  /** The solar date. It can differ from the device's date, so never select a row by it. */
  date: DateKey;
}
