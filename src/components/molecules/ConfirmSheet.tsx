import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../atoms/Button';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  description: string;
  confirmLabel: string;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({ confirmLabel, onConfirm, ...sheetProps }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet testID="confirm-sheet" {...sheetProps}>
      {dismiss => (
        <>
          <Button
            variant="destructive"
            label={confirmLabel}
            onPress={() => {
              onConfirm();
              dismiss();
            }}
            testID="confirm-accept"
          />
          <Button
            variant="tonal"
            label={t('common.cancel')}
            onPress={dismiss}
            testID="confirm-cancel"
          />
        </>
      )}
    </Sheet>
  );
}
