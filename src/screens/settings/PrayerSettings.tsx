import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MapPinIcon,
  ShieldCheckIcon,
  SlidersHorizontalIcon,
  SunIcon,
} from '../../components/atoms/icons';
import { ActionRow } from '../../components/molecules/ActionRow';
import { OptionSheet } from '../../components/molecules/OptionSheet';
import { RowGroup } from '../../components/molecules/RowGroup';
import { SegmentedRow } from '../../components/molecules/SegmentedRow';
import { ASR_RULES, PRAYERS } from '../../features/prayerTimes/types';
import { usePrayer } from '../../features/storesContext';
import { useServices } from '../../services/servicesContext';
import { LocationSheet } from '../location/LocationSheet';
import { getMethodOptions, type MethodField } from '../location/methodOptions';
import { MethodRows } from '../location/MethodRows';
import { AdjustmentsSheet } from './AdjustmentsSheet';

export function PrayerSettings(): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices().location;
  const { location, preferences, hasPermission, checkPermission, setLocation, setPreferences } =
    usePrayer(prayer => prayer);
  const [openSheet, setOpenSheet] = useState<'location' | 'adjustments' | MethodField | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const prayerCount = PRAYERS.filter(prayer => preferences.adjustments[prayer] !== 0).length;

  // Choosing the device's location can grant the permission.
  useEffect(() => {
    checkPermission();
  }, [checkPermission, location?.source]);

  return (
    <RowGroup title={t('prayer.title')}>
      <ActionRow
        glyph={MapPinIcon}
        label={t('location.label')}
        onPress={() => setOpenSheet('location')}
        testID="settings-location"
        value={location?.name ?? t('location.notSet')}
      />
      <ActionRow
        glyph={ShieldCheckIcon}
        label={t('location.permission')}
        onPress={openSystemSettings}
        testID="settings-permission"
        value={
          hasPermission === null
            ? undefined
            : t(hasPermission ? 'location.permissionAllowed' : 'location.permissionNotAllowed')
        }
      />
      {location && (
        <>
          <MethodRows choice={location} onEdit={setOpenSheet} testID="settings" />
          <ActionRow
            glyph={SlidersHorizontalIcon}
            label={t('prayer.adjustments')}
            onPress={() => setOpenSheet('adjustments')}
            testID="settings-adjustments"
            value={t(prayerCount > 0 ? 'prayer.adjustedCount' : 'prayer.noAdjustments', {
              prayerCount,
            })}
          />
          <SegmentedRow
            glyph={SunIcon}
            label={t('prayer.asrRule')}
            onSelect={asrRule => setPreferences({ asrRule })}
            options={ASR_RULES.map(value => ({ value, label: t(`prayer.asrRuleName.${value}`) }))}
            selectedValue={preferences.asrRule}
            testID="settings-asr"
          />
        </>
      )}
      {openSheet === 'location' && <LocationSheet onClose={closeSheet} />}
      {openSheet === 'adjustments' && <AdjustmentsSheet onClose={closeSheet} />}
      {location && (openSheet === 'method' || openSheet === 'zone') && (
        <OptionSheet
          {...getMethodOptions(t, openSheet, location, setLocation)}
          onClose={closeSheet}
        />
      )}
    </RowGroup>
  );
}
