import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '../../components/atoms/Icon';
import { CheckIcon } from '../../components/atoms/icons';
import type { ContentItem } from '../../data/types';
import { getCount } from '../../features/recitation/progress';
import type { Recitation } from '../../features/recitation/recitation';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/themeContext';
import { fontScaleLimits, typography } from '../../theme/typography';
import { useLimitedFontScale } from '../../theme/useLimitedFontScale';

const CHARACTER_WIDTH = 10;
const SEPARATOR_CHARACTER_COUNT = 1.6;
const CHIP_HEIGHT = 34;
const CHECK_SIZE = 14;
const DECORATION_WIDTH = 2 * spacing.sm + CHECK_SIZE + spacing.xxs;

interface Props {
  recitation: Recitation;
  item: ContentItem;
  title: string;
  onOpenActions(item: ContentItem): void;
}

/** The width of the finished chip. It is reserved, so that counting never rewraps the title. */
function getSlotWidth(target: number, fontScale: number): number {
  const textWidth = CHARACTER_WIDTH * (2 * String(target).length + SEPARATOR_CHARACTER_COUNT);
  return DECORATION_WIDTH + textWidth * fontScale;
}

/** Also the card's control for screen readers, which leaves each verse readable on its own. */
export function CountChip({ recitation, item, title, onOpenActions }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useStore(recitation.countStore, state => getCount(item, state.counts));
  const { target } = item;
  const isDone = count === target;
  const { countItem, markItemDone, resetItem } = recitation.readerStore.getState();
  const width = getSlotWidth(target, useLimitedFontScale());

  const actions = useMemo(
    () => [
      { name: 'activate', label: t('recitation.count') },
      { name: 'markDone', label: t('recitation.markDone') },
      { name: 'resetItem', label: t('recitation.resetItem') },
      { name: 'longpress', label: t('recitation.moreActions') },
    ],
    [t],
  );
  const handlers: Record<string, (item: ContentItem) => void> = {
    activate: countItem,
    markDone: markItemDone,
    resetItem,
    longpress: onOpenActions,
  };

  const status = isDone ? t('common.done') : t('common.countOfTarget', { current: count, target });

  return (
    <View
      accessibilityActions={actions}
      accessible
      aria-label={`${title}, ${status}`}
      onAccessibilityAction={event => handlers[event.nativeEvent.actionName]?.(item)}
      role="button"
      style={[styles.slot, { width }]}
    >
      <View style={[styles.chip, count > 0 && styles.startedChip, isDone && styles.doneChip]}>
        {isDone && <Icon glyph={CheckIcon} color="onFilled" size={CHECK_SIZE} />}
        <Text
          style={[styles.text, count > 0 && styles.startedText, isDone && styles.doneText]}
          testID={`item-count-${item.id}`}
          maxFontSizeMultiplier={fontScaleLimits.grid}
        >
          {count} / {target}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  slot: { alignItems: 'flex-end', height: CHIP_HEIGHT },
  chip: {
    alignItems: 'center',
    backgroundColor: colors.surfaceMiddle,
    borderRadius: radii.full,
    flexDirection: 'row',
    gap: spacing.xxs,
    height: CHIP_HEIGHT,
    paddingHorizontal: spacing.sm,
  },
  startedChip: { backgroundColor: colors.gold },
  doneChip: { backgroundColor: colors.filled },
  text: { ...typography.number, color: colors.heading },
  startedText: { color: colors.onGold },
  doneText: { color: colors.onFilled },
}));
