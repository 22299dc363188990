import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '../../components/atoms/Icon';
import { CheckCheckIcon } from '../../components/atoms/icons';
import { ProgressRing } from '../../components/atoms/ProgressRing';
import { useAnimatedProgress } from '../../components/atoms/useAnimatedProgress';
import { AnimatedPressable, usePressScale } from '../../components/atoms/usePressScale';
import { getCount } from '../../features/recitation/progress';
import type { Recitation } from '../../features/recitation/recitation';
import { useSettings } from '../../features/storesContext';
import { spacing } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/themeContext';
import { fontScaleLimits, typography } from '../../theme/typography';
import { useLimitedFontScale } from '../../theme/useLimitedFontScale';

const RING_SIZE = 58;

// Fixed for a font scale, so that the list's viewport does not change with the title.
const BUTTON_HEIGHT = 78;

/** Renders on every tap, so it is one component, without `AppText` or `PressableScale` inside. */
export function CountButton({ recitation }: { recitation: Recitation }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { countStore, items, readerStore } = recitation;
  const height = BUTTON_HEIGHT * useLimitedFontScale();
  const { pressHandlers, scaleStyle } = usePressScale();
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
    <AnimatedPressable
      disabled={!item}
      aria-label={[title, status, hint].filter(Boolean).join(', ')}
      onPress={readerStore.getState().pressCountButton}
      role="button"
      style={[styles.button, { height }, scaleStyle]}
      testID="recitation-count-button"
      {...pressHandlers}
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
    </AnimatedPressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    backgroundColor: colors.filled,
    borderRadius: BUTTON_HEIGHT / 2,
    flex: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingLeft: spacing.page,
    paddingRight: 10,
  },
  labels: { flex: 1 },
  title: { ...typography.label, color: colors.onFilled, lineHeight: 20 },
  hint: { ...typography.caption, color: colors.onFilledSecondary },
  ring: { alignItems: 'center', height: RING_SIZE, justifyContent: 'center', width: RING_SIZE },
  count: { ...typography.number, color: colors.onFilled },
  longCount: { fontSize: typography.caption.fontSize },
}));
