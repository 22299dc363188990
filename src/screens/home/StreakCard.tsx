import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Icon } from '../../components/atoms/Icon';
import { FlameIcon } from '../../components/atoms/icons';
import { SessionDot } from '../../components/atoms/SessionDot';
import { SESSIONS } from '../../data/types';
import { useToday } from '../../features/storesContext';
import { spacing } from '../../theme/spacing';

const ICON_SIZE = 22;

export function StreakCard(): ReactElement {
  const { t } = useTranslation();
  const { streak, recentDays } = useToday(today => today.summary);
  const sessionCount = recentDays.flatMap(day => day.completedSessions).length;

  return (
    <Card background="surfaceLow" style={styles.card} testID="home-streak">
      <Icon glyph={FlameIcon} color="goldText" size={ICON_SIZE} />
      <AppText variant="label" style={styles.title}>
        {streak > 0 ? t('home.streak', { dayCount: streak }) : t('home.noStreak')}
      </AppText>
      <View
        accessible
        aria-label={t('home.recentDays', { sessionCount })}
        role="img"
        style={styles.days}
      >
        {recentDays.map(({ date, completedSessions }) => (
          <View key={date} style={styles.day}>
            {SESSIONS.map(session => (
              <SessionDot
                key={session}
                isFilled={completedSessions.includes(session)}
                session={session}
              />
            ))}
          </View>
        ))}
      </View>
      {streak === 0 && (
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {t('home.streakHint')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  // A row of its own, aligned with the title.
  hint: { paddingLeft: ICON_SIZE + spacing.sm, width: '100%' },
  days: { flexDirection: 'row', justifyContent: 'space-between', maxWidth: 160, width: '33%' },
  day: { gap: spacing.xxs },
});
