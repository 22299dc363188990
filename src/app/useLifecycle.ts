import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Stores } from '../features/stores';
import { MINUTE_MS } from '../features/time/durations';
import { resumeApp, runDeferredStartup } from './startApp';

/** Connects the stores to the clock and to the app's foreground state. */
export function useLifecycle(stores: Stores): void {
  useEffect(() => {
    const timer = setTimeout(() => runDeferredStartup(stores));
    return () => clearTimeout(timer);
  }, [stores]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        resumeApp(stores);
      }
    });
    return () => subscription.remove();
  }, [stores]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleNextMinute(): void {
      const delay = MINUTE_MS - (stores.services.clock.getNow().getTime() % MINUTE_MS);
      timer = setTimeout(() => {
        stores.timeStore.getState().updateNow();
        scheduleNextMinute();
      }, delay);
    }
    scheduleNextMinute();
    return () => clearTimeout(timer);
  }, [stores]);
}
