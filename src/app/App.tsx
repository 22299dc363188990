import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FailureScreen } from '../screens/failure/FailureScreen';
import { ServicesContext } from '../services/servicesContext';
import type { Services } from '../services/types';
import { LoadedApp } from './LoadedApp';
import { PreferencesProvider } from './PreferencesProvider';
import { useStartup } from './useStartup';

/** Renders no screen until start-up ends; the native splash screen covers that time. */
export function App({ services }: { services: Services }): ReactElement {
  const { state, retry, startAfresh } = useStartup(services);
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          {state.status === 'ready' && <LoadedApp stores={state.stores} />}
          {state.status === 'failed' && (
            <PreferencesProvider>
              <FailureScreen
                failure={state.failure}
                isRetrying={state.isRetrying}
                onRetry={retry}
                onStartAfresh={startAfresh}
              />
            </PreferencesProvider>
          )}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
