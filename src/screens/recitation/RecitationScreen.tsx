import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadFailure } from '../../components/molecules/LoadFailure';
import { ReaderHeader } from '../../components/molecules/ReaderHeader';
import { Screen } from '../../components/molecules/Screen';
import { ScrollColumn } from '../../components/molecules/ScrollColumn';
import { TextSheet } from '../../components/organisms/TextSheet';
import { loadRecitation } from '../../features/recitation/recitation';
import { useTextOptions } from '../../features/settings/useTextOptions';
import { useSettings, useStores } from '../../features/storesContext';
import { useLoad } from '../../hooks/useLoad';
import { useWakeLock } from '../../hooks/useWakeLock';
import type { ScreenProps } from '../../navigation/routes';
import { ProgressHeader } from './ProgressHeader';
import { Reader } from './Reader';

export function RecitationScreen({ route }: ScreenProps<'Recitation'>): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const key = route.params;
  const load = useCallback(() => loadRecitation(stores, key), [stores, key]);
  const { data: recitation, hasFailed, retry } = useLoad(load);
  const textOptions = useTextOptions();
  const updateSettings = useSettings(settings => settings.updateSettings);
  const [isTextSheetOpen, setIsTextSheetOpen] = useState(false);
  useWakeLock();

  const headerProps = {
    title: `${t(`session.${key.session}`)} · ${t(`version.${key.version}`)}`,
    onOpenTextSheet: () => setIsTextSheetOpen(true),
  };

  return (
    <Screen>
      {recitation ? (
        <>
          <ProgressHeader {...headerProps} recitation={recitation} />
          <Reader recitation={recitation} />
        </>
      ) : (
        <ReaderHeader {...headerProps} />
      )}
      {hasFailed && (
        <ScrollColumn>
          <LoadFailure onRetry={retry} />
        </ScrollColumn>
      )}
      {isTextSheetOpen && (
        <TextSheet
          onChange={updateSettings}
          onClose={() => setIsTextSheetOpen(false)}
          textOptions={textOptions}
        />
      )}
    </Screen>
  );
}
