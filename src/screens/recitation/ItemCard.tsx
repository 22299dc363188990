import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useLongPressGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { AppText } from '../../components/atoms/AppText';
import { VerseList, type TextOptions } from '../../components/molecules/VerseList';
import { formatAyahRange } from '../../data/ayah';
import type { ContentItem } from '../../data/types';
import { isItemDone } from '../../features/recitation/progress';
import type { Recitation } from '../../features/recitation/recitation';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/themeContext';
import { CountChip } from './CountChip';

const LONG_PRESS_DURATION_MS = 600;
const MAXIMUM_TAP_DISTANCE = 12;

// Fits the longest word of a title. With less room, the chip moves to a line of its own.
const MINIMUM_TITLE_WIDTH = 130;

interface Props {
  recitation: Recitation;
  item: ContentItem;
  textOptions: TextOptions;
  isFlinging(): boolean;
  onOpenActions(item: ContentItem): void;
}

export const ItemCard = memo(function ItemCard({
  recitation,
  item,
  textOptions,
  isFlinging,
  onOpenActions,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDone = useStore(recitation.countStore, state => isItemDone(item, state.counts));
  const titleWidth = MINIMUM_TITLE_WIDTH * useWindowDimensions().fontScale;
  const isStoppingFling = useRef(false);

  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: MAXIMUM_TAP_DISTANCE,
    maxDuration: LONG_PRESS_DURATION_MS,
    onBegin: () => {
      isStoppingFling.current = isFlinging();
    },
    onActivate: () => {
      if (!isStoppingFling.current) {
        recitation.readerStore.getState().countItem(item);
      }
    },
    testID: `item-tap-${item.id}`,
  });
  const longPress = useLongPressGesture({
    runOnJS: true,
    minDuration: LONG_PRESS_DURATION_MS,
    onActivate: () => onOpenActions(item),
    testID: `item-long-press-${item.id}`,
  });
  const gesture = useCompetingGestures(longPress, tap);

  const title = item.title[textOptions.lang];
  const range = formatAyahRange(item.verses);
  const repetition = t(item.target === 1 ? 'recitation.reciteOnce' : 'recitation.reciteTimes', {
    target: item.target,
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={[styles.card, isDone && styles.doneCard]} testID={`item-card-${item.id}`}>
        <View style={styles.header}>
          <View style={[styles.titles, { flexBasis: titleWidth }]}>
            <AppText variant="heading" color="heading" role="heading">
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {range ? t('text.quranRange', { range }) : repetition}
            </AppText>
          </View>
          <CountChip
            item={item}
            onOpenActions={onOpenActions}
            recitation={recitation}
            title={title}
          />
        </View>
        <VerseList textOptions={textOptions} verses={item.verses} />
      </View>
    </GestureDetector>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    gap: spacing.xs,
    padding: spacing.page,
  },
  doneCard: { backgroundColor: colors.surfaceLow },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    justifyContent: 'flex-end',
  },
  titles: { flexGrow: 1, flexShrink: 1 },
}));
