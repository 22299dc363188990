import type { Language } from '../data/types';
import { aboutStrings } from './locales/about';
import { commonStrings } from './locales/common';
import { counterStrings } from './locales/counter';
import { errorStrings } from './locales/errors';
import { historyStrings } from './locales/history';
import { homeStrings } from './locales/home';
import { locationStrings } from './locales/location';
import { prayerStrings } from './locales/prayer';
import { recitationStrings } from './locales/recitation';
import { referenceStrings } from './locales/reference';
import { settingsStrings } from './locales/settings';

// The return type is inferred, because it defines the valid keys of `t`.
export function getStrings(language: Language) {
  return {
    ...aboutStrings[language],
    ...commonStrings[language],
    ...counterStrings[language],
    ...errorStrings[language],
    ...historyStrings[language],
    ...homeStrings[language],
    ...locationStrings[language],
    ...prayerStrings[language],
    ...recitationStrings[language],
    ...referenceStrings[language],
    ...settingsStrings[language],
  };
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof getStrings> };
  }
}
