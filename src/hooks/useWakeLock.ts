import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../services/servicesContext';

/** Keeps the display on while the calling screen is focused. */
export function useWakeLock(): void {
  const { wakeLock } = useServices();
  const isFocused = useIsFocused();
  // `useFocusEffect` would release the previous screen's lock after the next one has acquired it.
  useEffect(() => {
    if (isFocused) {
      wakeLock.acquire();
      return () => wakeLock.release();
    }
  }, [isFocused, wakeLock]);
}
