import type { TFunction } from 'i18next';

import type { OptionListProps } from '../../components/molecules/OptionList';
import { changeMethod, type PrayerLocation } from '../../features/prayerTimes/prayerSetup';
import { METHOD_IDS, type MethodId } from '../../features/prayerTimes/types';
import { findZone, listZones } from '../../features/prayerTimes/zones';

export type MethodField = 'method' | 'zone';

export function getMethodNote(t: TFunction, method: MethodId): string | undefined {
  return method === 'jakim' || method === 'ummAlQura'
    ? t(`prayer.methodNote.${method}`)
    : undefined;
}

/** Returns the option list that edits `field` of `location`. */
export function getMethodOptions(
  t: TFunction,
  field: MethodField,
  location: PrayerLocation,
  onChange: (location: PrayerLocation) => void,
): OptionListProps<string> {
  if (field === 'method') {
    return {
      title: t('prayer.method'),
      options: METHOD_IDS.map(method => ({
        value: method,
        label: t(`prayer.methodName.${method}`),
        description: getMethodNote(t, method),
      })),
      selectedValue: location.method,
      onSelect: method => onChange(changeMethod(location, method as MethodId)),
    };
  }
  // A wrongly suggested zone is usually in the right state, so that state comes first.
  const currentState = findZone(location.zone)?.state;
  const zones = [
    ...listZones().filter(zone => zone.state === currentState),
    ...listZones().filter(zone => zone.state !== currentState),
  ];
  return {
    title: t('prayer.zone'),
    options: zones.map(({ code, state, districts }) => ({
      value: code,
      label: `${code} · ${state}`,
      description: districts.join(', '),
    })),
    selectedValue: location.zone,
    onSelect: zone => onChange({ ...location, zone }),
  };
}
