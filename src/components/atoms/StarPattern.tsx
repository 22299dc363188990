import type { ReactElement } from 'react';
import Svg, { G, Polygon } from 'react-native-svg';

import { useColors } from '../../theme/themeContext';
import { buildNestedStarPoints } from './starPoints';

interface Props {
  size: number;
  opacity: number;
}

export function StarPattern({ size, opacity }: Props): ReactElement {
  const radius = size / 2;
  return (
    <Svg aria-hidden height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`} width={size}>
      <G fill="none" stroke={useColors().gold} strokeOpacity={opacity} strokeWidth={1.2}>
        {buildNestedStarPoints(radius - 1, 3).map(points => (
          <Polygon key={points} points={points} />
        ))}
      </G>
    </Svg>
  );
}
