import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getLocales, uses24HourClock } from 'react-native-localize';

import { bundledContent } from '../../data/bundledContent';
import type { Services } from '../types';
import { nativeDatabase } from './nativeDatabase';
import { nativeLocation } from './nativeLocation';
import { createNativeVibration } from './nativeVibration';
import { SystemTimePicker } from './SystemTimePicker';
import { widgetService } from './widgetService';

export function createNativeServices(): Services {
  return {
    appearance: { setColorScheme: scheme => Appearance.setColorScheme(scheme ?? 'unspecified') },
    clock: { getNow: () => new Date() },
    content: bundledContent,
    database: nativeDatabase,
    locale: { getLanguageCode: () => getLocales()[0]?.languageCode ?? 'en', uses24HourClock },
    location: nativeLocation,
    splash: { hide: () => BootSplash.hide({ fade: true }) },
    TimePicker: SystemTimePicker,
    vibration: createNativeVibration(),
    wakeLock: { acquire: activateKeepAwake, release: deactivateKeepAwake },
    widgets: widgetService,
  };
}
