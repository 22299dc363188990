import type { Database } from '../../database/database';
import type { DateKey } from '../time/dates';
import { ACHIEVEMENTS, type Achievement } from './achievements';
import type { MonthKey } from './calendar';
import {
  readCompletions,
  readMetrics,
  readUnlockTimes,
  type Completion,
} from './historyRepository';

export interface MonthHistory {
  completions: Completion[];
  /** Whether any month has a completion. */
  hasHistory: boolean;
}

export interface AchievementStatus {
  achievement: Achievement;
  /** ISO 8601, or null while locked. */
  unlockedAt: string | null;
  progress: number;
}

export function loadMonthHistory(database: Database, month: MonthKey): Promise<MonthHistory> {
  return database.read(async query => ({
    completions: await readCompletions(query, `${month}-01`, `${month}-31`),
    hasHistory: (await readMetrics(query, `${month}-01`)).count > 0,
  }));
}

export function loadAchievements(database: Database, today: DateKey): Promise<AchievementStatus[]> {
  return database.read(async query => {
    const unlockTimes = await readUnlockTimes(query);
    const metrics = await readMetrics(query, today);
    return ACHIEVEMENTS.map(achievement => ({
      achievement,
      unlockedAt: unlockTimes.get(achievement.id) ?? null,
      progress: Math.min(metrics[achievement.kind], achievement.threshold),
    }));
  });
}
