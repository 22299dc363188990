import { getLitanyItems, type ContentSource } from '../../data/contentSource';
import type { Session, Version } from '../../data/types';
import type { Query } from '../../database/database';
import { DAYS_PER_WEEK, getCompletedSessions } from '../history/calendar';
import { readCompletions, readMetrics } from '../history/historyRepository';
import { countDoneItems, getCount } from '../recitation/progress';
import { readCounts } from '../recitation/progressRepository';
import { addDays, listDates, type DateKey } from '../time/dates';

export interface SessionProgress {
  doneCount: number;
  itemCount: number;
  hasCounts: boolean;
  /** The version in which the session was completed on this date, if any. */
  completedVersion: Version | null;
}

export interface DaySummary {
  progress: Record<Session, Record<Version, SessionProgress>>;
  streak: number;
  /** The seven dates that end with the summary's own. */
  recentDays: { date: DateKey; completedSessions: Session[] }[];
}

export async function readDaySummary(
  query: Query,
  content: ContentSource,
  date: DateKey,
): Promise<DaySummary> {
  const firstDate = addDays(date, 1 - DAYS_PER_WEEK);
  const completions = await readCompletions(query, firstDate, date);

  async function readProgress(session: Session, version: Version): Promise<SessionProgress> {
    const items = getLitanyItems(content, session, version);
    const counts = await readCounts(query, { date, session, version });
    const completion = completions.find(row => row.date === date && row.session === session);
    return {
      doneCount: countDoneItems(items, counts),
      itemCount: items.length,
      hasCounts: items.some(item => getCount(item, counts) > 0),
      completedVersion: completion?.version ?? null,
    };
  }

  async function readVersions(session: Session): Promise<Record<Version, SessionProgress>> {
    return {
      short: await readProgress(session, 'short'),
      full: await readProgress(session, 'full'),
    };
  }

  return {
    progress: { morning: await readVersions('morning'), evening: await readVersions('evening') },
    streak: (await readMetrics(query, date)).streak,
    recentDays: listDates(firstDate, DAYS_PER_WEEK).map(recentDate => ({
      date: recentDate,
      completedSessions: getCompletedSessions(completions, recentDate),
    })),
  };
}

/** A session that was completed in either version counts as fully done. */
export function getProgressRatio({
  completedVersion,
  doneCount,
  itemCount,
}: SessionProgress): number {
  return completedVersion ? 1 : doneCount / itemCount;
}
