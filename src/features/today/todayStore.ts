import { createStore, type StoreApi } from 'zustand';

import type { Session, Version } from '../../data/types';
import type { Dependencies } from '../dependencies';
import { detectSession, type DatedSession, type RecitationKey } from '../recitation/sessionDay';
import type { SettingsStore } from '../settings/settingsStore';
import type { TimeStore } from '../time/timeStore';
import { readDaySummary, type DaySummary } from './daySummary';

/** `date` is the session date. `session` and `version` are detected, or chosen by the user. */
export interface TodayState extends RecitationKey {
  summary: DaySummary;
  selectSession(session: Session): void;
  selectVersion(version: Version): void;
  /** Ends a manual choice of session and version, and reads the summary again. */
  resetSelection(): Promise<void>;
  refreshSummary(): Promise<void>;
}

export type TodayStore = StoreApi<TodayState>;

export async function loadTodayStore(
  { database, services }: Dependencies,
  settingsStore: SettingsStore,
  timeStore: TimeStore,
): Promise<TodayStore> {
  function detectCurrentSession(): DatedSession {
    return detectSession(timeStore.getState().now, settingsStore.getState());
  }

  let detected = detectCurrentSession();
  const initialSummary = await database.read(query =>
    readDaySummary(query, services.content, detected.date),
  );

  const store = createStore<TodayState>((set, get) => ({
    ...detected,
    version: settingsStore.getState().defaultVersion,
    summary: initialSummary,
    selectSession: session => set({ session }),
    selectVersion: version => set({ version }),
    resetSelection() {
      detected = detectCurrentSession();
      set({ ...detected, version: settingsStore.getState().defaultVersion });
      return get().refreshSummary();
    },
    refreshSummary: () =>
      database.refresh(async query => {
        set({ summary: await readDaySummary(query, services.content, get().date) });
      }),
  }));

  function followBoundary(): void {
    const { date, session } = detectCurrentSession();
    if (date !== detected.date || session !== detected.session) {
      store.getState().resetSelection();
    }
  }

  timeStore.subscribe(followBoundary);
  settingsStore.subscribe(({ defaultVersion }, previous) => {
    followBoundary();
    if (defaultVersion !== previous.defaultVersion) {
      store.setState({ version: defaultVersion });
    }
  });
  return store;
}
