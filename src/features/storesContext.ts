import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { CounterState } from './counter/counterStore';
import type { PrayerState } from './prayerTimes/prayerStore';
import type { SettingsState } from './settings/settingsStore';
import type { Stores } from './stores';
import type { TodayState } from './today/todayStore';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('useStores was called outside a StoresContext provider');
  }
  return stores;
}

export function useCounter<Value>(selector: (state: CounterState) => Value): Value {
  return useStore(useStores().counterStore, selector);
}

export function usePrayer<Value>(selector: (state: PrayerState) => Value): Value {
  return useStore(useStores().prayerStore, selector);
}

export function useSettings<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useStores().settingsStore, selector);
}

export function useToday<Value>(selector: (state: TodayState) => Value): Value {
  return useStore(useStores().todayStore, selector);
}
