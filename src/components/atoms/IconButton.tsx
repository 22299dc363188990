import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Glyph } from './Icon';
import { IconCircle } from './IconCircle';
import { PressableScale } from './PressableScale';

interface Props {
  label: string;
  glyph: Glyph;
  onPress(): void;
  size?: number;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({ glyph, size, ...props }: Props): ReactElement {
  // The reader's first tap enables Undo, and should not render its icon again.
  const circle = useMemo(() => <IconCircle glyph={glyph} size={size} />, [glyph, size]);
  return (
    <PressableScale style={props.disabled && styles.disabled} {...props}>
      {circle}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
});
