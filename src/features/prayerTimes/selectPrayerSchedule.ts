import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { PRAYERS, type Prayer, type PrayerTimesRow } from './types';

// Half a day, plus a margin for the variable length of a solar day.
const MAX_NOON_TO_DHUHR_MS = 12 * HOUR_MS + MINUTE_MS;

export interface PrayerSchedule {
  /** The row to display: the one that contains the next prayer. */
  row: PrayerTimesRow;
  nextPrayer: Prayer;
  /** Unix epoch milliseconds. */
  nextPrayerTime: number;
  isTomorrow: boolean;
  /** Rounded up, so it is at least 1. */
  minutesRemaining: number;
}

function findTodayRow(rows: readonly PrayerTimesRow[], now: number): PrayerTimesRow | null {
  const localNoon = new Date(now).setHours(12, 0, 0, 0);
  let nearestRow: PrayerTimesRow | null = null;
  let nearestDistance = MAX_NOON_TO_DHUHR_MS;
  for (const row of rows) {
    const distance = Math.abs(row.dhuhr - localNoon);
    if (distance < nearestDistance) {
      nearestRow = row;
      nearestDistance = distance;
    }
  }
  return nearestRow;
}

/**
 * Selects what to display at `now` (Unix epoch milliseconds) from `rows`, which are in date order.
 * Returns null if `rows` has no row for today or no time after `now`.
 * The Android widget applies the same rules; change both together.
 */
export function selectPrayerSchedule(
  rows: readonly PrayerTimesRow[],
  now: number,
): PrayerSchedule | null {
  const todayRow = findTodayRow(rows, now);
  if (todayRow === null) {
    return null;
  }
  for (const row of rows) {
    for (const prayer of PRAYERS) {
      const time = row[prayer];
      if (time !== null && time > now) {
        return {
          row,
          nextPrayer: prayer,
          nextPrayerTime: time,
          isTomorrow: row.dhuhr > todayRow.dhuhr,
          minutesRemaining: Math.ceil((time - now) / MINUTE_MS),
        };
      }
    }
  }
  return null;
}
