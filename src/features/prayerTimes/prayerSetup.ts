import type { Coordinates } from '../../services/location';
import type { DateKey } from '../time/dates';
import { calculatePrayerTimes } from './calculatePrayerTimes';
import { suggestLocationForCoordinates, suggestZone } from './suggestLocation';
import type { Adjustments, AsrRule, MethodChoice, MethodId, PrayerTimesRow } from './types';

export interface PrayerLocation extends MethodChoice {
  name: string;
  coordinates: Coordinates;
  source: 'device' | 'manual';
}

export interface PrayerPreferences {
  asrRule: AsrRule;
  adjustments: Adjustments;
}

/** Everything that is stored about prayer times, apart from the cache. */
export interface PrayerSetup {
  location: PrayerLocation | null;
  /** Offered as a manual choice after the location permission was withdrawn. */
  suggestedLocation: PrayerLocation | null;
  preferences: PrayerPreferences;
}

export function calculateRows(
  dates: DateKey[],
  { coordinates, method, zone }: PrayerLocation,
  preferences: PrayerPreferences,
): PrayerTimesRow[] {
  const configuration = { method, zone, ...preferences };
  return dates.map(date => ({ date, ...calculatePrayerTimes(date, coordinates, configuration) }));
}

/** Supplies the zone that the `jakim` method requires. */
export function changeMethod(location: PrayerLocation, method: MethodId): PrayerLocation {
  const needsZone = method === 'jakim' && location.zone === null;
  return {
    ...location,
    method,
    zone: needsZone ? suggestZone(location.coordinates) : location.zone,
  };
}

/** Returns the town nearest to `location`, with the same method and zone, if there is one. */
export function findReplacementTown(location: PrayerLocation): PrayerLocation | null {
  const { city } = suggestLocationForCoordinates(location.coordinates);
  return city && { ...location, name: city.name, coordinates: city.coordinates, source: 'manual' };
}
