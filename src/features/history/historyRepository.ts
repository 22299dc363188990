import type { Session, Version } from '../../data/types';
import type { Statement } from '../../database/connection';
import type { Query } from '../../database/database';
import type { DatedSession } from '../recitation/sessionDay';
import { addDays, type DateKey } from '../time/dates';
import { ACHIEVEMENTS, type AchievementId, type AchievementKind } from './achievements';

export interface Completion {
  date: DateKey;
  session: Session;
  version: Version;
  /** ISO 8601 */
  completedAt: string;
}

/** Progress toward each kind of achievement. `streak` is also the streak that Home shows. */
export type Metrics = Record<AchievementKind, number>;

const HIGHEST_THRESHOLD = Math.max(...ACHIEVEMENTS.map(achievement => achievement.threshold));

// ?1 is the session date and ?2 is the date before it. No metric scans the whole history.
const METRICS_SQL = `SELECT
  (SELECT COUNT(*) FROM (SELECT 1 FROM session_completions LIMIT ${HIGHEST_THRESHOLD})) AS count,
  (SELECT COUNT(*) FROM session_completions WHERE date = ?1) AS both,
  COALESCE((
    SELECT CAST(julianday(MIN(end_date, ?1)) - julianday(start_date) AS INTEGER) + 1
    FROM streak_ranges WHERE end_date >= ?2 AND start_date <= ?1 ORDER BY end_date LIMIT 1
  ), 0) AS streak`;

const EARNED_IDS_SQL = ACHIEVEMENTS.map(
  ({ id, kind, threshold }) => `SELECT '${id}' AS id FROM metrics WHERE ${kind} >= ${threshold}`,
).join(' UNION ALL ');

export async function readMetrics(query: Query, date: DateKey): Promise<Metrics> {
  const [metrics] = await query<Metrics>({ sql: METRICS_SQL, params: [date, addDays(date, -1)] });
  return metrics!;
}

/** Has no effect unless `session` has a completion on `date`. */
export function buildAchievementUnlock({ date, session }: DatedSession, now: Date): Statement {
  return {
    sql: `INSERT OR IGNORE INTO unlocked_achievements (id, unlocked_at)
      WITH metrics AS (${METRICS_SQL} FROM session_completions WHERE date = ?1 AND session = ?3)
      SELECT id, ?4 FROM (${EARNED_IDS_SQL})`,
    params: [date, addDays(date, -1), session, now.toISOString()],
  };
}

/** Returns the ISO 8601 unlock time of each unlocked achievement. */
export async function readUnlockTimes(query: Query): Promise<Map<AchievementId, string>> {
  const rows = await query<{ id: AchievementId; unlocked_at: string }>({
    sql: 'SELECT id, unlocked_at FROM unlocked_achievements',
  });
  return new Map(rows.map(row => [row.id, row.unlocked_at]));
}

/** Both dates are inclusive. Within a date, morning comes before evening. */
export function readCompletions(
  query: Query,
  firstDate: DateKey,
  lastDate: DateKey,
): Promise<Completion[]> {
  return query<Completion>({
    sql: `SELECT date, session, version, completed_at AS completedAt FROM session_completions
      WHERE date BETWEEN ?1 AND ?2 ORDER BY date, session DESC`,
    params: [firstDate, lastDate],
  });
}

export function buildHistoryReset(): Statement[] {
  return [
    { sql: 'DELETE FROM session_completions' },
    { sql: 'DELETE FROM streak_ranges' },
    { sql: 'DELETE FROM unlocked_achievements' },
  ];
}
