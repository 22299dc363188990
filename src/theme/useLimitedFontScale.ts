import { useWindowDimensions } from 'react-native';

import { fontScaleLimits } from './typography';

/** The factor by which to enlarge a fixed box whose text is limited to `fontScaleLimits.grid`. */
export function useLimitedFontScale(): number {
  return Math.max(1, Math.min(useWindowDimensions().fontScale, fontScaleLimits.grid));
}
