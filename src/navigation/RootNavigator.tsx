import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutScreen } from '../screens/about/AboutScreen';
import { AchievementsScreen } from '../screens/achievements/AchievementsScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { CounterScreen } from '../screens/counter/CounterScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { RecitationScreen } from '../screens/recitation/RecitationScreen';
import { ReferenceDetailScreen } from '../screens/referenceDetail/ReferenceDetailScreen';
import { ReferenceListScreen } from '../screens/referenceList/ReferenceListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useServices } from '../services/servicesContext';
import { useColors } from '../theme/themeContext';
import type { RouteParams } from './routes';
import { widgetLinking } from './widgetLinking';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { splash, widgets } = useServices();
  const { page } = useColors();
  const theme = useMemo(
    (): Theme => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );

  // `getComponent` defers the evaluation of a screen's modules until it is opened.
  return (
    <NavigationContainer
      linking={{ ...widgetLinking, enabled: widgets.isSupported }}
      onReady={splash.hide}
      theme={theme}
    >
      <Stack.Navigator
        screenOptions={{
          // iOS 26 would otherwise start a back swipe anywhere, and cancel a tap that slides.
          fullScreenGestureEnabled: false,
          headerShown: false,
          title: t('common.appName'),
        }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Recitation" getComponent={() => RecitationScreen} />
        <Stack.Screen name="Counter" getComponent={() => CounterScreen} />
        <Stack.Screen name="Calendar" getComponent={() => CalendarScreen} />
        <Stack.Screen name="Achievements" getComponent={() => AchievementsScreen} />
        <Stack.Screen name="ReferenceList" getComponent={() => ReferenceListScreen} />
        <Stack.Screen name="ReferenceDetail" getComponent={() => ReferenceDetailScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
