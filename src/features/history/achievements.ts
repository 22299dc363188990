export type AchievementKind = 'count' | 'streak' | 'both';

/** The IDs are stored in `unlocked_achievements`, so they never change. */
export const ACHIEVEMENTS = [
  { id: 'first-session', kind: 'count', threshold: 1 },
  { id: 'both-sessions', kind: 'both', threshold: 2 },
  { id: 'sessions-10', kind: 'count', threshold: 10 },
  { id: 'streak-7', kind: 'streak', threshold: 7 },
  { id: 'sessions-50', kind: 'count', threshold: 50 },
  { id: 'streak-30', kind: 'streak', threshold: 30 },
  { id: 'sessions-100', kind: 'count', threshold: 100 },
] as const satisfies { id: string; kind: AchievementKind; threshold: number }[];

export type Achievement = (typeof ACHIEVEMENTS)[number];
export type AchievementId = Achievement['id'];
