import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Session } from '../../data/types';
import { radii } from '../../theme/radii';
import { createThemedStyles } from '../../theme/themeContext';

interface Props {
  session: Session;
  isFilled: boolean;
  testID?: string;
}

export function SessionDot({ session, isFilled, testID }: Props): ReactElement {
  const styles = useStyles();
  return <View style={[styles.dot, isFilled ? styles[session] : styles.empty]} testID={testID} />;
}

const useStyles = createThemedStyles(colors => ({
  dot: { borderRadius: radii.full, height: 8, width: 8 },
  morning: { backgroundColor: colors.morningDot },
  evening: { backgroundColor: colors.heading },
  empty: { borderColor: colors.outline, borderWidth: 1 },
}));
