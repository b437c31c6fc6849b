import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '@/src/services/WakeLock';

/** Android rejects while the app has no activity, and then there is no screen to keep on. */
function logFailure(error: unknown): void {
  console.warn('Changing the wake lock failed', error);
}

export function createDeviceWakeLock(): WakeLock {
  return {
    acquire: () => void activateKeepAwakeAsync().catch(logFailure),
    release: () => void deactivateKeepAwake().catch(logFailure),
  };
}
