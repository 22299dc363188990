import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import type { Prayer } from '../../features/prayerTimes/types';
import { useFormatters } from '../../i18n/useFormatters';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/themeContext';

interface Props {
  prayer: Prayer;
  time: number | null;
  isNext: boolean;
}

export const PrayerCell = memo(function PrayerCell({ prayer, time, isNext }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const styles = useStyles();
  const name = t(`prayer.name.${prayer}`);
  const labelParts = [
    name,
    time === null ? t('prayer.noTime') : formatTime(time),
    isNext && t('prayer.next'),
  ];

  return (
    <View
      accessible
      aria-label={labelParts.filter(Boolean).join(', ')}
      role="group"
      style={[styles.cell, isNext && styles.nextCell]}
    >
      <AppText variant="caption" color={isNext ? 'gold' : 'textSecondary'}>
        {name}
      </AppText>
      <AppText
        variant="number"
        color={isNext ? 'onFilled' : 'text'}
        testID={`prayer-time-${prayer}`}
      >
        {time === null ? '–' : formatTime(time, { hasPeriod: false })}
      </AppText>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  cell: {
    alignItems: 'center',
    borderRadius: radii.card - spacing.xs,
    flexGrow: 1,
    gap: 2,
    minWidth: '18%',
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xs + 2,
  },
  nextCell: { backgroundColor: colors.filled },
}));
