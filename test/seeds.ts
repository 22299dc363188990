import type { Statement } from '../src/database/connection';

const KUALA_LUMPUR = {
  name: 'Kuala Lumpur',
  latitude: 3.139,
  longitude: 101.687,
  source: 'manual',
  method: 'jakim',
  zone: 'WLY01' as string | null,
};

export function seedLocation(changes: Partial<typeof KUALA_LUMPUR> = {}): Statement {
  const { name, latitude, longitude, source, method, zone } = { ...KUALA_LUMPUR, ...changes };
  return {
    sql: `INSERT INTO prayer_location (name, latitude, longitude, source, method, zone)
      VALUES (?1, ?2, ?3, ?4, ?5, ?6)`,
    params: [name, latitude, longitude, source, method, zone],
  };
}

/** `counts` is keyed by item ID, and belongs to the morning of the fake clock's default date. */
export function seedCounts(counts: Record<string, number>, version: string = 'short'): Statement[] {
  return Object.entries(counts).map(([itemId, count]) => ({
    sql: `INSERT INTO item_progress (date, session, version, item_id, count)
      VALUES ('2027-01-10', 'morning', ?1, ?2, ?3)`,
    params: [version, itemId, count],
  }));
}

export function seedCounter(count: number, target: number | null = null): Statement {
  return { sql: 'UPDATE counter SET count = ?1, target = ?2', params: [count, target] };
}
