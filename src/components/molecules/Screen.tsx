import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/themeContext';

/** Keeps content clear of the top and side insets. Content scrolls under the bottom inset. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const padding = {
    paddingTop: Math.max(top, spacing.xs) + spacing.xs,
    paddingLeft: left,
    paddingRight: right,
  };
  return <View style={[useStyles().screen, padding]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  screen: { backgroundColor: colors.page, flex: 1 },
}));
