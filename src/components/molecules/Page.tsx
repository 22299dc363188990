import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { contentColumn, spacing } from '../../theme/spacing';
import { BackButton } from './BackButton';
import { PageTitle, type PageTitleProps } from './PageTitle';
import { Screen } from './Screen';
import { ScrollColumn } from './ScrollColumn';

interface Props extends PageTitleProps {
  children: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** A fixed back button above a scrolling title and content. */
export function Page({ children, scrollRef, ...titleProps }: Props): ReactElement {
  return (
    <Screen>
      <View style={styles.bar}>
        <BackButton />
      </View>
      <ScrollColumn ref={scrollRef}>
        <PageTitle {...titleProps} />
        {children}
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...contentColumn,
    flexDirection: 'row',
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.page,
  },
});
