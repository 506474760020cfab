import {Vibration} from 'react-native';

import type {Vibrator} from '@/services/Vibrator';

/** Matches the fixed duration on iOS, which ignores this value. */
const VIBRATION_DURATION_MS = 400;

export const vibrator: Vibrator = {
  triggerVibration: () => Vibration.vibrate(VIBRATION_DURATION_MS),
};
