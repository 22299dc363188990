import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/themeContext';
import { ARABIC_LINE_HEIGHT_RATIO, fontFamilies } from '../../theme/typography';

interface Props {
  children: string;
  size: number;
  color?: ColorName;
  align?: 'center' | 'right';
  testID?: string;
}

export function ArabicText({
  children,
  size,
  color = 'arabic',
  align = 'right',
  testID,
}: Props): ReactElement {
  const colors = useColors();
  // A whole number keeps the sum of card heights equal to the scroll offset.
  const lineHeight = Math.ceil(size * ARABIC_LINE_HEIGHT_RATIO);
  return (
    <Text
      accessibilityLanguage="ar"
      allowFontScaling={false}
      style={[styles.text, { color: colors[color], fontSize: size, lineHeight, textAlign: align }]}
      testID={testID}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: fontFamilies.arabic, writingDirection: 'rtl' },
});
