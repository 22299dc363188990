import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../atoms/Button';
import { CircleAlertIcon } from '../atoms/icons';
import { MessageState } from './MessageState';

export function LoadFailure({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageState
      description={t('errors.loadFailed.description')}
      glyph={CircleAlertIcon}
      testID="load-failure"
      title={t('errors.loadFailed.title')}
    >
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </MessageState>
  );
}
