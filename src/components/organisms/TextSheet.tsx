import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../atoms/Button';
import { RowGroup } from '../molecules/RowGroup';
import { Sheet } from '../molecules/Sheet';
import { TextControls, type TextControlsProps } from './TextControls';

interface Props extends TextControlsProps {
  onClose(): void;
}

export function TextSheet({ onClose, ...controlProps }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onClose} testID="text-sheet" title={t('text.title')}>
      {dismiss => (
        <>
          <RowGroup>
            <TextControls {...controlProps} />
          </RowGroup>
          <Button label={t('common.done')} onPress={dismiss} testID="text-sheet-close" />
        </>
      )}
    </Sheet>
  );
}
