import { buildCounterReset, buildTargetUpdate } from '../counter/counterRepository';
import { buildHistoryReset } from '../history/historyRepository';
import { buildProgressReset } from '../recitation/progressRepository';
import type { Stores } from '../stores';

/** Clears progress, history and the counter in one transaction. Settings are kept. */
export async function resetAllProgress(stores: Stores): Promise<void> {
  const { counterStore, database, noticeStore, services, todayStore } = stores;
  const { reportWrite, showNotice } = noticeStore.getState();
  const now = services.clock.getNow();
  const write = database.write([
    buildProgressReset(),
    ...buildHistoryReset(),
    buildCounterReset(now),
    buildTargetUpdate(now, null),
  ]);
  if (await reportWrite(write)) {
    showNotice({ message: 'progressReset' });
  }
  await counterStore.getState().refreshCounter();
  await todayStore.getState().refreshSummary();
}
