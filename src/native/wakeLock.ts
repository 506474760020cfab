import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type {WakeLock} from '@/services/WakeLock';

export const wakeLock: WakeLock = {
  acquireLock: activateKeepAwake,
  releaseLock: deactivateKeepAwake,
};
