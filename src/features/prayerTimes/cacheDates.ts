import { addDays, type DateKey } from '../time/dates';

const CACHE_DAY_COUNT = 400;

// One day because the solar date can precede the device's date (Apia), and one for the previous
// row's Isha, which can fall after midnight.
const PAST_DAY_COUNT = 2;

/** Returns the consecutive dates that the cache must hold when the device's date is `today`. */
export function listCacheDates(today: DateKey): DateKey[] {
  return Array.from({ length: PAST_DAY_COUNT + CACHE_DAY_COUNT }, (_, index) =>
    addDays(today, index - PAST_DAY_COUNT),
  );
}
