import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/themeContext';
import { AppText } from './AppText';

interface Props {
  text: string;
  isHighlighted?: boolean;
}

export function Tag({ text, isHighlighted }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tag, isHighlighted && styles.highlighted]}>
      <AppText variant="caption" color={isHighlighted ? 'onGold' : 'textSecondary'}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tag: {
    backgroundColor: colors.surfaceMiddle,
    borderRadius: radii.full,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  highlighted: { backgroundColor: colors.gold },
}));
