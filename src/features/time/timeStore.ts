import { createStore, type StoreApi } from 'zustand';

import type { Clock } from '../../services/types';

export interface TimeState {
  /** Epoch milliseconds. Updated at the start of each minute and on return to the foreground. */
  now: number;
  updateNow(): void;
}

export type TimeStore = StoreApi<TimeState>;

export function createTimeStore(clock: Clock): TimeStore {
  return createStore<TimeState>(set => ({
    now: clock.getNow().getTime(),
    updateNow: () => set({ now: clock.getNow().getTime() }),
  }));
}
