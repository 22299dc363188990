import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/atoms/AppText';
import { XIcon } from '../../components/atoms/icons';
import { BackButton } from '../../components/molecules/BackButton';
import { useCounter } from '../../features/storesContext';
import { useWakeLock } from '../../hooks/useWakeLock';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { ColorSchemeContext, createThemedStyles } from '../../theme/themeContext';
import { CounterControls } from './CounterControls';
import { CounterDial } from './CounterDial';
import { TapSurface } from './TapSurface';

function RoundsChip(): ReactElement {
  const { t } = useTranslation();
  const rounds = useCounter(counter => counter.rounds);
  return (
    <View style={useStyles().rounds}>
      <AppText variant="smallLabel" color="goldText" testID="counter-rounds">
        {t('counter.rounds', { rounds })}
      </AppText>
    </View>
  );
}

function CounterLayout(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: Math.max(insets.top, spacing.xs) + spacing.xs,
    paddingBottom: insets.bottom + spacing.sm,
    paddingLeft: insets.left + spacing.page,
    paddingRight: insets.right + spacing.page,
  };
  // The surface lies beneath this layout, which passes on every touch that misses a button.
  return (
    <View style={[styles.screen, padding]}>
      <TapSurface />
      <View style={styles.header}>
        <BackButton glyph={XIcon} />
        <RoundsChip />
      </View>
      <CounterDial />
      <CounterControls />
    </View>
  );
}

export function CounterScreen(): ReactElement {
  const refreshCounter = useCounter(counter => counter.refreshCounter);
  const isFocused = useIsFocused();
  useWakeLock();

  useEffect(() => {
    refreshCounter();
  }, [refreshCounter]);

  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <CounterLayout />
    </ColorSchemeContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { backgroundColor: colors.page, flex: 1, overflow: 'hidden' },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  rounds: {
    backgroundColor: colors.goldSurface,
    borderRadius: radii.full,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    pointerEvents: 'none',
  },
}));
