import { createStore, type StoreApi } from 'zustand';

import type { Statement } from '../../database/connection';
import type { Refresh } from '../../database/database';
import type { Dependencies } from '../dependencies';
import { predictRounds, type Counter } from './counter';
import {
  buildCounterReset,
  buildDecrement,
  buildIncrement,
  buildTargetUpdate,
  buildVibrationUpdate,
  readCounter,
  type VibrationFlag,
} from './counterRepository';

/** Each action resolves to whether its change was saved. */
export interface CounterState extends Counter {
  incrementCount(): Promise<boolean>;
  undoCount(): Promise<boolean>;
  resetCount(): Promise<boolean>;
  setTarget(target: number | null): Promise<boolean>;
  setVibration(flag: VibrationFlag, isOn: boolean): Promise<boolean>;
  /** Reads the row again, because the widget also writes it. */
  refreshCounter(): Promise<void>;
}

export type CounterStore = StoreApi<CounterState>;

export async function loadCounterStore({
  database,
  noticeStore,
  services,
}: Dependencies): Promise<CounterStore> {
  const { clock, vibration, widgets } = services;
  const { reportWrite } = noticeStore.getState();
  const initialCounter = await database.read(readCounter);
  let pendingTapCount = 0;

  const refresh: Refresh = async query => {
    store.setState(await readCounter(query));
    widgets.refresh();
  };

  function saveChange(statement: Statement): Promise<boolean> {
    return reportWrite(database.write([statement], refresh));
  }

  function vibrateForTap(): void {
    const { count, target, vibrate } = store.getState();
    if (!vibrate || !vibration.isSupported()) {
      return;
    }
    if (target !== null && predictRounds(count + pendingTapCount, target).count === 0) {
      vibration.vibrateLong();
    } else {
      vibration.vibrateShort();
    }
  }

  const store = createStore<CounterState>(() => ({
    ...initialCounter,
    async incrementCount() {
      pendingTapCount += 1;
      vibrateForTap();
      const write = database.write([buildIncrement(clock.getNow())], refresh);
      const isSaved = await reportWrite(write, 'tapNotSaved');
      pendingTapCount -= 1;
      return isSaved;
    },
    undoCount: () => saveChange(buildDecrement(clock.getNow())),
    resetCount: () => saveChange(buildCounterReset(clock.getNow())),
    setTarget: target => saveChange(buildTargetUpdate(clock.getNow(), target)),
    setVibration: (flag, isOn) => saveChange(buildVibrationUpdate(clock.getNow(), flag, isOn)),
    refreshCounter: () => database.refresh(refresh),
  }));
  return store;
}
