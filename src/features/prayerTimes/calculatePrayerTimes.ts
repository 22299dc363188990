import * as adhan from 'adhan';

import type { Coordinates } from '../../services/location';
import { addDays, type DateKey } from '../time/dates';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { createMethodInput } from './methods';
import {
  MAX_ADJUSTMENT_MINUTES,
  PRAYERS,
  type Adjustments,
  type MethodConfiguration,
  type Prayer,
  type PrayerTimes,
} from './types';

// Half a day plus an Isha interval of 90 minutes, rounded up. adhan's interpolation diverges at
// the start and end of polar day and night, and can return a time beyond this limit.
const MAX_OFFSET_FROM_DHUHR_MS = 14 * HOUR_MS;

// A day, less MAX_OFFSET_FROM_DHUHR_MS, less a margin for the adjustments.
const MIN_DHUHR_TO_NEXT_FAJR_MS = 8 * HOUR_MS;

const PRAYERS_AFTER_DHUHR = ['asr', 'maghrib', 'isha'] as const;

function validateInput(date: DateKey, coordinates: Coordinates, adjustments: Adjustments): void {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(date) || Number.isNaN(Date.parse(date))) {
    throw new RangeError(`date must have the form YYYY-MM-DD, received ${date}`);
  }
  const { latitude, longitude } = coordinates;
  if (!(Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180)) {
    throw new RangeError(`coordinates are out of range: ${latitude}, ${longitude}`);
  }
  for (const prayer of PRAYERS) {
    const minutes = adjustments[prayer];
    if (!Number.isInteger(minutes) || Math.abs(minutes) > MAX_ADJUSTMENT_MINUTES) {
      throw new RangeError(
        `adjustments.${prayer} must be an integer within ±${MAX_ADJUSTMENT_MINUTES}, received ${minutes}`,
      );
    }
  }
}

/** adhan rounds the seconds but keeps the milliseconds of a time derived from the night length. */
function truncateToMinute(time: Date): number {
  return Math.floor(time.getTime() / MINUTE_MS) * MINUTE_MS;
}

/** Returns null for an Invalid Date and for a time outside the open interval (`start`, `end`). */
function toInstantBetween(time: Date, start: number, end: number): number | null {
  const instant = truncateToMinute(time);
  return instant > start && instant < end ? instant : null;
}

function isWinterHalfYear(date: DateKey, latitude: number): boolean {
  const monthAndDay = date.slice('YYYY-'.length);
  const isNorthernSummer = monthAndDay >= '03-21' && monthAndDay < '09-23';
  return latitude > 0 ? !isNorthernSummer : isNorthernSummer;
}

function calculateUnadjustedTimes(
  date: DateKey,
  location: Coordinates,
  configuration: MethodConfiguration,
): PrayerTimes {
  const { coordinates, parameters } = createMethodInput(location, configuration);
  const { latitude, longitude } = coordinates;
  parameters.madhab = configuration.asrRule === 'hanafi' ? adhan.Madhab.Hanafi : adhan.Madhab.Shafi;
  // `recommended` recognizes only northern high latitudes.
  parameters.highLatitudeRule = adhan.HighLatitudeRule.recommended(
    new adhan.Coordinates(Math.abs(latitude), longitude),
  );

  // adhan reads only the local year, month and day, which are those of `date` in every time zone.
  const localNoon = new Date(`${date}T12:00:00`);
  const times = new adhan.PrayerTimes(
    new adhan.Coordinates(latitude, longitude),
    localNoon,
    parameters,
  );

  const dhuhr = truncateToMinute(times.dhuhr);
  const dayStart = dhuhr - MAX_OFFSET_FROM_DHUHR_MS;
  const dayEnd = dhuhr + MAX_OFFSET_FROM_DHUHR_MS;
  const maghrib = toInstantBetween(times.maghrib, dhuhr, dayEnd);
  // Asr is defined by a shadow length, but adhan returns one even if the sun does not rise.
  const isPolarNight = maghrib === null && isWinterHalfYear(date, latitude);
  return {
    fajr: toInstantBetween(times.fajr, dayStart, dhuhr),
    dhuhr,
    asr: isPolarNight ? null : toInstantBetween(times.asr, dhuhr, maghrib ?? dayEnd),
    maghrib,
    isha: toInstantBetween(times.isha, dhuhr, dayEnd),
  };
}

/**
 * Keeps adjacent prayers at least one minute apart by moving the one that is further from Dhuhr.
 * Dhuhr never moves for this purpose, because it identifies the row of a day.
 */
function applyAdjustments(times: PrayerTimes, adjustments: Adjustments): PrayerTimes {
  const adjustTime = (time: number, prayer: Prayer): number =>
    time + adjustments[prayer] * MINUTE_MS;

  const dhuhr = adjustTime(times.dhuhr, 'dhuhr');
  const fajr =
    times.fajr === null ? null : Math.min(adjustTime(times.fajr, 'fajr'), dhuhr - MINUTE_MS);
  const adjustedTimes = { ...times, fajr, dhuhr };
  let previousTime = dhuhr;
  for (const prayer of PRAYERS_AFTER_DHUHR) {
    const time = times[prayer];
    if (time !== null) {
      const adjustedTime = Math.max(adjustTime(time, prayer), previousTime + MINUTE_MS);
      adjustedTimes[prayer] = adjustedTime;
      previousTime = adjustedTime;
    }
  }
  return adjustedTimes;
}

function removeTimesFrom(times: PrayerTimes, cutoff: number): PrayerTimes {
  const remainingTimes = { ...times };
  for (const prayer of PRAYERS_AFTER_DHUHR) {
    const time = times[prayer];
    if (time !== null && time >= cutoff) {
      remainingTimes[prayer] = null;
    }
  }
  return remainingTimes;
}

/**
 * Returns the prayer times of the solar day `date` at `coordinates`, independently of the device's
 * time zone. The non-null times increase strictly, within a date and across consecutive dates.
 *
 * @throws RangeError if `date`, `coordinates`, an adjustment or the JAKIM zone is invalid.
 */
export function calculatePrayerTimes(
  date: DateKey,
  coordinates: Coordinates,
  configuration: MethodConfiguration,
): PrayerTimes {
  const { adjustments } = configuration;
  validateInput(date, coordinates, adjustments);
  const calculateDay = (day: DateKey): PrayerTimes =>
    applyAdjustments(calculateUnadjustedTimes(day, coordinates, configuration), adjustments);

  const times = calculateDay(date);
  const lastTime = times.isha ?? times.maghrib ?? times.asr ?? times.dhuhr;
  if (lastTime - times.dhuhr < MIN_DHUHR_TO_NEXT_FAJR_MS) {
    return times;
  }
  // A very short night can end before Isha begins.
  const nextDay = calculateDay(addDays(date, 1));
  return removeTimesFrom(times, nextDay.fajr ?? nextDay.dhuhr);
}
