import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/themeContext';
import { fontScaleLimits, typography, type TextVariant } from '../../theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

const TITLE_VARIANTS: TextVariant[] = ['display', 'pageTitle', 'sheetTitle'];

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={fontScaleLimits[TITLE_VARIANTS.includes(variant) ? 'title' : 'text']}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
