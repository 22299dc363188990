import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import { CheckIcon, RotateCcwIcon, Trash2Icon } from '../../components/atoms/icons';
import { ActionRow } from '../../components/molecules/ActionRow';
import { RowGroup } from '../../components/molecules/RowGroup';
import { Sheet } from '../../components/molecules/Sheet';
import type { ContentItem } from '../../data/types';
import { getCount } from '../../features/recitation/progress';
import type { Recitation } from '../../features/recitation/recitation';
import { useSettings } from '../../features/storesContext';

interface Props {
  recitation: Recitation;
  item: ContentItem;
  onResetSession(): void;
  onClose(): void;
}

export function ItemActionsSheet({
  recitation,
  item,
  onResetSession,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const lang = useSettings(settings => settings.lang);
  // Read once, so that the rows do not change while the sheet slides out.
  const [count] = useState(() => getCount(item, recitation.countStore.getState().counts));
  const { markItemDone, resetItem } = recitation.readerStore.getState();

  return (
    <Sheet
      description={t('common.countOfTarget', { current: count, target: item.target })}
      onClose={onClose}
      testID="item-actions-sheet"
      title={item.title[lang]}
    >
      {dismiss => (
        <>
          <RowGroup>
            {count < item.target && (
              <ActionRow
                description={t('recitation.markDoneHint')}
                glyph={CheckIcon}
                hasChevron={false}
                label={t('recitation.markDone')}
                onPress={() => Promise.all([markItemDone(item), dismiss()])}
                testID="item-mark-done"
              />
            )}
            <ActionRow
              glyph={RotateCcwIcon}
              hasChevron={false}
              label={t('recitation.resetItem')}
              onPress={() => Promise.all([resetItem(item), dismiss()])}
              testID="item-reset"
            />
            <ActionRow
              color="error"
              glyph={Trash2Icon}
              hasChevron={false}
              label={t('recitation.resetSession')}
              onPress={() => dismiss().then(onResetSession)}
              testID="session-reset"
            />
          </RowGroup>
          <Button variant="tonal" label={t('common.cancel')} onPress={dismiss} />
        </>
      )}
    </Sheet>
  );
}
