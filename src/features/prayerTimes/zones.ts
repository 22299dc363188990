import { zones } from '../../../content/prayer/jakim-zones.json';
import type { Adjustments } from './types';

export interface JakimZone {
  code: string;
  state: string;
  districts: string[];
  /** With `longitude`, a point fitted to the official timetable. It can lie outside the zone. */
  latitude: number;
  longitude: number;
  ishaAngle?: number;
  offsetMinutes?: Partial<Adjustments>;
}

/** Returns the zones in order of `code`. */
export function listZones(): readonly JakimZone[] {
  return zones;
}

export function findZone(code: string | null): JakimZone | null {
  return listZones().find(zone => zone.code === code) ?? null;
}
