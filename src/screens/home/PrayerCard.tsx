import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/atoms/Button';
import { MapPinIcon } from '../../components/atoms/icons';
import { ActionRow } from '../../components/molecules/ActionRow';
import { RowGroup } from '../../components/molecules/RowGroup';
import { usePrayer } from '../../features/storesContext';
import { spacing } from '../../theme/spacing';
import { PrayerStrip } from './PrayerStrip';

export function PrayerCard({ onOpenLocation }: { onOpenLocation(): void }): ReactElement {
  const { t } = useTranslation();
  const location = usePrayer(prayer => prayer.location);
  const suggestedLocation = usePrayer(prayer => prayer.suggestedLocation);
  const setLocation = usePrayer(prayer => prayer.setLocation);

  if (location) {
    return <PrayerStrip location={location} onOpenLocation={onOpenLocation} />;
  }
  return (
    <RowGroup>
      <ActionRow
        description={t(suggestedLocation ? 'prayer.permissionWithdrawn' : 'prayer.prompt')}
        glyph={MapPinIcon}
        label={t('prayer.title')}
        onPress={onOpenLocation}
        testID="home-set-location"
      />
      {suggestedLocation && (
        <View style={styles.suggestion}>
          <Button
            variant="tonal"
            label={t('prayer.useTown', { name: suggestedLocation.name })}
            onPress={() => setLocation(suggestedLocation)}
            testID="home-use-town"
          />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  suggestion: { paddingBottom: spacing.sm },
});
