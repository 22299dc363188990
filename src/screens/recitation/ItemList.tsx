import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { ContentItem } from '../../data/types';
import type { Recitation } from '../../features/recitation/recitation';
import { useTextOptions } from '../../features/settings/useTextOptions';
import { contentColumn, spacing } from '../../theme/spacing';
import { ItemCard } from './ItemCard';
import { CARD_GAP } from './listLayout';
import { useListController } from './useListController';

const ANCHOR_FIRST_VISIBLE_CARD = { minIndexForVisible: 0 };

interface Props {
  recitation: Recitation;
  onOpenActions(item: ContentItem): void;
}

export const ItemList = memo(function ItemList({ recitation, onOpenActions }: Props): ReactElement {
  const { items } = recitation;
  // Deferred, so that the size slider stays responsive while every card is laid out again.
  const textOptions = useDeferredValue(useTextOptions());
  const { mountedRange, spacerHeight, scrollRef, scrollProps, setCardHeight, isFlinging } =
    useListController(recitation);
  const windowHeight = useWindowDimensions().height;

  // The minimum height lets the last card reach the top of the viewport. It does not use the
  // measured viewport, because resizing the anchor card while others mount can lose the position.
  const lastCardStyle = [styles.lastCard, { minHeight: windowHeight }];

  return (
    <Animated.ScrollView
      ref={scrollRef}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={ANCHOR_FIRST_VISIBLE_CARD}
      scrollEventThrottle={16}
      testID="recitation-list"
      {...scrollProps}
    >
      {items.slice(mountedRange.start, mountedRange.end).map((item, offset) => {
        const index = mountedRange.start + offset;
        return (
          <View
            key={item.id}
            onLayout={event => setCardHeight(index, event.nativeEvent.layout.height)}
            style={[styles.card, index === items.length - 1 && lastCardStyle]}
          >
            <ItemCard
              isFlinging={isFlinging}
              item={item}
              onOpenActions={onOpenActions}
              recitation={recitation}
              textOptions={textOptions}
            />
          </View>
        );
      })}
      {/* Not padding: a change to the content's padding suspends scroll anchoring. */}
      <View style={{ height: spacerHeight }} />
    </Animated.ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { ...contentColumn, paddingHorizontal: spacing.page },
  card: { paddingTop: CARD_GAP },
  lastCard: { paddingBottom: spacing.page },
});
