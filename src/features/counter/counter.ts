import { normalizeDigits } from '../input/digits';

export const MAXIMUM_COUNT = 999_999;
export const MAXIMUM_TARGET = 9_999;
export const TARGET_PRESETS = [33, 99, 100, 1_000];

export interface Counter {
  count: number;
  target: number | null;
  rounds: number;
  vibrate: boolean;
  widgetVibrate: boolean;
}

/**
 * Predicts the `convert_count_to_rounds` trigger, for feedback that precedes the write. The stored
 * values always come from the trigger.
 */
export function predictRounds(count: number, target: number): { rounds: number; count: number } {
  return { rounds: Math.floor(count / target), count: count % target };
}

/** Returns null unless `text` is a whole number from 1 to `MAXIMUM_TARGET`. */
export function parseTarget(text: string): number | null {
  const numeral = normalizeDigits(text).trim();
  // U+060C is the Arabic comma and U+066C the Arabic thousands separator. A full stop is ambiguous,
  // so it is rejected.
  if (!/^(\d+|[1-9][,\s\u060c\u066c]\d{3})$/.test(numeral)) {
    return null;
  }
  const target = Number(numeral.replace(/\D/g, ''));
  return target >= 1 && target <= MAXIMUM_TARGET ? target : null;
}
