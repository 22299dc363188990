import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/atoms/IconButton';
import { Settings2Icon } from '../../components/atoms/icons';
import { PageTitle } from '../../components/molecules/PageTitle';
import { Screen } from '../../components/molecules/Screen';
import { ScrollColumn } from '../../components/molecules/ScrollColumn';
import { SESSIONS } from '../../data/types';
import { useToday } from '../../features/storesContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/spacing';
import { LocationSheet } from '../location/LocationSheet';
import { PrayerCard } from './PrayerCard';
import { SessionHero } from './SessionHero';
import { SessionTile } from './SessionTile';
import { Shortcuts } from './Shortcuts';
import { StreakCard } from './StreakCard';

export function HomeScreen({ navigation, route }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const date = useToday(today => today.date);
  const refreshSummary = useToday(today => today.refreshSummary);

  // Home reads progress when it is shown again, so that a tap in the reader does not render it.
  useEffect(() => navigation.addListener('focus', refreshSummary), [navigation, refreshSummary]);

  return (
    <Screen>
      <ScrollColumn contentContainerStyle={styles.content}>
        <PageTitle
          actions={
            <IconButton
              glyph={Settings2Icon}
              label={t('settings.title')}
              onPress={() => navigation.navigate('Settings')}
              testID="home-open-settings"
            />
          }
          eyebrow={formatDate(date, 'weekdayAndDate')}
          eyebrowTestID="home-date"
          title={t('home.greeting')}
        />
        <SessionHero />
        <View aria-label={t('home.sessionLabel')} role="radiogroup" style={styles.sessions}>
          {SESSIONS.map(session => (
            <SessionTile key={session} session={session} />
          ))}
        </View>
        <StreakCard />
        <Shortcuts />
        <PrayerCard onOpenLocation={() => navigation.setParams({ sheet: 'location' })} />
      </ScrollColumn>
      {route.params?.sheet === 'location' && (
        <LocationSheet onClose={() => navigation.setParams({ sheet: undefined })} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  sessions: { flexDirection: 'row', gap: spacing.sm },
});
