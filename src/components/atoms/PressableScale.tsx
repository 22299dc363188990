import type { ReactElement, ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

import { AnimatedPressable, usePressScale } from './usePressScale';

interface Props extends Omit<PressableProps, 'children' | 'style'> {
  /** For screen readers. */
  label: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function PressableScale({ label, style, ...props }: Props): ReactElement {
  const { pressHandlers, scaleStyle } = usePressScale();
  return (
    <AnimatedPressable
      aria-label={label}
      role="button"
      style={[style, scaleStyle]}
      {...pressHandlers}
      {...props}
    />
  );
}
