import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';

import type { Language } from '../data/types';
import { getDefaultLanguage, type ThemePreference } from '../features/settings/settings';
import { createI18n } from '../i18n/createI18n';
import { useServices } from '../services/servicesContext';
import { ColorSchemeContext } from '../theme/themeContext';

interface Props {
  language?: Language;
  theme?: ThemePreference;
  children: ReactNode;
}

/** Provides the language and color scheme. Both default to the device's. */
export function PreferencesProvider({ language, theme = 'system', children }: Props): ReactElement {
  const { appearance, locale } = useServices();
  const [i18n] = useState(() =>
    createI18n(language ?? getDefaultLanguage(locale.getLanguageCode())),
  );
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? deviceScheme : theme;

  useLayoutEffect(() => {
    if (language && language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  useEffect(() => {
    appearance.setColorScheme(theme === 'system' ? null : theme);
  }, [appearance, theme]);

  return (
    <I18nextProvider i18n={i18n}>
      <ColorSchemeContext value={colorScheme}>
        <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
        <TrueSheetProvider>{children}</TrueSheetProvider>
      </ColorSchemeContext>
    </I18nextProvider>
  );
}
