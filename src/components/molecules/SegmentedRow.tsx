import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import type { Glyph } from '../atoms/Icon';
import { Row } from './Row';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

export function SegmentedRow<Value extends string>({
  glyph,
  ...controlProps
}: SegmentedControlProps<Value> & { glyph: Glyph }): ReactElement {
  return (
    <View style={styles.row}>
      <Row glyph={glyph} label={controlProps.label} />
      <SegmentedControl {...controlProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.xs },
});
