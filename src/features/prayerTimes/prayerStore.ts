import { createStore, type StoreApi } from 'zustand';

import type { Refresh } from '../../database/database';
import { createTaskQueue } from '../../database/taskQueue';
import type { Dependencies } from '../dependencies';
import { toDateKey, type DateKey } from '../time/dates';
import type { TimeStore } from '../time/timeStore';
import { listCacheDates } from './cacheDates';
import {
  buildCacheExtension,
  buildSetupReplacement,
  readCachedDates,
  readPrayerSetup,
} from './prayerRepository';
import {
  calculateRows,
  findReplacementTown,
  type PrayerLocation,
  type PrayerPreferences,
  type PrayerSetup,
} from './prayerSetup';
import type { PrayerTimesRow } from './types';

const DATES_PER_BATCH = 40;

/** Each change resolves to whether it was saved. */
export interface PrayerState extends PrayerSetup {
  /** Null until the permission is first checked. */
  hasPermission: boolean | null;
  /** Null removes the location and the cache. */
  setLocation(location: PrayerLocation | null): Promise<boolean>;
  setPreferences(changes: Partial<PrayerPreferences>): Promise<boolean>;
  checkPermission(): Promise<void>;
  /** Clears device coordinates whose permission was withdrawn, or else extends the cache. */
  synchronizeLocation(): Promise<void>;
}

export type PrayerStore = StoreApi<PrayerState>;

/** Yields between batches, so that the calculation does not delay a tap. */
async function calculateInBatches(dates: DateKey[], setup: PrayerSetup): Promise<PrayerTimesRow[]> {
  const rows: PrayerTimesRow[] = [];
  for (let index = 0; setup.location && index < dates.length; index += DATES_PER_BATCH) {
    await new Promise<void>(resolve => setTimeout(resolve));
    const batchDates = dates.slice(index, index + DATES_PER_BATCH);
    rows.push(...calculateRows(batchDates, setup.location, setup.preferences));
  }
  return rows;
}

export async function loadPrayerStore(
  { database, noticeStore, services }: Dependencies,
  timeStore: TimeStore,
): Promise<PrayerStore> {
  const initialSetup = await database.read(readPrayerSetup);
  // One change at a time: rows calculated for an earlier setup must not be saved after a later one.
  const enqueueTask = createTaskQueue();

  const refresh: Refresh = async query => {
    store.setState(await readPrayerSetup(query));
    services.widgets.refresh();
  };

  function listCurrentCacheDates(): DateKey[] {
    return listCacheDates(toDateKey(services.clock.getNow()));
  }

  async function saveSetup(changes: Partial<PrayerSetup>): Promise<boolean> {
    const setup = { ...store.getState(), ...changes };
    const rows = await calculateInBatches(listCurrentCacheDates(), setup);
    const write = database.write(buildSetupReplacement(setup, rows), refresh);
    return noticeStore.getState().reportWrite(write);
  }

  /** A failure is not reported, because the next foreground or midnight repeats the attempt. */
  async function extendCache(): Promise<void> {
    const cachedDates =
      store.getState().location && (await database.read(readCachedDates).catch(() => null));
    if (!cachedDates) {
      return;
    }
    const cacheDates = listCurrentCacheDates();
    const missingDates = cacheDates.filter(date => !cachedDates.has(date));
    if (missingDates.length > 0) {
      const rows = await calculateInBatches(missingDates, store.getState());
      await database.write(buildCacheExtension(cacheDates, rows), refresh);
    }
  }

  const store = createStore<PrayerState>((set, get) => ({
    ...initialSetup,
    hasPermission: null,
    setLocation: location => enqueueTask(() => saveSetup({ location, suggestedLocation: null })),
    setPreferences: changes =>
      enqueueTask(() => saveSetup({ preferences: { ...get().preferences, ...changes } })),
    checkPermission: async () => set({ hasPermission: await services.location.hasPermission() }),
    synchronizeLocation: () =>
      enqueueTask(async () => {
        const { location, hasPermission, checkPermission } = get();
        const isFromDevice = location?.source === 'device';
        if (isFromDevice || hasPermission !== null) {
          await checkPermission();
        }
        if (isFromDevice && !get().hasPermission) {
          await saveSetup({ location: null, suggestedLocation: findReplacementTown(location) });
        } else {
          await extendCache();
        }
      }),
  }));

  timeStore.subscribe(({ now }, previous) => {
    if (toDateKey(now) !== toDateKey(previous.now)) {
      enqueueTask(extendCache);
    }
  });
  return store;
}
