import type { Statement } from '../../database/connection';
import type { Query } from '../../database/database';
import type { DateKey } from '../time/dates';
import type { PrayerLocation, PrayerSetup } from './prayerSetup';
import { suggestLocationForCoordinates } from './suggestLocation';
import { METHOD_IDS, PRAYERS, type Adjustments, type AsrRule, type PrayerTimesRow } from './types';
import { findZone } from './zones';

type LocationTable = 'prayer_location' | 'suggested_location';

interface LocationRow extends Omit<PrayerLocation, 'coordinates'> {
  latitude: number;
  longitude: number;
}

async function readLocation(query: Query, table: LocationTable): Promise<PrayerLocation | null> {
  const [row] = await query<LocationRow>({
    sql: `SELECT name, latitude, longitude, source, method, zone FROM ${table}`,
  });
  if (!row) {
    return null;
  }
  const coordinates = { latitude: row.latitude, longitude: row.longitude };
  const isMethodValid =
    METHOD_IDS.includes(row.method) && (row.method !== 'jakim' || findZone(row.zone) !== null);
  const { method, zone } = isMethodValid ? row : suggestLocationForCoordinates(coordinates);
  return { name: row.name, coordinates, source: row.source, method, zone };
}

export async function readPrayerSetup(query: Query): Promise<PrayerSetup> {
  const [row] = await query<Adjustments & { asrRule: AsrRule }>({
    sql: `SELECT asr_rule AS asrRule, fajr_adjustment AS fajr, dhuhr_adjustment AS dhuhr,
      asr_adjustment AS asr, maghrib_adjustment AS maghrib, isha_adjustment AS isha
      FROM prayer_preferences`,
  });
  if (!row) {
    throw new Error('The database is malformed: table prayer_preferences has no row');
  }
  const { asrRule, ...adjustments } = row;
  return {
    location: await readLocation(query, 'prayer_location'),
    suggestedLocation: await readLocation(query, 'suggested_location'),
    preferences: { asrRule, adjustments },
  };
}

function buildLocationUpdate(table: LocationTable, location: PrayerLocation | null): Statement {
  if (!location) {
    return { sql: `DELETE FROM ${table}` };
  }
  const { name, coordinates, source, method, zone } = location;
  return {
    sql: `INSERT OR REPLACE INTO ${table} (id, name, latitude, longitude, source, method, zone)
      VALUES (1, ?1, ?2, ?3, ?4, ?5, ?6)`,
    params: [name, coordinates.latitude, coordinates.longitude, source, method, zone],
  };
}

function buildRowInserts(rows: PrayerTimesRow[]): Statement[] {
  return rows.map(row => ({
    sql: `INSERT INTO prayer_times (date, fajr, dhuhr, asr, maghrib, isha)
      VALUES (?1, ?2, ?3, ?4, ?5, ?6)`,
    params: [row.date, ...PRAYERS.map(prayer => row[prayer])],
  }));
}

/** Replaces the setup and the whole cache, so that the widget never sees one without the other. */
export function buildSetupReplacement(setup: PrayerSetup, rows: PrayerTimesRow[]): Statement[] {
  const { asrRule, adjustments } = setup.preferences;
  return [
    buildLocationUpdate('prayer_location', setup.location),
    buildLocationUpdate('suggested_location', setup.suggestedLocation),
    {
      sql: `UPDATE prayer_preferences SET asr_rule = ?1, fajr_adjustment = ?2,
        dhuhr_adjustment = ?3, asr_adjustment = ?4, maghrib_adjustment = ?5, isha_adjustment = ?6`,
      params: [asrRule, ...PRAYERS.map(prayer => adjustments[prayer])],
    },
    { sql: 'DELETE FROM prayer_times' },
    ...buildRowInserts(rows),
  ];
}

export async function readCachedDates(query: Query): Promise<Set<DateKey>> {
  const rows = await query<{ date: DateKey }>({ sql: 'SELECT date FROM prayer_times' });
  return new Set(rows.map(row => row.date));
}

/** Adds `rows`, and removes every row outside the consecutive `cacheDates`. */
export function buildCacheExtension(cacheDates: DateKey[], rows: PrayerTimesRow[]): Statement[] {
  return [
    {
      sql: 'DELETE FROM prayer_times WHERE date NOT BETWEEN ?1 AND ?2',
      params: [cacheDates[0]!, cacheDates.at(-1)!],
    },
    ...buildRowInserts(rows),
  ];
}
