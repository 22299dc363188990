import { bundledContent } from '../src/data/bundledContent';
import type { LocationFailure } from '../src/services/location';
import type { Services, WakeLockService } from '../src/services/types';
import { createBrowserLocation } from './browserLocation';
import { BrowserTimePicker } from './BrowserTimePicker';
import { createPreviewDatabase } from './previewDatabase';

function createBrowserWakeLock(): WakeLockService {
  let request: Promise<WakeLockSentinel | null> | undefined;
  return {
    acquire() {
      // The browser refuses the lock for a hidden tab.
      request = navigator.wakeLock?.request().catch(() => null);
    },
    release: () => request?.then(sentinel => sentinel?.release()),
  };
}

/** docs/development.md lists the `switches`. */
export async function createPreviewServices(switches: URLSearchParams): Promise<Services> {
  const timeFormat = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' });
  const uses24HourClock = !timeFormat.resolvedOptions().hour12;
  return {
    appearance: {
      setColorScheme(scheme) {
        document.documentElement.style.colorScheme = scheme ?? 'light dark';
      },
    },
    clock: { getNow: () => new Date() },
    content: bundledContent,
    database: await createPreviewDatabase(switches),
    locale: {
      getLanguageCode: () => new Intl.Locale(navigator.language).language,
      uses24HourClock: () => uses24HourClock,
    },
    location: createBrowserLocation(switches.get('location') as LocationFailure | null),
    splash: { hide: () => performance.mark('first-screen') },
    TimePicker: BrowserTimePicker,
    vibration: {
      isSupported: () => !switches.has('noVibrator'),
      vibrateShort: () => navigator.vibrate?.(20),
      vibrateLong: () => navigator.vibrate?.(250),
    },
    wakeLock: createBrowserWakeLock(),
    widgets: { isSupported: switches.has('widgets'), refresh: () => {} },
  };
}
