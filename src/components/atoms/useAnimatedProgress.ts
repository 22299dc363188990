import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { durations, easeOutCubic } from '../../theme/motion';

/** Returns a shared value that starts at `progress` and animates to each later value. */
export function useAnimatedProgress(
  progress: number,
  duration: number = durations.progress,
): SharedValue<number> {
  const animatedProgress = useSharedValue(progress);
  useEffect(() => {
    animatedProgress.set(withTiming(progress, { duration, easing: easeOutCubic }));
  }, [animatedProgress, duration, progress]);
  return animatedProgress;
}
