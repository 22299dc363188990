import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { useColors } from '../../theme/themeContext';

interface Props extends ViewProps {
  background?: ColorName;
}

export function Card({ background = 'card', style, ...props }: Props): ReactElement {
  const backgroundColor = useColors()[background];
  return <View style={[styles.card, { backgroundColor }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, padding: spacing.page },
});
