import { TrueSheet, type TrueSheetProps } from '@lodev09/react-native-true-sheet';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { useColors } from '../../theme/themeContext';
import { AppText } from '../atoms/AppText';

/** Slides the sheet out, which then calls `onClose`. */
export type Dismiss = () => Promise<void>;

interface Props extends Pick<TrueSheetProps, 'dismissible' | 'onDidPresent'> {
  title: string;
  description?: string;
  /** For a sheet that lays out its own title. */
  isTitleHidden?: boolean;
  /** A fixed height, for content that changes while the user types. */
  isTall?: boolean;
  /** Called once the sheet has left the screen. The parent must then unmount it. */
  onClose(): void;
  children(dismiss: Dismiss): ReactNode;
  testID: string;
}

/** A bottom sheet that presents itself when it mounts. */
export function Sheet({
  title,
  description,
  isTitleHidden,
  isTall,
  onClose,
  children,
  testID,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  // Leaves a strip of the page that dismisses the sheet when tapped.
  const maximumHeight = useWindowDimensions().height - top - bottom - spacing.lg;
  const sheetRef = useRef<TrueSheet>(null);
  const scrollRef = useRef<ScrollView>(null);
  const dismiss: Dismiss = async () => sheetRef.current?.dismiss();

  return (
    <TrueSheet
      ref={sheetRef}
      accessibilityOptions={{
        paneTitle: title,
        grabberLabel: t('sheet.grabber'),
        grabberHint: t('sheet.grabberHint'),
        expandedValue: t('sheet.expanded'),
        collapsedValue: t('sheet.expanded'),
        expandActionLabel: t('sheet.expand'),
        collapseActionLabel: t('common.close'),
      }}
      backgroundColor={colors.sheet}
      backgroundStyle={{ backgroundColor: colors.sheet }}
      cornerRadius={radii.sheet}
      detents={[isTall ? 1 : 'auto']}
      dimColor={colors.scrim}
      dimOpacity={0.6}
      grabberOptions={{ adaptive: false, color: colors.surfaceHigh, topMargin: 12, width: 40 }}
      initialDetentIndex={0}
      maxContentHeight={maximumHeight}
      onDidDismiss={onClose}
      onDismissAttempt={dismiss}
      scrollableRef={scrollRef}
      {...sheetProps}
    >
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View style={styles.content} testID={testID}>
          {!isTitleHidden && (
            <View style={styles.header}>
              <AppText variant="sheetTitle" color="heading" role="heading">
                {title}
              </AppText>
              {description !== undefined && <AppText color="textSecondary">{description}</AppText>}
            </View>
          )}
          {children(dismiss)}
        </View>
      </ScrollView>
    </TrueSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.page, paddingTop: spacing.xl + spacing.xxs },
  header: { gap: spacing.xxs, paddingBottom: spacing.xxs, paddingHorizontal: spacing.xxs },
});
