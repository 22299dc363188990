import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';

import type { LocationFailure, LocationResult, LocationService } from '../location';

type PositionOptions = Parameters<typeof Geolocation.getCurrentPosition>[2];

const COARSE_PERMISSION = 'android.permission.ACCESS_COARSE_LOCATION';
const LOCATION_SETTINGS_INTENT = 'android.settings.LOCATION_SOURCE_SETTINGS';

const POSITION_OPTIONS: PositionOptions = {
  accuracy: { android: 'balanced', ios: 'kilometer' },
  // Uses the framework's LocationManager instead of Google Play services.
  forceLocationManager: true,
  maximumAge: 10 * 60_000,
  timeout: 20_000,
};

// Without `maximumAge`, a cached position of any age satisfies the request.
const PERMISSION_PROBE_OPTIONS: PositionOptions = { accuracy: { ios: 'reduced' }, timeout: 2_000 };

let wasLocationDisabled = false;

function toFailure(code: PositionError): LocationFailure {
  if (code === PositionError.PERMISSION_DENIED) {
    return Platform.OS === 'ios' ? 'blocked' : 'denied';
  }
  // Android reports this code when no provider is enabled. iOS reports it when it has no fix.
  if (code === PositionError.POSITION_UNAVAILABLE && Platform.OS === 'android') {
    return 'disabled';
  }
  return 'timeout';
}

/** Does not request permission on either platform. */
function readPosition(options: PositionOptions): Promise<LocationResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude } }) =>
        resolve({ status: 'success', coordinates: { latitude, longitude } }),
      error => resolve({ status: toFailure(error.code) }),
      options,
    );
  });
}

async function requestAndroidPermission(): Promise<'granted' | LocationFailure> {
  const result = await PermissionsAndroid.request(COARSE_PERMISSION);
  return result === 'never_ask_again' ? 'blocked' : result;
}

async function requestIosPermission(): Promise<'granted' | LocationFailure> {
  const result = await Geolocation.requestAuthorization('whenInUse');
  // iOS shows its dialog only once, so only the system settings can reverse a denial.
  return result === 'denied' || result === 'restricted' ? 'blocked' : result;
}

async function hasPermission(): Promise<boolean> {
  if (Platform.OS === 'android') {
    return PermissionsAndroid.check(COARSE_PERMISSION);
  }
  // The library cannot query the iOS status: `requestAuthorization` prompts if it is undetermined,
  // as it is after "Allow Once" expires. A position request fails without a prompt instead.
  // A timeout does not count as a denial, because the caller then clears the stored location.
  const { status } = await readPosition(PERMISSION_PROBE_OPTIONS);
  return status !== 'blocked';
}

async function requestCoordinates(): Promise<LocationResult> {
  const permission =
    Platform.OS === 'android' ? await requestAndroidPermission() : await requestIosPermission();
  const result: LocationResult =
    permission === 'granted' ? await readPosition(POSITION_OPTIONS) : { status: permission };
  wasLocationDisabled = result.status === 'disabled';
  return result;
}

function openSystemSettings(): void {
  // Android's location switch is not on the app's own settings page.
  const request =
    Platform.OS === 'android' && wasLocationDisabled
      ? Linking.sendIntent(LOCATION_SETTINGS_INTENT)
      : Linking.openSettings();
  request.catch((error: unknown) => console.warn('Failed to open the system settings', error));
}

export const nativeLocation: LocationService = {
  hasPermission,
  requestCoordinates,
  openSystemSettings,
};
