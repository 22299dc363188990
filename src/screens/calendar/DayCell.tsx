import dayjs from 'dayjs';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { SessionDot } from '../../components/atoms/SessionDot';
import type { DateKey } from '../../features/time/dates';
import { useFormatters } from '../../i18n/useFormatters';
import { radii } from '../../theme/radii';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/themeContext';
import { fontScaleLimits } from '../../theme/typography';

interface Props {
  date: DateKey;
  today: DateKey;
  hasMorning: boolean;
  hasEvening: boolean;
  isSelected: boolean;
  onSelect(date: DateKey): void;
}

export const DayCell = memo(function DayCell({
  date,
  today,
  hasMorning,
  hasEvening,
  isSelected,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const isFuture = date > today;
  const labelParts = [
    date === today && t('calendar.today'),
    formatDate(date, 'weekdayAndDate'),
    hasMorning && t('calendar.completed.morning'),
    hasEvening && t('calendar.completed.evening'),
  ];

  // A plain `Pressable`, which avoids 31 animated styles per month.
  return (
    <Pressable
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onSelect(date)}
      role="radio"
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
      testID={`calendar-day-${date}`}
    >
      <View style={[styles.frame, isSelected && styles.selected, date === today && styles.today]}>
        <AppText
          variant={isFuture ? 'body' : 'number'}
          color={isFuture ? 'textSecondary' : 'text'}
          maxFontSizeMultiplier={fontScaleLimits.grid}
          style={styles.number}
        >
          {dayjs(date).date()}
        </AppText>
        <View style={styles.dots}>
          <SessionDot isFilled={hasMorning} session="morning" testID={`calendar-morning-${date}`} />
          <SessionDot isFilled={hasEvening} session="evening" testID={`calendar-evening-${date}`} />
        </View>
      </View>
    </Pressable>
  );
});

const useStyles = createThemedStyles(colors => ({
  cell: { flex: 1, paddingVertical: 1 },
  pressed: { opacity: 0.5 },
  frame: {
    alignItems: 'center',
    borderColor: colors.card,
    borderRadius: radii.cell,
    borderWidth: 2,
    gap: 2,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingBottom: 2,
  },
  selected: { backgroundColor: colors.surfaceHigh, borderColor: colors.surfaceHigh },
  today: { borderColor: colors.heading },
  number: { lineHeight: 20 },
  dots: { flexDirection: 'row', gap: spacing.xxs },
}));
