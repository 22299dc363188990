import { Linking, NativeModules, PermissionsAndroid, Platform } from 'react-native';

import { nativeLocation } from './nativeLocation';

// The library reads its native module at import, so the module is installed before that.
jest.mock('react-native-geolocation-service', () => {
  jest.requireActual('react-native').NativeModules.RNFusedLocation = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentPosition: jest.fn(),
    requestAuthorization: jest.fn(),
  };
  return jest.requireActual('react-native-geolocation-service');
});

const nativeModule = NativeModules.RNFusedLocation;
const COORDINATES = { latitude: 3.139, longitude: 101.687 };

function mockPositionError(code) {
  nativeModule.getCurrentPosition.mockImplementation((_options, _onSuccess, onError) =>
    onError({ code }),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.getCurrentPosition.mockImplementation((_options, onSuccess) =>
    onSuccess({ coords: { ...COORDINATES, accuracy: 2000 } }),
  );
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
});

describe('Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  });

  it('returns the coordinates', async () => {
    expect(await nativeLocation.requestCoordinates()).toEqual({
      status: 'success',
      coordinates: COORDINATES,
    });
  });

  it('requests only the coarse permission', async () => {
    await nativeLocation.requestCoordinates();

    expect(PermissionsAndroid.request.mock.calls).toEqual([
      ['android.permission.ACCESS_COARSE_LOCATION'],
    ]);
  });

  it('reads from LocationManager with a timeout', async () => {
    await nativeLocation.requestCoordinates();

    expect(nativeModule.getCurrentPosition.mock.calls[0][0]).toMatchObject({
      forceLocationManager: true,
      timeout: 20_000,
    });
  });

  it.each([
    ['denied', 'denied'],
    ['never_ask_again', 'blocked'],
  ])('maps the permission result %s to %s without reading a position', async (result, status) => {
    PermissionsAndroid.request.mockResolvedValue(result);

    expect(await nativeLocation.requestCoordinates()).toEqual({ status });
    expect(nativeModule.getCurrentPosition).not.toHaveBeenCalled();
  });

  it.each([
    [1, 'denied'],
    [2, 'disabled'],
    [3, 'timeout'],
    [-1, 'timeout'],
  ])('maps the error code %i to %s', async (code, status) => {
    mockPositionError(code);

    expect(await nativeLocation.requestCoordinates()).toEqual({ status });
  });

  it.each([true, false])('reports the permission as %s without a prompt', async isGranted => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);

    expect(await nativeLocation.hasPermission()).toBe(isGranted);
    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  });

  it("opens the app's settings after a blocked request", async () => {
    PermissionsAndroid.request.mockResolvedValue('never_ask_again');
    await nativeLocation.requestCoordinates();

    nativeLocation.openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the location settings after a request with location switched off', async () => {
    mockPositionError(2);
    await nativeLocation.requestCoordinates();

    nativeLocation.openSystemSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});

describe('iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    nativeModule.requestAuthorization.mockResolvedValue('granted');
  });

  it('returns the coordinates after a when-in-use authorization', async () => {
    expect(await nativeLocation.requestCoordinates()).toEqual({
      status: 'success',
      coordinates: COORDINATES,
    });
    expect(nativeModule.requestAuthorization).toHaveBeenCalledWith('whenInUse');
  });

  it.each([
    ['denied', 'blocked'],
    ['restricted', 'blocked'],
    ['disabled', 'disabled'],
  ])('maps the authorization result %s to %s', async (result, status) => {
    nativeModule.requestAuthorization.mockResolvedValue(result);

    expect(await nativeLocation.requestCoordinates()).toEqual({ status });
  });

  it('maps an unavailable position to timeout', async () => {
    mockPositionError(2);

    expect(await nativeLocation.requestCoordinates()).toEqual({ status: 'timeout' });
  });

  it('reports a granted permission', async () => {
    expect(await nativeLocation.hasPermission()).toBe(true);
  });

  it('reports a withdrawn permission without a prompt', async () => {
    mockPositionError(1);

    expect(await nativeLocation.hasPermission()).toBe(false);
    expect(nativeModule.requestAuthorization).not.toHaveBeenCalled();
  });

  it('does not report a timeout as a withdrawn permission', async () => {
    mockPositionError(3);

    expect(await nativeLocation.hasPermission()).toBe(true);
  });
});
