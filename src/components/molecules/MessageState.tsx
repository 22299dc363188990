import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import { AppText } from '../atoms/AppText';
import type { Glyph } from '../atoms/Icon';
import { IconCircle } from '../atoms/IconCircle';

interface Props {
  glyph: Glyph;
  title: string;
  description: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
  testID?: string;
}

/** An empty or error state. */
export function MessageState({ glyph, title, description, children, testID }: Props): ReactElement {
  return (
    <View style={styles.state} testID={testID}>
      <View style={styles.message}>
        <IconCircle glyph={glyph} size={64} />
        <AppText variant="heading" color="heading" align="center" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {description}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { gap: spacing.xs, paddingVertical: spacing.xs },
  message: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xs },
});
