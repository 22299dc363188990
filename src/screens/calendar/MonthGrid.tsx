import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { SessionDot } from '../../components/atoms/SessionDot';
import { SESSIONS } from '../../data/types';
import { buildMonthGrid, getCompletedSessions, toMonthKey } from '../../features/history/calendar';
import type { Completion } from '../../features/history/historyRepository';
import type { DateKey } from '../../features/time/dates';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/spacing';
import { fontScaleLimits } from '../../theme/typography';
import { DayCell } from './DayCell';

interface Props {
  completions: Completion[];
  selectedDate: DateKey;
  today: DateKey;
  onSelectDate(date: DateKey): void;
}

export function MonthGrid({ completions, selectedDate, today, onSelectDate }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const month = toMonthKey(selectedDate);
  const weeks = useMemo(() => buildMonthGrid(month), [month]);
  // The second week of a month always has all seven days.
  const fullWeek = weeks[1] as DateKey[];

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.week}>
        {fullWeek.map(date => (
          <AppText
            key={date}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={fontScaleLimits.grid}
            style={styles.weekday}
          >
            {formatDate(date, 'weekday')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) => {
            if (date === null) {
              return <View key={dayIndex} style={styles.blank} />;
            }
            const sessions = getCompletedSessions(completions, date);
            return (
              <DayCell
                key={dayIndex}
                date={date}
                hasEvening={sessions.includes('evening')}
                hasMorning={sessions.includes('morning')}
                isSelected={date === selectedDate}
                onSelect={onSelectDate}
                today={today}
              />
            );
          })}
        </View>
      ))}
      <View style={styles.footer}>
        <View aria-hidden style={styles.legend}>
          {SESSIONS.map(session => (
            <View key={session} style={styles.legendEntry}>
              <SessionDot isFilled session={session} />
              <AppText variant="caption" color="textSecondary">
                {t(`session.${session}`)}
              </AppText>
            </View>
          ))}
        </View>
        <AppText variant="caption" color="goldText" testID="calendar-total">
          {t('calendar.monthTotal', { count: completions.length })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: spacing.xs },
  blank: { flex: 1 },
  footer: {
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    rowGap: spacing.xxs,
  },
  legend: { flexDirection: 'row', gap: spacing.sm },
  legendEntry: { alignItems: 'center', flexDirection: 'row', gap: spacing.xxs + 2 },
});
