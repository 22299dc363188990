import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionList } from '../../components/molecules/OptionList';
import { Sheet, type Dismiss } from '../../components/molecules/Sheet';
import type { PrayerLocation } from '../../features/prayerTimes/prayerSetup';
import type { LocationSuggestion } from '../../features/prayerTimes/suggestLocation';
import { ConfirmStep } from './ConfirmStep';
import { CoordinatesStep, EMPTY_COORDINATE_TEXTS } from './CoordinatesStep';
import { getMethodOptions, type MethodField } from './methodOptions';
import { SearchStep } from './SearchStep';

type Step =
  | { name: 'search' }
  | { name: 'coordinates' }
  | { name: 'confirm' | MethodField; draft: PrayerLocation };

export function LocationSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>({ name: 'search' });
  // Held here, so that typed text survives a visit to another step.
  const [query, setQuery] = useState('');
  const [coordinateTexts, setCoordinateTexts] = useState(EMPTY_COORDINATE_TEXTS);
  const showSearch = (): void => setStep({ name: 'search' });

  function showSuggestion(suggestion: LocationSuggestion, source: PrayerLocation['source']): void {
    const { name, coordinates, method, zone } = suggestion;
    setStep({ name: 'confirm', draft: { name, coordinates, method, zone, source } });
  }

  function getHeader(): { title: string; description?: string } {
    switch (step.name) {
      case 'search':
        return { title: t('location.title'), description: t('location.description') };
      case 'coordinates':
        return {
          title: t('location.enterCoordinates'),
          description: t('location.coordinatesDescription'),
        };
      case 'confirm':
        return {
          title: step.draft.name,
          description: t(
            `location.${step.draft.method === 'jakim' ? 'confirmZone' : 'confirmMethod'}`,
          ),
        };
      default:
        return { title: t(`prayer.${step.name}`) };
    }
  }

  function renderStep(dismiss: Dismiss): ReactElement {
    switch (step.name) {
      case 'search':
        return (
          <SearchStep
            onChangeQuery={setQuery}
            onEnterCoordinates={() => setStep({ name: 'coordinates' })}
            onRemoved={dismiss}
            onSuggest={showSuggestion}
            query={query}
          />
        );
      case 'coordinates':
        return (
          <CoordinatesStep
            onBack={showSearch}
            onChangeTexts={setCoordinateTexts}
            onSuggest={suggestion => showSuggestion(suggestion, 'manual')}
            texts={coordinateTexts}
          />
        );
      case 'confirm':
        return (
          <ConfirmStep
            draft={step.draft}
            onBack={showSearch}
            onEdit={field => setStep({ name: field, draft: step.draft })}
            onSaved={dismiss}
          />
        );
      default:
        return (
          <OptionList
            {...getMethodOptions(t, step.name, step.draft, draft =>
              setStep({ name: 'confirm', draft }),
            )}
          />
        );
    }
  }

  return (
    <Sheet isTall onClose={onClose} testID="location-sheet" {...getHeader()}>
      {renderStep}
    </Sheet>
  );
}
