import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Icon, SESSION_GLYPHS } from '../../components/atoms/Icon';
import { CircleCheckIcon } from '../../components/atoms/icons';
import { PressableScale } from '../../components/atoms/PressableScale';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import type { Session } from '../../data/types';
import { useToday } from '../../features/storesContext';
import { getProgressRatio } from '../../features/today/daySummary';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/themeContext';

export function SessionTile({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelected = useToday(today => today.session === session);
  const selectSession = useToday(today => today.selectSession);
  const progress = useToday(({ summary, version }) => {
    const versions = summary.progress[session];
    return versions[versions[version].completedVersion ?? version];
  });
  const { completedVersion, itemCount } = progress;
  const doneCount = completedVersion ? itemCount : progress.doneCount;
  const name = t(`session.${session}`);
  const status = completedVersion
    ? t('home.completed')
    : t('common.doneOfTotal', { doneCount, itemCount });

  return (
    <PressableScale
      aria-checked={isSelected}
      label={`${name}, ${status}`}
      onPress={() => selectSession(session)}
      role="radio"
      style={[styles.tile, isSelected && styles.selected]}
      testID={`home-session-${session}`}
    >
      <View style={styles.labels}>
        <View style={styles.name}>
          <Icon glyph={completedVersion ? CircleCheckIcon : SESSION_GLYPHS[session]} size={18} />
          <AppText variant="label" color="heading">
            {name}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {doneCount}/{itemCount}
        </AppText>
      </View>
      <ProgressBar progress={getProgressRatio(progress)} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    backgroundColor: colors.surfaceLow,
    borderColor: colors.surfaceLow,
    borderRadius: radii.tile,
    borderWidth: 2,
    flex: 1,
    gap: spacing.xs,
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
  selected: { backgroundColor: colors.card, borderColor: colors.heading },
  labels: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  name: {
    alignItems: 'center',
    columnGap: spacing.xxs + 2,
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    minWidth: 88,
  },
}));
