import { loadCounterStore, type CounterStore } from './counter/counterStore';
import type { Dependencies } from './dependencies';
import { loadPrayerStore, type PrayerStore } from './prayerTimes/prayerStore';
import { loadSettingsStore, type SettingsStore } from './settings/settingsStore';
import { createTimeStore, type TimeStore } from './time/timeStore';
import { loadTodayStore, type TodayStore } from './today/todayStore';

/** The stores that live as long as the app. */
export interface Stores extends Dependencies {
  counterStore: CounterStore;
  prayerStore: PrayerStore;
  settingsStore: SettingsStore;
  timeStore: TimeStore;
  todayStore: TodayStore;
}

export async function loadStores(dependencies: Dependencies): Promise<Stores> {
  const timeStore = createTimeStore(dependencies.services.clock);
  const settingsStore = await loadSettingsStore(dependencies);
  return {
    ...dependencies,
    timeStore,
    settingsStore,
    counterStore: await loadCounterStore(dependencies),
    prayerStore: await loadPrayerStore(dependencies, timeStore),
    todayStore: await loadTodayStore(dependencies, settingsStore, timeStore),
  };
}
