import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { useColors } from '../../theme/themeContext';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const CENTER = 50;

interface Props {
  /** From 0 to 1. A shared value, so that a change of progress renders nothing. */
  progress: SharedValue<number>;
  /** In percent of the diameter. */
  thickness: number;
}

/** Fills its parent, which must be square. */
export const ProgressRing = memo(function ProgressRing({
  progress,
  thickness,
}: Props): ReactElement {
  const colors = useColors();
  const radius = CENTER - thickness / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: CENTER, cy: CENTER, r: radius };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
    // A round cap would leave a dot at zero.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));
  return (
    <Svg aria-hidden height="100%" style={styles.ring} viewBox="0 0 100 100" width="100%">
      <G fill="none" strokeWidth={thickness}>
        <Circle {...circleProps} stroke={colors.onFilledTrack} />
        <AnimatedCircle
          {...circleProps}
          animatedProps={arcProps}
          stroke={colors.gold}
          strokeDasharray={circumference}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
});

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
