import type { Refresh } from '../../database/database';
import { buildCounterReset, buildTargetUpdate } from '../counter/counterRepository';
import { buildHistoryReset } from '../history/historyRepository';
import { buildProgressReset } from '../recitation/progressRepository';
import type { Stores } from '../stores';

/** Clears progress, history and the counter in one transaction. Settings are kept. */
export async function resetAllProgress(stores: Stores): Promise<void> {
  const { counterStore, database, noticeStore, services, todayStore } = stores;
  const { reportWrite, showNotice } = noticeStore.getState();
  const now = services.clock.getNow();
  const statements = [
    buildProgressReset(),
    ...buildHistoryReset(),
    buildCounterReset(now),
    buildTargetUpdate(now, null),
  ];
  // Awaiting these reads would deadlock: they are queued behind the write that runs `refresh`.
  const refresh: Refresh = async () => {
    counterStore.getState().refreshCounter();
    todayStore.getState().refreshSummary();
  };
  if (await reportWrite(database.write(statements, refresh))) {
    showNotice({ message: 'progressReset' });
  }
}
