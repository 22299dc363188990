import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { Session } from '../../data/types';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/themeContext';
import { MoonStarIcon, SunriseIcon } from './icons';

export type Glyph = LucideIcon;

export const SESSION_GLYPHS: Record<Session, Glyph> = {
  morning: SunriseIcon,
  evening: MoonStarIcon,
};

interface Props {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

export function Icon({ glyph: GlyphComponent, color = 'heading', size = 22 }: Props): ReactElement {
  return <GlyphComponent aria-hidden color={useColors()[color]} size={size} strokeWidth={1.8} />;
}
