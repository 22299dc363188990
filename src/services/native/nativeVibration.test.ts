import { Platform, Vibration } from 'react-native';
import { isSupported, trigger } from 'react-native-haptic-feedback';

import { createNativeVibration } from './nativeVibration';

jest.mock('react-native-haptic-feedback', () => ({ isSupported: jest.fn(), trigger: jest.fn() }));

test.each([true, false])('reports support as %s when the device does', hasVibrator => {
  jest.mocked(isSupported).mockReturnValue(hasVibrator);

  expect(createNativeVibration().isSupported()).toBe(hasVibrator);
});

test('asks the device for support only once', () => {
  const vibration = createNativeVibration();

  vibration.isSupported();
  vibration.isSupported();

  expect(isSupported).toHaveBeenCalledTimes(1);
});

test('vibrates for 20 ms on a tap on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  createNativeVibration().vibrateShort();

  expect(Vibration.vibrate).toHaveBeenCalledWith(20);
});

test('uses a haptic impact instead of a vibration on a tap on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  createNativeVibration().vibrateShort();

  expect(trigger).toHaveBeenCalledWith('impactLight');
  expect(Vibration.vibrate).not.toHaveBeenCalled();
});

test('vibrates for 250 ms at the end of a round', () => {
  createNativeVibration().vibrateLong();

  expect(Vibration.vibrate).toHaveBeenCalledWith(250);
});
