import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme/spacing';
import { AppText } from '../atoms/AppText';
import { Icon, type Glyph } from '../atoms/Icon';

export interface RowProps {
  label: string;
  glyph?: Glyph;
  description?: string;
  value?: string;
  /** Replaces the default colors of both the icon and the label. */
  color?: ColorName;
}

/** The layout of a list row. `children` is its trailing element. */
export function Row({
  label,
  glyph,
  description,
  value,
  color,
  children,
}: RowProps & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {glyph && <Icon glyph={glyph} color={color} />}
      <View style={styles.text}>
        <View style={styles.labels}>
          <AppText variant="label" color={color} style={styles.label}>
            {label}
          </AppText>
          {value !== undefined && (
            <AppText variant="label" color="goldText" style={styles.label}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE + spacing.xxs,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  labels: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  label: { flexShrink: 1 },
});
