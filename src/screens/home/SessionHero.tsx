import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Icon, SESSION_GLYPHS } from '../../components/atoms/Icon';
import { ArrowRightIcon, CheckIcon } from '../../components/atoms/icons';
import { ProgressRing } from '../../components/atoms/ProgressRing';
import { useAnimatedProgress } from '../../components/atoms/useAnimatedProgress';
import { SegmentedControl } from '../../components/molecules/SegmentedControl';
import { VERSIONS } from '../../data/types';
import { useToday } from '../../features/storesContext';
import { getProgressRatio, type SessionProgress } from '../../features/today/daySummary';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/themeContext';
import { fontScaleLimits } from '../../theme/typography';
import { useIsNarrowWindow } from '../../theme/useIsNarrowWindow';
import { HeroBackground } from './HeroBackground';

const RING_SIZE = 76;

function getStartAction(progress: SessionProgress): 'start' | 'continue' | 'readAgain' {
  if (progress.doneCount === progress.itemCount) {
    return 'readAgain';
  }
  return progress.hasCounts ? 'continue' : 'start';
}

export function SessionHero(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const navigation = useNavigation();
  const { date, session, version, summary, selectVersion } = useToday(today => today);
  const progress = summary.progress[session][version];
  const { completedVersion, doneCount, itemCount } = progress;
  const ringProgress = useAnimatedProgress(getProgressRatio(progress));

  return (
    <View style={styles.hero}>
      <HeroBackground session={session} starInset={spacing.lg + RING_SIZE / 2} />
      <View style={styles.summary}>
        <View style={styles.titles}>
          <AppText variant="eyebrow" color="gold" maxFontSizeMultiplier={fontScaleLimits.title}>
            {t('home.litany')}
          </AppText>
          <AppText
            variant={isNarrow ? 'pageTitle' : 'display'}
            color="onFilled"
            adjustsFontSizeToFit
            numberOfLines={1}
            role="heading"
            testID="home-session-title"
          >
            {t(`session.${session}`)}
          </AppText>
          <AppText color="onFilledSecondary" testID="home-progress">
            {completedVersion
              ? t(`home.completedIn.${completedVersion}`)
              : t('common.doneOfTotal', { doneCount, itemCount })}
          </AppText>
        </View>
        <View style={styles.ring}>
          <ProgressRing progress={ringProgress} thickness={8} />
          <Icon
            glyph={completedVersion ? CheckIcon : SESSION_GLYPHS[session]}
            color="gold"
            size={32}
          />
        </View>
      </View>
      <SegmentedControl
        isOnHero
        label={t('home.versionLabel')}
        onSelect={selectVersion}
        options={VERSIONS.map(value => ({ value, label: t(`version.${value}`) }))}
        selectedValue={version}
        testID="home-version"
      />
      <Button
        variant="gold"
        label={t(`home.${getStartAction(progress)}`)}
        onPress={() => navigation.navigate('Recitation', { date, session, version })}
        testID="home-start"
        trailingGlyph={ArrowRightIcon}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  hero: {
    backgroundColor: colors.filled,
    borderRadius: radii.hero,
    boxShadow: `0 10px 24px ${colors.shadow}`,
    gap: spacing.md,
    padding: spacing.lg,
  },
  summary: { flexDirection: 'row' },
  titles: { flex: 1 },
  ring: { alignItems: 'center', height: RING_SIZE, justifyContent: 'center', width: RING_SIZE },
}));
