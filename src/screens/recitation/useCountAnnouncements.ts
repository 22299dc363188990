import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { findUnfinishedIndex, getCount, isItemDone } from '../../features/recitation/progress';
import type { Recitation } from '../../features/recitation/recitation';
import { useSettings } from '../../features/storesContext';

/** Has the screen reader speak each saved count, and the next item when one is finished. */
export function useCountAnnouncements({ countStore, items }: Recitation): void {
  const { t } = useTranslation();
  const lang = useSettings(settings => settings.lang);

  useEffect(
    () =>
      countStore.subscribe(({ counts }, previous) => {
        const item = items.find(
          other => getCount(other, counts) !== getCount(other, previous.counts),
        );
        if (!item) {
          return;
        }
        const messages = [
          t('common.countOfTarget', { current: getCount(item, counts), target: item.target }),
        ];
        const nextIndex = findUnfinishedIndex(items, counts, items.indexOf(item));
        if (isItemDone(item, counts) && nextIndex !== null) {
          messages.push(t('recitation.nextItem', { title: items[nextIndex]?.title[lang] }));
        }
        AccessibilityInfo.announceForAccessibility(messages.join('. '));
      }),
    [countStore, items, lang, t],
  );
}
