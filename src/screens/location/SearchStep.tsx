import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/atoms/Button';
import { MapPinIcon, SearchIcon } from '../../components/atoms/icons';
import { ActionRow } from '../../components/molecules/ActionRow';
import { Note } from '../../components/molecules/Note';
import { TextField } from '../../components/molecules/TextField';
import type { PrayerLocation } from '../../features/prayerTimes/prayerSetup';
import { searchCities } from '../../features/prayerTimes/searchCities';
import {
  suggestLocationForCity,
  suggestLocationForCoordinates,
  type LocationSuggestion,
} from '../../features/prayerTimes/suggestLocation';
import { usePrayer, useSettings } from '../../features/storesContext';
import { spacing } from '../../theme/spacing';
import { DeviceLocationButton } from './DeviceLocationButton';

const RESULT_LIMIT = 8;

// Listed before anything is typed.
const STARTER_CITY_NAMES = ['Kuala Lumpur', 'Johor Bahru', 'Kota Kinabalu', 'Kuching'];

interface Props {
  query: string;
  onChangeQuery(query: string): void;
  onSuggest(suggestion: LocationSuggestion, source: PrayerLocation['source']): void;
  onEnterCoordinates(): void;
  onRemoved(): void;
}

export function SearchStep(props: Props): ReactElement {
  const { query, onChangeQuery, onSuggest, onEnterCoordinates, onRemoved } = props;
  const { t } = useTranslation();
  const lang = useSettings(settings => settings.lang);
  const hasLocation = usePrayer(prayer => prayer.location !== null);
  const setLocation = usePrayer(prayer => prayer.setLocation);
  const cities = useMemo(
    () =>
      query.trim()
        ? searchCities(query, RESULT_LIMIT)
        : STARTER_CITY_NAMES.flatMap(name => searchCities(name, 1)),
    [query],
  );

  async function removeLocation(): Promise<void> {
    if (await setLocation(null)) {
      onRemoved();
    }
  }

  return (
    <>
      <DeviceLocationButton
        onLocate={coordinates => onSuggest(suggestLocationForCoordinates(coordinates), 'device')}
      />
      <TextField
        glyph={SearchIcon}
        label={t('location.search')}
        onChangeText={onChangeQuery}
        placeholder={t('location.search')}
        returnKeyType="search"
        testID="location-search"
        value={query}
      />
      {cities.length > 0 && (
        <View style={styles.results}>
          {cities.map((city, index) => (
            <ActionRow
              // Keyed by index, so that a keystroke updates the rows instead of mounting new ones.
              key={index}
              description={[city.regionName[lang], city.zone].filter(Boolean).join(' · ')}
              glyph={MapPinIcon}
              hasChevron={false}
              label={city.name}
              onPress={() => onSuggest(suggestLocationForCity(city), 'manual')}
              testID={`location-result-${index}`}
            />
          ))}
        </View>
      )}
      {cities.length === 0 && <Note text={t('location.noResults')} />}
      <Button
        variant="text"
        label={t('location.enterCoordinates')}
        onPress={onEnterCoordinates}
        testID="location-enter-coordinates"
      />
      {hasLocation && (
        <Button
          variant="destructiveText"
          label={t('location.remove')}
          onPress={removeLocation}
          testID="location-remove"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  results: { paddingHorizontal: spacing.md },
});
