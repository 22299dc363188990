import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations, easeOutCubic, PRESSED_SCALE } from '../../theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface Props extends Omit<PressableProps, 'children' | 'style'> {
  label: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. Its press feedback runs on the UI thread, without a render. */
export function PressableScale({ label, style, ...props }: Props): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function animateScale(value: number): void {
    scale.set(withTiming(value, { duration: durations.press, easing: easeOutCubic }));
  }

  return (
    <AnimatedPressable
      aria-label={label}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      role="button"
      style={[style, scaleStyle]}
      {...props}
    />
  );
}
