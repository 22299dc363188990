import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import { LocateFixedIcon } from '../../components/atoms/icons';
import { Note } from '../../components/molecules/Note';
import type { Coordinates, LocationFailure } from '../../services/location';
import { useServices } from '../../services/servicesContext';

interface Props {
  onLocate(coordinates: Coordinates): void;
}

export function DeviceLocationButton({ onLocate }: Props): ReactElement {
  const { t } = useTranslation();
  const { location } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocationFailure | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function requestLocation(): Promise<void> {
    setFailure(null);
    setIsLocating(true);
    const result = await location.requestCoordinates();
    setIsLocating(false);
    if (result.status !== 'success') {
      setFailure(result.status);
    } else if (isMounted.current) {
      // A slow result must not replace a town that the user has chosen in the meantime.
      onLocate(result.coordinates);
    }
  }

  return (
    <>
      <Button
        disabled={isLocating}
        label={t(isLocating ? 'location.locating' : 'location.useDevice')}
        leadingGlyph={LocateFixedIcon}
        onPress={requestLocation}
        testID="location-use-device"
      />
      {failure && (
        <Note isError testID="location-failure" text={t(`location.failure.${failure}`)} />
      )}
      {(failure === 'blocked' || failure === 'disabled') && (
        <Button
          variant="tonal"
          label={t('location.openSettings')}
          onPress={location.openSystemSettings}
          testID="location-open-settings"
        />
      )}
    </>
  );
}
