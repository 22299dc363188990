import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import { useIsNarrowWindow } from '../../theme/useIsNarrowWindow';
import { AppText } from '../atoms/AppText';

export interface PageTitleProps {
  eyebrow: string;
  title: string;
  actions?: ReactNode;
  eyebrowTestID?: string;
}

export function PageTitle({
  eyebrow,
  title,
  actions,
  eyebrowTestID,
}: PageTitleProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="eyebrow" color="goldText" testID={eyebrowTestID}>
          {eyebrow}
        </AppText>
        <AppText
          variant={isNarrow ? 'sheetTitle' : 'pageTitle'}
          color="heading"
          adjustsFontSizeToFit
          numberOfLines={1}
          role="heading"
        >
          {title}
        </AppText>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    paddingVertical: spacing.xxs,
  },
  text: { flex: 1, paddingLeft: spacing.xxs },
});
