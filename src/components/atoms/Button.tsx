import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { useColors } from '../../theme/themeContext';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { PressableScale } from './PressableScale';

const VARIANTS = {
  filled: { background: 'filled', content: 'onFilled' },
  gold: { background: 'gold', content: 'onGold' },
  tonal: { background: 'surfaceMiddle', content: 'heading' },
  destructive: { background: 'error', content: 'onError' },
  text: { background: null, content: 'heading' },
  destructiveText: { background: null, content: 'error' },
} satisfies Record<string, { background: ColorName | null; content: ColorName }>;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  leadingGlyph?: Glyph;
  trailingGlyph?: Glyph;
  disabled?: boolean;
  testID?: string;
}

export function Button({
  variant = 'filled',
  leadingGlyph,
  trailingGlyph,
  ...props
}: Props): ReactElement {
  const colors = useColors();
  const { background, content } = VARIANTS[variant];
  return (
    <PressableScale
      style={[styles.button, background && { backgroundColor: colors[background] }]}
      {...props}
    >
      {leadingGlyph && <Icon glyph={leadingGlyph} color={content} size={20} />}
      <AppText variant="heading" color={content} align="center" style={styles.label}>
        {props.label}
      </AppText>
      {trailingGlyph && <Icon glyph={trailingGlyph} color={content} size={20} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.full,
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
