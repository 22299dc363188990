import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '../../components/atoms/Icon';
import { CheckCheckIcon } from '../../components/atoms/icons';
import { PressableScale } from '../../components/atoms/PressableScale';
import { ProgressRing } from '../../components/atoms/ProgressRing';
import { useAnimatedProgress } from '../../components/atoms/useAnimatedProgress';
import { getCount } from '../../features/recitation/progress';
import type { Recitation } from '../../features/recitation/recitation';
import { useSettings } from '../../features/storesContext';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/themeContext';
import { fontScaleLimits, typography } from '../../theme/typography';

const RING_SIZE = 58;

/** Renders on every tap, so it uses `Text` directly instead of one `AppText` per line. */
export function CountButton({ recitation }: { recitation: Recitation }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { countStore, items, readerStore } = recitation;
  const lang = useSettings(settings => settings.lang);
  const item = useStore(readerStore, ({ activeIndex }) =>
    activeIndex === null ? undefined : items[activeIndex],
  );
  const isItemVisible = useStore(readerStore, state => state.isActiveItemVisible);
  const count = useStore(countStore, state => (item ? getCount(item, state.counts) : 0));
  const ringProgress = useAnimatedProgress(item ? count / item.target : 1);

  const title = item ? item.title[lang] : t('recitation.allDone');
  const action = isItemVisible ? 'tapToCount' : 'tapToScroll';
  const hint = t(item ? `recitation.${action}` : 'recitation.allDoneHint');
  const status = item && t('common.countOfTarget', { current: count, target: item.target });
  const lineProps = { maxFontSizeMultiplier: fontScaleLimits.grid, numberOfLines: 2 };

  return (
    <PressableScale
      disabled={!item}
      label={[title, status, hint].filter(Boolean).join(', ')}
      onPress={readerStore.getState().pressCountButton}
      style={styles.button}
      testID="recitation-count-button"
    >
      <View style={styles.labels}>
        <Text style={styles.title} {...lineProps}>
          {title}
        </Text>
        <Text style={styles.hint} {...lineProps}>
          {hint}
        </Text>
      </View>
      <View style={styles.ring}>
        <ProgressRing progress={ringProgress} thickness={7} />
        {item ? (
          <Text
            allowFontScaling={false}
            style={[styles.count, item.target > 9 && styles.longCount]}
          >
            {count}/{item.target}
          </Text>
        ) : (
          <Icon glyph={CheckCheckIcon} color="gold" />
        )}
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    backgroundColor: colors.filled,
    borderRadius: radii.full,
    flex: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    // Fixed, so that the list's viewport does not change with the title.
    height: 78,
    paddingLeft: spacing.lg,
    paddingRight: 10,
  },
  labels: { flex: 1 },
  title: { ...typography.label, color: colors.onFilled, lineHeight: 20 },
  hint: { ...typography.caption, color: colors.onFilledSecondary },
  ring: { alignItems: 'center', height: RING_SIZE, justifyContent: 'center', width: RING_SIZE },
  count: { ...typography.number, color: colors.onFilled },
  longCount: { fontSize: typography.caption.fontSize },
}));
