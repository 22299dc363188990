import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, spacing } from '../../theme/spacing';

interface Props extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

export function ScrollColumn({ contentContainerStyle, ...props }: Props): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.page;
  return (
    <ScrollView
      contentContainerStyle={[styles.column, { paddingBottom }, contentContainerStyle]}
      // A sheet inside this view would otherwise lose its first tap to dismissing the keyboard.
      keyboardShouldPersistTaps="handled"
      // Lets a hardware keyboard scroll a page that holds no control.
      tabIndex={0}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  column: { ...contentColumn, gap: spacing.sm, paddingHorizontal: spacing.page },
});
