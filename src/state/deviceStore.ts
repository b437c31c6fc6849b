import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudioRoute } from '@/src/services/AudioSession';
import type { PermissionStatus } from '@/src/services/Microphone';

export type DeviceState = { microphonePermission: PermissionStatus; route: AudioRoute };

export function createDeviceStore(route: AudioRoute): StoreApi<DeviceState> {
  return createStore<DeviceState>(() => ({ microphonePermission: 'undetermined', route }));
}
