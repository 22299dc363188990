import { AppState } from 'react-native';

import type { WidgetService } from '../types';
import NativeWidgets, { type Spec } from './specs/NativeWidgets';

const REFRESH_DELAY_MS = 500;

export function createWidgetService(
  nativeWidgets: Spec | null | undefined,
  appState: Pick<AppState, 'addEventListener' | 'currentState'>,
): WidgetService {
  if (!nativeWidgets) {
    return { isSupported: false, refresh: () => {} };
  }

  let timer: ReturnType<typeof setTimeout> | undefined;

  const refreshNow = (): void => {
    clearTimeout(timer);
    timer = undefined;
    nativeWidgets.refresh();
  };

  // Android pauses JavaScript timers in the background, which is when the widgets are visible.
  appState.addEventListener('change', state => {
    if (state !== 'active' && timer !== undefined) {
      refreshNow();
    }
  });

  return {
    isSupported: true,
    refresh: () => {
      if (appState.currentState === 'active') {
        timer ??= setTimeout(refreshNow, REFRESH_DELAY_MS);
      } else {
        refreshNow();
      }
    },
  };
}

export const widgetService: WidgetService = createWidgetService(NativeWidgets, AppState);
