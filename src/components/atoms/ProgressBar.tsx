import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radii } from '../../theme/radii';
import { createThemedStyles } from '../../theme/themeContext';
import { useAnimatedProgress } from './useAnimatedProgress';

/** `progress` is from 0 to 1. Hidden from screen readers: adjacent text gives the numbers. */
export function ProgressBar({ progress }: { progress: number }): ReactElement {
  const styles = useStyles();
  const animatedProgress = useAnimatedProgress(progress);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    alignSelf: 'stretch',
    backgroundColor: colors.surfaceHigh,
    borderRadius: radii.full,
    height: 6,
    overflow: 'hidden',
  },
  fill: { backgroundColor: colors.heading, borderRadius: radii.full, height: '100%' },
}));
