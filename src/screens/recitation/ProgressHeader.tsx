import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ProgressBar } from '../../components/atoms/ProgressBar';
import { ReaderHeader } from '../../components/molecules/ReaderHeader';
import { countDoneItems } from '../../features/recitation/progress';
import type { Recitation } from '../../features/recitation/recitation';

interface Props {
  recitation: Recitation;
  title: string;
  onOpenTextSheet(): void;
}

export function ProgressHeader({ recitation, ...headerProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { countStore, items } = recitation;
  const doneCount = useStore(countStore, state => countDoneItems(items, state.counts));
  const subtitle = t('common.doneOfTotal', { doneCount, itemCount: items.length });
  return (
    <ReaderHeader {...headerProps} subtitle={subtitle}>
      <ProgressBar progress={doneCount / items.length} />
    </ReaderHeader>
  );
}
