import { Platform, Vibration } from 'react-native';
import { isSupported, trigger } from 'react-native-haptic-feedback';

import type { VibrationService } from '../types';

const SHORT_DURATION_MS = 20;
const LONG_DURATION_MS = 250;

export function createNativeVibration(): VibrationService {
  // A synchronous native call, so it is made once rather than on every tap.
  const hasVibrator = isSupported();
  return {
    isSupported: () => hasVibrator,
    vibrateShort() {
      // iOS ignores the duration, which would make a tap feel like the end of a round.
      if (Platform.OS === 'ios') {
        trigger('impactLight');
      } else {
        Vibration.vibrate(SHORT_DURATION_MS);
      }
    },
    vibrateLong: () => Vibration.vibrate(LONG_DURATION_MS),
  };
}
