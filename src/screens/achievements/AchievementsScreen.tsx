import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LoadFailure } from '../../components/molecules/LoadFailure';
import { Note } from '../../components/molecules/Note';
import { Page } from '../../components/molecules/Page';
import { loadAchievements } from '../../features/history/historyQueries';
import { useStores, useToday } from '../../features/storesContext';
import { useLoad } from '../../hooks/useLoad';
import { spacing } from '../../theme/spacing';
import { AchievementTile } from './AchievementTile';

export function AchievementsScreen(): ReactElement {
  const { t } = useTranslation();
  const { database } = useStores();
  const today = useToday(state => state.date);
  const load = useCallback(() => loadAchievements(database, today), [database, today]);
  const { data: statuses, hasFailed, retry } = useLoad(load);

  const eyebrow = statuses
    ? t('achievements.earned', {
        earnedCount: statuses.filter(status => status.unlockedAt).length,
        totalCount: statuses.length,
      })
    : t('home.litany');

  return (
    <Page eyebrow={eyebrow} title={t('achievements.title')}>
      {hasFailed && <LoadFailure onRetry={retry} />}
      {statuses && (
        <>
          <View style={styles.grid}>
            {statuses.map(status => (
              <AchievementTile key={status.achievement.id} {...status} />
            ))}
          </View>
          <Note text={t('achievements.streakRule')} />
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
