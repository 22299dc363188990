import type { Statement } from '../src/database/connection';
import { buildAchievementUnlock } from '../src/features/history/historyRepository';
import type { DateKey } from '../src/features/time/dates';

/** Completes both sessions on the `dayCount` dates that end with `lastDate`, with their badges. */
export function buildSampleHistory(lastDate: DateKey, dayCount: number): Statement[] {
  return [
    {
      sql: `WITH RECURSIVE days (age) AS (SELECT ?2 - 1 UNION ALL SELECT age - 1 FROM days WHERE age > 0),
          dates (date) AS (SELECT date(?1, -age || ' days') FROM days),
          sessions (session, version, time) AS (
            VALUES ('morning', 'short', '06:42'), ('evening', 'full', '19:05')
          )
        INSERT INTO session_completions (date, session, version, completed_at)
        SELECT date, session, version, date || 'T' || time || ':00+08:00' FROM dates, sessions`,
      params: [lastDate, dayCount],
    },
    buildAchievementUnlock({ date: lastDate, session: 'evening' }, new Date(`${lastDate}T19:05`)),
  ];
}
