import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Glyph } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';
import { ArrowLeftIcon } from '../atoms/icons';

export function BackButton({ glyph = ArrowLeftIcon }: { glyph?: Glyph }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      glyph={glyph}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
      testID="navigate-back"
    />
  );
}
