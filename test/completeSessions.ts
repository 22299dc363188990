import { SESSIONS } from '../src/data/types';
import { loadRecitation, type Recitation } from '../src/features/recitation/recitation';
import type { RecitationKey } from '../src/features/recitation/sessionDay';
import type { Stores } from '../src/features/stores';
import type { DateKey } from '../src/features/time/dates';

/** Marks every item as done, as the reader does. */
export async function completeSession(stores: Stores, key: RecitationKey): Promise<Recitation> {
  const recitation = await loadRecitation(stores, key);
  await Promise.all(recitation.items.map(recitation.readerStore.getState().markItemDone));
  return recitation;
}

export async function completeBothSessions(stores: Stores, dates: DateKey[]): Promise<void> {
  for (const date of dates) {
    for (const session of SESSIONS) {
      await completeSession(stores, { date, session, version: 'short' });
    }
  }
}
