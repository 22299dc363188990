import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { StarPattern } from '../../components/atoms/StarPattern';
import type { Session } from '../../data/types';
import { radii } from '../../theme/radii';
import { useColors } from '../../theme/themeContext';

const STAR_SIZE = 268;

interface Props {
  session: Session;
  /** Distance of the star's center from the top and right edges. */
  starInset: number;
}

export const HeroBackground = memo(function HeroBackground({
  session,
  starInset,
}: Props): ReactElement {
  const colors = useColors();
  const starOffset = starInset - STAR_SIZE / 2;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
      <Svg height="100%" preserveAspectRatio="none" viewBox="0 0 1 1" width="100%">
        <Defs>
          <LinearGradient id="hero" x1="0" x2="1" y1="0" y2="1">
            <Stop offset="0" stopColor={colors[`${session}HeroStart`]} />
            <Stop offset="1" stopColor={colors[`${session}HeroEnd`]} />
          </LinearGradient>
        </Defs>
        <Rect fill="url(#hero)" height={1} width={1} />
      </Svg>
      <View style={[styles.star, { right: starOffset, top: starOffset }]}>
        <StarPattern opacity={0.2} size={STAR_SIZE} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  background: { borderRadius: radii.hero, overflow: 'hidden', pointerEvents: 'none' },
  star: { position: 'absolute' },
});
