import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import { TextField } from '../../components/molecules/TextField';
import {
  MAX_DEGREES,
  parseCoordinates,
  type CoordinateErrors,
  type CoordinateField,
} from '../../features/prayerTimes/parseCoordinates';
import {
  suggestLocationForCoordinates,
  type LocationSuggestion,
} from '../../features/prayerTimes/suggestLocation';

type CoordinateTexts = Record<CoordinateField, string>;

export const EMPTY_COORDINATE_TEXTS: CoordinateTexts = { latitude: '', longitude: '' };

const FIELDS: CoordinateField[] = ['latitude', 'longitude'];

interface Props {
  texts: CoordinateTexts;
  onChangeTexts(texts: CoordinateTexts): void;
  onSuggest(suggestion: LocationSuggestion): void;
  onBack(): void;
}

export function CoordinatesStep({ texts, onChangeTexts, onSuggest, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const [errors, setErrors] = useState<CoordinateErrors>({});

  function submitCoordinates(): void {
    const result = parseCoordinates(texts.latitude, texts.longitude);
    if (result.status === 'valid') {
      onSuggest(suggestLocationForCoordinates(result.coordinates));
    } else {
      setErrors(result.errors);
    }
  }

  return (
    <>
      {FIELDS.map(field => {
        const label = t(`location.field.${field}`);
        const example = t(`location.example.${field}`);
        const errorCode = errors[field];
        const values = { field: label, example, limit: MAX_DEGREES[field] };
        return (
          <TextField
            key={field}
            error={errorCode && t(`location.fieldError.${errorCode}`, values)}
            // The numeric keypads have no minus sign on iOS, and no hemisphere letters.
            keyboardType="numbers-and-punctuation"
            label={label}
            onChangeText={text => onChangeTexts({ ...texts, [field]: text })}
            onSubmitEditing={submitCoordinates}
            placeholder={t('location.placeholder', { example })}
            testID={`location-${field}`}
            value={texts[field]}
          />
        );
      })}
      <Button
        label={t('location.continue')}
        onPress={submitCoordinates}
        testID="location-coordinates-submit"
      />
      <Button variant="text" label={t('common.back')} onPress={onBack} testID="location-back" />
    </>
  );
}
