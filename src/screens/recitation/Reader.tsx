import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmSheet } from '../../components/molecules/ConfirmSheet';
import type { ContentItem } from '../../data/types';
import type { Recitation } from '../../features/recitation/recitation';
import { CompletionSheet } from './CompletionSheet';
import { CountBar } from './CountBar';
import { ItemActionsSheet } from './ItemActionsSheet';
import { ItemList } from './ItemList';
import { useCountAnnouncements } from './useCountAnnouncements';

export const Reader = memo(function Reader({
  recitation,
}: {
  recitation: Recitation;
}): ReactElement {
  const { t } = useTranslation();
  const isCompletionVisible = useStore(recitation.readerStore, state => state.isCompletionVisible);
  const [actionsItem, setActionsItem] = useState<ContentItem | null>(null);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  useCountAnnouncements(recitation);

  return (
    <>
      <ItemList onOpenActions={setActionsItem} recitation={recitation} />
      <CountBar recitation={recitation} />
      {actionsItem && (
        <ItemActionsSheet
          item={actionsItem}
          onClose={() => setActionsItem(null)}
          onResetSession={() => setIsConfirmingReset(true)}
          recitation={recitation}
        />
      )}
      {isConfirmingReset && (
        <ConfirmSheet
          confirmLabel={t('recitation.resetSession')}
          description={t('recitation.resetSessionDescription')}
          onClose={() => setIsConfirmingReset(false)}
          onConfirm={recitation.readerStore.getState().resetSession}
          title={t('recitation.resetSessionTitle')}
        />
      )}
      {isCompletionVisible && !actionsItem && <CompletionSheet recitation={recitation} />}
    </>
  );
});
