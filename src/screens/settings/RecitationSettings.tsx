import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookOpenIcon, VibrateIcon } from '../../components/atoms/icons';
import { RowGroup } from '../../components/molecules/RowGroup';
import { SegmentedRow } from '../../components/molecules/SegmentedRow';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { VERSIONS } from '../../data/types';
import { useSettings } from '../../features/storesContext';
import { useServices } from '../../services/servicesContext';
import { BoundaryRows } from './BoundaryRows';

export function RecitationSettings(): ReactElement {
  const { t } = useTranslation();
  const { vibration } = useServices();
  const selectedVersion = useSettings(settings => settings.defaultVersion);
  const isVibrationOn = useSettings(settings => settings.vibrate);
  const updateSettings = useSettings(settings => settings.updateSettings);

  return (
    <RowGroup title={t('settings.dailyRecitation')}>
      <SegmentedRow
        glyph={BookOpenIcon}
        label={t('settings.defaultVersion')}
        onSelect={defaultVersion => updateSettings({ defaultVersion })}
        options={VERSIONS.map(value => ({ value, label: t(`version.${value}`) }))}
        selectedValue={selectedVersion}
        testID="settings-version"
      />
      <BoundaryRows />
      {vibration.isSupported() && (
        <SwitchRow
          description={t('settings.vibrationHint')}
          glyph={VibrateIcon}
          isOn={isVibrationOn}
          label={t('settings.vibration')}
          onChange={vibrate => updateSettings({ vibrate })}
          testID="settings-vibration"
        />
      )}
    </RowGroup>
  );
}
