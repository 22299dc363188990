import type { Statement } from '../../database/connection';
import type { Query } from '../../database/database';
import type { Settings } from './settings';

export async function readStoredSettings(
  query: Query,
): Promise<Partial<Record<keyof Settings, string>>> {
  const rows = await query<{ key: string; value: string }>({
    sql: 'SELECT key, value FROM settings',
  });
  return Object.fromEntries(rows.map(row => [row.key, row.value]));
}

export function buildSettingsUpdate(changes: Partial<Settings>): Statement[] {
  return Object.entries(changes).map(([key, value]) => ({
    sql: 'INSERT OR REPLACE INTO settings (key, value) VALUES (?1, ?2)',
    params: [key, String(value)],
  }));
}
