import type { LocationFailure, LocationResult, LocationService } from '../src/services/location';

function readPosition(): Promise<LocationResult> {
  return new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude } }) =>
        resolve({ status: 'success', coordinates: { latitude, longitude } }),
      error => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'timeout' }),
      { timeout: 10_000 },
    );
  });
}

/** A non-null `forcedFailure` replaces the browser's result. */
export function createBrowserLocation(forcedFailure: LocationFailure | null): LocationService {
  return {
    hasPermission: async () =>
      (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted',
    requestCoordinates: async () => (forcedFailure ? { status: forcedFailure } : readPosition()),
    // eslint-disable-next-line no-alert
    openSystemSettings: () => window.alert('On a phone, this opens the system settings.'),
  };
}
