import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompassIcon, MapIcon } from '../../components/atoms/icons';
import { ActionRow } from '../../components/molecules/ActionRow';
import type { MethodChoice } from '../../features/prayerTimes/types';
import { findZone } from '../../features/prayerTimes/zones';
import { getMethodNote, type MethodField } from './methodOptions';

interface Props {
  choice: MethodChoice;
  onEdit(field: MethodField): void;
  /** The rows have the test IDs `<testID>-method` and `<testID>-zone`. */
  testID: string;
}

export function MethodRows({ choice, onEdit, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const zone = choice.method === 'jakim' ? findZone(choice.zone) : null;
  return (
    <>
      <ActionRow
        description={getMethodNote(t, choice.method)}
        glyph={CompassIcon}
        label={t('prayer.method')}
        onPress={() => onEdit('method')}
        testID={`${testID}-method`}
        value={t(`prayer.methodName.${choice.method}`)}
      />
      {zone && (
        <ActionRow
          description={zone.districts.join(', ')}
          glyph={MapIcon}
          label={t('prayer.zone')}
          onPress={() => onEdit('zone')}
          testID={`${testID}-zone`}
          value={zone.code}
        />
      )}
    </>
  );
}
