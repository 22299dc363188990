import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Icon } from '../../components/atoms/Icon';
import { MapPinIcon } from '../../components/atoms/icons';
import { PressableScale } from '../../components/atoms/PressableScale';
import { listScheduleDates } from '../../features/prayerTimes/cacheDates';
import { calculateRows, type PrayerLocation } from '../../features/prayerTimes/prayerSetup';
import { selectPrayerSchedule } from '../../features/prayerTimes/selectPrayerSchedule';
import { PRAYERS } from '../../features/prayerTimes/types';
import { usePrayer, useStores } from '../../features/storesContext';
import { toDateKey } from '../../features/time/dates';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme/spacing';
import { PrayerCell } from './PrayerCell';

const MINUTES_PER_HOUR = 60;

interface Props {
  location: PrayerLocation;
  onOpenLocation(): void;
}

/** Calculates its few days itself, so that it never waits for the widget's cache. */
export function PrayerStrip({ location, onOpenLocation }: Props): ReactElement | null {
  const { t } = useTranslation();
  const now = useStore(useStores().timeStore, state => state.now);
  const preferences = usePrayer(prayer => prayer.preferences);
  const today = toDateKey(now);
  const rows = useMemo(
    () => calculateRows(listScheduleDates(today), location, preferences),
    [location, preferences, today],
  );
  const schedule = selectPrayerSchedule(rows, now);
  if (!schedule) {
    return null;
  }

  const { row, nextPrayer, isTomorrow, minutesRemaining } = schedule;
  const hours = Math.floor(minutesRemaining / MINUTES_PER_HOUR);
  const minutes = minutesRemaining % MINUTES_PER_HOUR;
  const countdown = t(isTomorrow ? 'prayer.nextTomorrow' : 'prayer.nextToday', {
    prayer: t(`prayer.name.${nextPrayer}`),
    duration: t(hours > 0 ? 'prayer.hoursAndMinutes' : 'prayer.minutes', { hours, minutes }),
  });

  return (
    <Card style={styles.card} testID="home-prayer-strip">
      <PressableScale
        label={`${t('location.label')}: ${location.name}. ${countdown}`}
        onPress={onOpenLocation}
        style={styles.header}
        testID="home-change-location"
      >
        <View style={styles.location}>
          <Icon glyph={MapPinIcon} color="textSecondary" size={16} />
          <AppText variant="caption" color="textSecondary" style={styles.name}>
            {location.name}
          </AppText>
        </View>
        <AppText variant="caption" color="goldText" testID="home-next-prayer">
          {countdown}
        </AppText>
      </PressableScale>
      <View style={styles.times}>
        {PRAYERS.map(prayer => (
          <PrayerCell
            key={prayer}
            isNext={prayer === nextPrayer}
            prayer={prayer}
            time={row[prayer]}
          />
        ))}
      </View>
      {PRAYERS.some(prayer => row[prayer] === null) && (
        <AppText variant="caption" color="textSecondary" style={styles.explanation}>
          {t('prayer.missingTimes')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, paddingTop: 0 },
  header: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  location: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: spacing.xxs + 2 },
  name: { flexShrink: 1 },
  times: { flexDirection: 'row', flexWrap: 'wrap' },
  explanation: { padding: spacing.sm },
});
