import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { LayoutGridIcon, VibrateIcon } from '../../components/atoms/icons';
import { Row } from '../../components/molecules/Row';
import { RowGroup } from '../../components/molecules/RowGroup';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { useCounter } from '../../features/storesContext';
import { useServices } from '../../services/servicesContext';

export function WidgetSettings({ onLayout }: Pick<ViewProps, 'onLayout'>): ReactElement {
  const { t } = useTranslation();
  const { vibration } = useServices();
  const widgetVibrate = useCounter(counter => counter.widgetVibrate);
  const setVibration = useCounter(counter => counter.setVibration);

  return (
    <RowGroup onLayout={onLayout} title={t('settings.counterWidget')}>
      {vibration.isSupported() && (
        <SwitchRow
          glyph={VibrateIcon}
          isOn={widgetVibrate}
          label={t('settings.widgetVibration')}
          onChange={isOn => setVibration('widgetVibrate', isOn)}
          testID="settings-widget-vibration"
        />
      )}
      <Row
        description={t('settings.widgetHint')}
        glyph={LayoutGridIcon}
        label={t('settings.addWidget')}
      />
    </RowGroup>
  );
}
