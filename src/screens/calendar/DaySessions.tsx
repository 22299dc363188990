import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { SESSION_GLYPHS } from '../../components/atoms/Icon';
import { IconCircle } from '../../components/atoms/IconCircle';
import { Note } from '../../components/molecules/Note';
import type { Completion } from '../../features/history/historyRepository';
import type { DateKey } from '../../features/time/dates';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/spacing';

interface Props {
  completions: Completion[];
  date: DateKey;
}

export function DaySessions({ completions, date }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const dayCompletions = completions.filter(completion => completion.date === date);

  return (
    <View style={styles.list} testID="calendar-day-sessions">
      <AppText variant="heading" color="heading" role="heading" style={styles.title}>
        {formatDate(date, 'weekdayAndDate')}
      </AppText>
      {dayCompletions.map(({ session, version, completedAt }) => (
        <Card key={session} accessible background="surfaceLow" style={styles.session}>
          <IconCircle background="card" glyph={SESSION_GLYPHS[session]} />
          <View style={styles.text}>
            <AppText variant="label">{t(`session.${session}`)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`versionName.${version}`)}
            </AppText>
          </View>
          <AppText variant="caption" color="textSecondary">
            {formatTime(completedAt)}
          </AppText>
        </Card>
      ))}
      {dayCompletions.length === 0 && <Note text={t('calendar.emptyDay')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  title: { paddingHorizontal: spacing.xxs, paddingTop: spacing.xs },
  session: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.page,
  },
  text: { flex: 1 },
});
