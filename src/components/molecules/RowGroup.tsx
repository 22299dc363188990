import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme/spacing';
import { AppText } from '../atoms/AppText';
import { Card } from '../atoms/Card';

interface Props extends ViewProps {
  title?: string;
}

export function RowGroup({ title, children, ...props }: Props): ReactElement {
  return (
    <View {...props}>
      {title !== undefined && (
        <AppText variant="eyebrow" color="goldText" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xxs, paddingVertical: spacing.sm },
  card: { paddingVertical: spacing.xs },
});
