import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import { RowGroup } from '../../components/molecules/RowGroup';
import { SaveButton } from '../../components/molecules/SaveButton';
import type { PrayerLocation } from '../../features/prayerTimes/prayerSetup';
import { usePrayer } from '../../features/storesContext';
import type { MethodField } from './methodOptions';
import { MethodRows } from './MethodRows';

interface Props {
  draft: PrayerLocation;
  onEdit(field: MethodField): void;
  onSaved(): void;
  onBack(): void;
}

export function ConfirmStep({ draft, onEdit, onSaved, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const setLocation = usePrayer(prayer => prayer.setLocation);
  return (
    <>
      <RowGroup>
        <MethodRows choice={draft} onEdit={onEdit} testID="location" />
      </RowGroup>
      <SaveButton
        label={t('location.save')}
        onSave={() => setLocation(draft)}
        onSaved={onSaved}
        testID="location-save"
      />
      <Button variant="text" label={t('common.back')} onPress={onBack} testID="location-back" />
    </>
  );
}
