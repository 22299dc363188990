import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/themeContext';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { CircleAlertIcon, InfoIcon } from '../atoms/icons';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  text: string;
  isError?: boolean;
  testID?: string;
}

export function Note({ text, isError, testID }: Props): ReactElement {
  const styles = useStyles();
  const color = isError ? 'error' : 'textSecondary';
  useAnnouncement(isError ? text : null);
  return (
    <View role={isError ? 'alert' : undefined} style={styles.note} testID={testID}>
      <View style={styles.icon}>
        <Icon glyph={isError ? CircleAlertIcon : InfoIcon} color={color} size={20} />
      </View>
      <AppText color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  note: {
    backgroundColor: colors.surfaceMiddle,
    borderRadius: radii.tile,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
}));
