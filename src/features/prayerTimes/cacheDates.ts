import { addDays, listDates, type DateKey } from '../time/dates';

const CACHE_DAY_COUNT = 400;

// Today, tomorrow for the time after Isha, and one more because the solar date can follow the
// device's date.
const SCHEDULE_DAY_COUNT = 3;

// One day because the solar date can precede the device's date (Apia), and one for the previous
// row's Isha, which can fall after midnight.
const PAST_DAY_COUNT = 2;

/** Returns the consecutive dates that the cache must hold when the device's date is `today`. */
export function listCacheDates(today: DateKey): DateKey[] {
  return listDates(addDays(today, -PAST_DAY_COUNT), PAST_DAY_COUNT + CACHE_DAY_COUNT);
}

/** Returns the dates that `selectPrayerSchedule` can select from during `today`. */
export function listScheduleDates(today: DateKey): DateKey[] {
  return listDates(addDays(today, -PAST_DAY_COUNT), PAST_DAY_COUNT + SCHEDULE_DAY_COUNT);
}
