import { createInstance, type i18n } from 'i18next';

import type { Language } from '../data/types';
import { getStrings } from './resources';

export function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: getStrings('en') }, ms: { translation: getStrings('ms') } },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  instance.init();
  return instance;
}
