import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Stores } from '../features/stores';
import { StoresContext } from '../features/storesContext';
import { RootNavigator } from '../navigation/RootNavigator';
import { ErrorBoundary } from './ErrorBoundary';
import { NoticeBanner } from './NoticeBanner';
import { PreferencesProvider } from './PreferencesProvider';
import { useLifecycle } from './useLifecycle';

export function LoadedApp({ stores }: { stores: Stores }): ReactElement {
  const language = useStore(stores.settingsStore, settings => settings.lang);
  const theme = useStore(stores.settingsStore, settings => settings.theme);
  useLifecycle(stores);
  return (
    <StoresContext value={stores}>
      <PreferencesProvider language={language} theme={theme}>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
        <NoticeBanner />
      </PreferencesProvider>
    </StoresContext>
  );
}
