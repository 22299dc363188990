import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../atoms/Button';

interface Props {
  label: string;
  /** Resolves to whether the change was saved. */
  onSave(): Promise<boolean>;
  onSaved(): void;
  testID: string;
}

/** For a save that takes a noticeable time. After a failure it can be pressed again. */
export function SaveButton({ label, onSave, onSaved, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSaving, setIsSaving] = useState(false);

  async function saveChange(): Promise<void> {
    setIsSaving(true);
    if (await onSave()) {
      onSaved();
    } else {
      setIsSaving(false);
    }
  }

  return (
    <Button
      disabled={isSaving}
      label={isSaving ? t('common.saving') : label}
      onPress={saveChange}
      testID={testID}
    />
  );
}
