import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { radii } from '../../theme/radii';
import { TOUCH_TARGET_SIZE } from '../../theme/spacing';
import { useColors } from '../../theme/themeContext';
import { Icon, type Glyph } from './Icon';

interface Props {
  glyph: Glyph;
  color?: ColorName;
  background?: ColorName;
  size?: number;
}

export function IconCircle({
  glyph,
  color,
  background = 'surfaceMiddle',
  size = TOUCH_TARGET_SIZE,
}: Props): ReactElement {
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.circle, { backgroundColor, height: size, width: size }]}>
      <Icon glyph={glyph} color={color} size={Math.round(size * 0.46)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: radii.full, justifyContent: 'center' },
});
