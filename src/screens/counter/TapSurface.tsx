import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureStateManager,
  useManualGesture,
} from 'react-native-gesture-handler';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useCounter } from '../../features/storesContext';
import { durations } from '../../theme/motion';
import { createThemedStyles } from '../../theme/themeContext';

// Allows for a thumb that slides during fast tapping, but not for a back or home swipe.
const MAXIMUM_TAP_DISTANCE = 40;

type TouchOrigins = Record<number, { x: number; y: number } | undefined>;

export function TapSurface(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const incrementCount = useCounter(counter => counter.incrementCount);
  const origins = useSharedValue<TouchOrigins>({});
  const flashOpacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: flashOpacity.get() }));

  function registerTap(): void {
    'worklet';
    flashOpacity.set(1);
    // The flash has no movement, and is the only feedback on a device without a vibrator.
    flashOpacity.set(
      withTiming(0, { duration: durations.flash, reduceMotion: ReduceMotion.Never }),
    );
    scheduleOnRN(incrementCount);
  }

  // A tap gesture ends only when the last finger lifts, and would count two thumbs as one tap.
  const gesture = useManualGesture({
    onTouchesDown: ({ changedTouches }) => {
      'worklet';
      for (const { id, absoluteX, absoluteY } of changedTouches) {
        origins.set({ ...origins.get(), [id]: { x: absoluteX, y: absoluteY } });
      }
    },
    onTouchesUp: ({ changedTouches, handlerTag, numberOfTouches }) => {
      'worklet';
      for (const { id, absoluteX, absoluteY } of changedTouches) {
        const origin = origins.get()[id];
        origins.set({ ...origins.get(), [id]: undefined });
        if (
          origin &&
          Math.hypot(absoluteX - origin.x, absoluteY - origin.y) <= MAXIMUM_TAP_DISTANCE
        ) {
          registerTap();
        }
      }
      if (numberOfTouches === 0) {
        // A manual gesture does not end by itself.
        GestureStateManager.fail(handlerTag);
      }
    },
  });

  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View
          accessibilityActions={[{ name: 'activate' }]}
          accessible
          aria-label={t('recitation.count')}
          onAccessibilityAction={registerTap}
          role="button"
          style={styles.surface}
          testID="counter-surface"
        >
          <Animated.View style={[styles.flash, flashStyle]} testID="counter-flash" />
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  surface: { flex: 1 },
  flash: { backgroundColor: colors.flash, flex: 1, pointerEvents: 'none' },
}));
