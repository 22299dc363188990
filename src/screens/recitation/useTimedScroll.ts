import { useCallback } from 'react';
import Animated, {
  cancelAnimation,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useSharedValue,
  withTiming,
  type AnimatedRef,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations, easeOutCubic } from '../../theme/motion';

interface TimedScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  /** `onEnd` is also called when the scroll is cancelled or replaced. */
  startScroll(fromOffset: number, toOffset: number, onEnd: () => void): void;
  cancelScroll(): void;
}

/** Scrolls on the UI thread. The platforms' own animated scroll has no duration parameter. */
export function useTimedScroll(): TimedScroll {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);

  useAnimatedReaction(
    () => offset.get(),
    (currentOffset, previousOffset) => {
      if (previousOffset !== null) {
        scrollTo(scrollRef, 0, currentOffset, false);
      }
    },
  );

  const startScroll = useCallback(
    (fromOffset: number, toOffset: number, onEnd: () => void) => {
      offset.set(fromOffset);
      offset.set(
        withTiming(toOffset, { duration: durations.scroll, easing: easeOutCubic }, () => {
          // With reduced motion `offset` can end at its previous value, which runs no reaction.
          scrollTo(scrollRef, 0, offset.get(), false);
          scheduleOnRN(onEnd);
        }),
      );
    },
    [offset, scrollRef],
  );

  return { scrollRef, startScroll, cancelScroll: () => cancelAnimation(offset) };
}
