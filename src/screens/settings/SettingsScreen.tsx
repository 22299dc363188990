import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { InfoIcon, Trash2Icon } from '../../components/atoms/icons';
import { ActionRow } from '../../components/molecules/ActionRow';
import { ConfirmSheet } from '../../components/molecules/ConfirmSheet';
import { Page } from '../../components/molecules/Page';
import { RowGroup } from '../../components/molecules/RowGroup';
import { resetAllProgress } from '../../features/settings/resetAllProgress';
import { useStores } from '../../features/storesContext';
import type { ScreenProps } from '../../navigation/routes';
import { DisplaySettings } from './DisplaySettings';
import { PrayerSettings } from './PrayerSettings';
import { RecitationSettings } from './RecitationSettings';
import { WidgetSettings } from './WidgetSettings';

export function SettingsScreen({ navigation, route }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const scrollRef = useRef<ScrollView>(null);
  const [widgetSectionTop, setWidgetSectionTop] = useState<number | null>(null);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  useEffect(() => {
    if (route.params?.section === 'widget' && widgetSectionTop !== null) {
      scrollRef.current?.scrollTo({ y: widgetSectionTop });
      navigation.setParams({ section: undefined });
    }
  }, [navigation, route.params, widgetSectionTop]);

  return (
    <>
      <Page eyebrow={t('settings.eyebrow')} scrollRef={scrollRef} title={t('settings.title')}>
        <DisplaySettings />
        <RecitationSettings />
        <PrayerSettings />
        {stores.services.widgets.isSupported && (
          <WidgetSettings onLayout={event => setWidgetSectionTop(event.nativeEvent.layout.y)} />
        )}
        <RowGroup title={t('settings.general')}>
          <ActionRow
            glyph={InfoIcon}
            label={t('about.title')}
            onPress={() => navigation.navigate('About')}
            testID="settings-open-about"
          />
          <ActionRow
            color="error"
            glyph={Trash2Icon}
            hasChevron={false}
            label={t('settings.resetAll')}
            onPress={() => setIsConfirmingReset(true)}
            testID="settings-reset-all"
          />
        </RowGroup>
      </Page>
      {isConfirmingReset && (
        <ConfirmSheet
          confirmLabel={t('settings.resetAll')}
          description={t('settings.resetAllDescription')}
          onClose={() => setIsConfirmingReset(false)}
          onConfirm={() => resetAllProgress(stores)}
          title={t('settings.resetAllTitle')}
        />
      )}
    </>
  );
}
