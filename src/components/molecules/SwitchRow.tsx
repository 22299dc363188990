import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { durations } from '../../theme/motion';
import { radii } from '../../theme/radii';
import { createThemedStyles } from '../../theme/themeContext';
import { PressableScale } from '../atoms/PressableScale';
import { useAnimatedProgress } from '../atoms/useAnimatedProgress';
import { Row, type RowProps } from './Row';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface Props extends RowProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
  testID: string;
}

export function SwitchRow({ isOn, onChange, testID, ...row }: Props): ReactElement {
  const styles = useStyles();
  const position = useAnimatedProgress(Number(isOn), durations.control);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * THUMB_TRAVEL }],
  }));
  return (
    <PressableScale
      accessibilityHint={row.description}
      aria-checked={isOn}
      label={row.label}
      onPress={() => onChange(!isOn)}
      role="switch"
      testID={testID}
    >
      <Row {...row}>
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
        </View>
      </Row>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    backgroundColor: colors.surfaceHigh,
    borderRadius: radii.full,
    padding: TRACK_PADDING,
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
  },
  trackOn: { backgroundColor: colors.filled },
  thumb: {
    backgroundColor: colors.outline,
    borderRadius: radii.full,
    height: THUMB_SIZE,
    width: THUMB_SIZE,
  },
  thumbOn: { backgroundColor: colors.onFilled },
}));
