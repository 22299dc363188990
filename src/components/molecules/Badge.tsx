import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import type { Achievement } from '../../features/history/achievements';
import { useColors } from '../../theme/themeContext';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { FlameIcon, SunMoonIcon, SunriseIcon } from '../atoms/icons';
import { buildStarPoints } from '../atoms/starPoints';

const STAR_POINTS = buildStarPoints(46);
const GLYPHS = { count: SunriseIcon, both: SunMoonIcon, streak: FlameIcon };

interface Props {
  achievement: Achievement;
  isUnlocked: boolean;
  size: number;
}

export function Badge({ achievement, isUnlocked, size }: Props): ReactElement {
  const colors = useColors();
  const fill = isUnlocked ? colors.gold : colors.surfaceHigh;
  const contentColor = isUnlocked ? 'onGold' : 'textSecondary';
  const { kind, threshold } = achievement;
  return (
    <View aria-hidden style={[styles.badge, { height: size, width: size }]}>
      <Svg height={size} viewBox="-50 -50 100 100" width={size}>
        <Polygon
          fill={fill}
          points={STAR_POINTS}
          stroke={fill}
          strokeLinejoin="round"
          strokeWidth={6}
        />
        <Circle fill="none" r={29} stroke={isUnlocked ? colors.onGoldOutline : colors.outline} />
      </Svg>
      <View style={styles.content}>
        {kind === 'count' && threshold > 1 ? (
          <AppText variant="number" color={contentColor} allowFontScaling={false}>
            {threshold}
          </AppText>
        ) : (
          <Icon glyph={GLYPHS[kind]} color={contentColor} size={Math.round(size * 0.32)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  content: { position: 'absolute' },
});
