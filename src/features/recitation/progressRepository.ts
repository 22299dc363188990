import type { ContentItem } from '../../data/types';
import type { SqlValue, Statement } from '../../database/connection';
import type { Query } from '../../database/database';
import type { DateKey } from '../time/dates';
import { sumTargets, type Counts } from './progress';
import type { RecitationKey } from './sessionDay';

const KEY_CONDITION = 'date = ?1 AND session = ?2 AND version = ?3';

function getKeyParams({ date, session, version }: RecitationKey): SqlValue[] {
  return [date, session, version];
}

export async function readCounts(query: Query, key: RecitationKey): Promise<Counts> {
  const rows = await query<{ item_id: string; count: number }>({
    sql: `SELECT item_id, count FROM item_progress WHERE ${KEY_CONDITION}`,
    params: getKeyParams(key),
  });
  return Object.fromEntries(rows.map(row => [row.item_id, row.count]));
}

/** Adds `delta` to the stored count, and clamps the result between 0 and the item's target. */
export function buildCountChange(key: RecitationKey, item: ContentItem, delta: number): Statement {
  return {
    sql: `INSERT OR REPLACE INTO item_progress (date, session, version, item_id, count)
      SELECT ?1, ?2, ?3, ?4, MAX(0, MIN(?6, COALESCE(SUM(count), 0) + ?5))
      FROM item_progress WHERE ${KEY_CONDITION} AND item_id = ?4`,
    params: [...getKeyParams(key), item.id, delta, item.target],
  };
}

/** Has no effect unless every item is at its target and the session has no completion yet. */
export function buildCompletionInsert(
  key: RecitationKey,
  items: ContentItem[],
  completedAt: Date,
): Statement {
  return {
    sql: `INSERT OR IGNORE INTO session_completions (date, session, version, completed_at)
      SELECT ?1, ?2, ?3, ?4
      WHERE (SELECT SUM(count) FROM item_progress WHERE ${KEY_CONDITION}) >= ?5`,
    params: [...getKeyParams(key), completedAt.toISOString(), sumTargets(items)],
  };
}

export function buildSessionReset(key: RecitationKey): Statement {
  return { sql: `DELETE FROM item_progress WHERE ${KEY_CONDITION}`, params: getKeyParams(key) };
}

export function buildProgressDeleteBefore(date: DateKey): Statement {
  return { sql: 'DELETE FROM item_progress WHERE date < ?1', params: [date] };
}

export function buildProgressReset(): Statement {
  return { sql: 'DELETE FROM item_progress' };
}
