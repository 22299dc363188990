import { createDatabase } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import { applyTimeout } from '../database/timeout';
import { createNoticeStore } from '../features/notice/noticeStore';
import { buildProgressDeleteBefore } from '../features/recitation/progressRepository';
import { buildSettingsUpdate } from '../features/settings/settingsRepository';
import { loadStores, type Stores } from '../features/stores';
import { addDays } from '../features/time/dates';
import type { Services } from '../services/types';

/** Opens and migrates the database, then reads what the first screen shows. */
export async function startApp(services: Services, onCorruption: () => void): Promise<Stores> {
  const connection = await applyTimeout(services.database.open());
  await applyTimeout(migrateDatabase(connection));
  const noticeStore = createNoticeStore();
  const database = createDatabase(connection, {
    onCorruption,
    onRefreshFailure: () => noticeStore.getState().showNotice({ message: 'readFailed' }),
  });
  return loadStores({ database, noticeStore, services });
}

/**
 * Work that can wait until the first screen is shown. A failure is not reported, because the next
 * start repeats it.
 */
export async function runDeferredStartup(stores: Stores): Promise<void> {
  const { database, prayerStore, services, settingsStore, todayStore } = stores;
  await database.write([
    buildProgressDeleteBefore(addDays(todayStore.getState().date, -1)),
    // The widgets read the stored language, also when the user has never chosen one.
    ...buildSettingsUpdate({ lang: settingsStore.getState().lang }),
  ]);
  services.widgets.refresh();
  await prayerStore.getState().synchronizeLocation();
}

/** Catches up with the clock, the widget and the permissions after a time in the background. */
export async function resumeApp(stores: Stores): Promise<void> {
  const { counterStore, prayerStore, timeStore, todayStore } = stores;
  timeStore.getState().updateNow();
  await Promise.all([
    counterStore.getState().refreshCounter(),
    todayStore.getState().resetSelection(),
    prayerStore.getState().synchronizeLocation(),
  ]);
}
