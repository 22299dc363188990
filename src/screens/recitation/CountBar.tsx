import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { IconButton } from '../../components/atoms/IconButton';
import { Undo2Icon } from '../../components/atoms/icons';
import type { ReaderStore } from '../../features/recitation/readerStore';
import type { Recitation } from '../../features/recitation/recitation';
import { radii } from '../../theme/radii';
import { contentColumn, spacing } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/themeContext';
import { useIsNarrowWindow } from '../../theme/useIsNarrowWindow';
import { CountButton } from './CountButton';

function UndoButton({ readerStore }: { readerStore: ReaderStore }): ReactElement {
  const { t } = useTranslation();
  const canUndo = useStore(readerStore, state => state.canUndo);
  return (
    <IconButton
      disabled={!canUndo}
      glyph={Undo2Icon}
      label={t('common.undo')}
      onPress={readerStore.getState().undoLastCount}
      size={56}
      testID="recitation-undo"
    />
  );
}

export function CountBar({ recitation }: { recitation: Recitation }): ReactElement {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={[styles.bar, isNarrow && styles.narrowBar, { paddingBottom }]}>
      <UndoButton readerStore={recitation.readerStore} />
      <CountButton recitation={recitation} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    ...contentColumn,
    alignItems: 'center',
    backgroundColor: colors.page,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    boxShadow: `0 -6px 20px ${colors.shadow}`,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
  },
  narrowBar: { gap: spacing.xs, paddingHorizontal: spacing.xs },
}));
