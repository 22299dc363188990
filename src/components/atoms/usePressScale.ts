import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import { durations, easeOutCubic, PRESSED_SCALE } from '../../theme/motion';

export const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressScale {
  pressHandlers: Pick<PressableProps, 'onPressIn' | 'onPressOut'>;
  scaleStyle: AnimatedStyle<ViewStyle>;
}

/** Press feedback for an `AnimatedPressable`. It runs on the UI thread, without a render. */
export function usePressScale(): PressScale {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function animateScale(value: number): void {
    scale.set(withTiming(value, { duration: durations.press, easing: easeOutCubic }));
  }

  return {
    pressHandlers: {
      onPressIn: () => animateScale(PRESSED_SCALE),
      onPressOut: () => animateScale(1),
    },
    scaleStyle,
  };
}
