import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { contentColumn, spacing } from '../../theme/spacing';
import { fontScaleLimits } from '../../theme/typography';
import { AppText } from '../atoms/AppText';
import { IconButton } from '../atoms/IconButton';
import { ALargeSmallIcon } from '../atoms/icons';
import { BackButton } from './BackButton';

interface Props {
  title: string;
  subtitle?: string;
  onOpenTextSheet(): void;
  children?: ReactNode;
}

export function ReaderHeader({ title, subtitle, onOpenTextSheet, children }: Props): ReactElement {
  const { t } = useTranslation();
  const textProps = { align: 'center', maxFontSizeMultiplier: fontScaleLimits.title } as const;
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <BackButton />
        <View style={styles.titles}>
          <AppText variant="heading" color="heading" role="heading" {...textProps}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary" {...textProps}>
              {subtitle}
            </AppText>
          )}
        </View>
        <IconButton
          glyph={ALargeSmallIcon}
          label={t('text.title')}
          onPress={onOpenTextSheet}
          testID="open-text-sheet"
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    gap: spacing.sm,
    paddingBottom: spacing.xxs,
    paddingHorizontal: spacing.page,
  },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  titles: { flex: 1 },
});
