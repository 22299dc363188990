import type { Session, Version } from '../../data/types';
import type { SessionBoundaries } from '../settings/settings';
import { addDays, toDateKey, toTimeOfDay, type DateKey } from '../time/dates';

export interface DatedSession {
  date: DateKey;
  session: Session;
}

/** Identifies one set of counts. */
export interface RecitationKey extends DatedSession {
  version: Version;
}

/** The hours between midnight and `morningStart` belong to the previous date's evening. */
export function detectSession(
  now: Date | number,
  { morningStart, eveningStart }: SessionBoundaries,
): DatedSession {
  const date = toDateKey(now);
  const time = toTimeOfDay(now);
  if (time < morningStart) {
    return { date: addDays(date, -1), session: 'evening' };
  }
  return { date, session: time < eveningStart ? 'morning' : 'evening' };
}
