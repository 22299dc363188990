import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import { Badge } from '../../components/molecules/Badge';
import type { AchievementStatus } from '../../features/history/historyQueries';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/spacing';

const MINIMUM_TILE_WIDTH = 130;

export function AchievementTile({
  achievement,
  unlockedAt,
  progress,
}: AchievementStatus): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  // Large system text gives one column instead of breaking words.
  const flexBasis = MINIMUM_TILE_WIDTH * useWindowDimensions().fontScale;
  const { id, kind, threshold } = achievement;
  const date = unlockedAt && formatDate(unlockedAt, 'shortDate');
  const name = t(`achievements.name.${id}`);
  const rule = t(`achievements.rule.${kind}`, { count: threshold });
  const status = date
    ? t('achievements.earnedOn', { date })
    : `${t('achievements.locked')}, ${t('common.countOfTarget', { current: progress, target: threshold })}`;

  return (
    <Card
      accessible
      aria-label={`${name}. ${rule}. ${status}`}
      background={date ? 'card' : 'surfaceLow'}
      role="group"
      style={[styles.tile, { flexBasis }]}
      testID={`achievement-${id}`}
    >
      <Badge achievement={achievement} isUnlocked={date !== null} size={74} />
      <View style={styles.text}>
        <AppText variant="smallLabel" align="center">
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {rule}
        </AppText>
      </View>
      {!date && <ProgressBar progress={progress / threshold} />}
      <AppText variant="caption" color={date ? 'goldText' : 'textSecondary'}>
        {date ?? `${progress} / ${threshold}`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  text: { alignSelf: 'stretch', flexGrow: 1, gap: 2 },
});
