import { requestPermissionsAsync } from 'expo-notifications';

import { recordingBubbleModule } from '@/modules/recording-bubble';
import type { Bubble } from '@/src/services/Bubble';

/** Returns null on iOS, where an app cannot draw over others. */
export function createDeviceBubble(): Bubble | null {
  const nativeModule = recordingBubbleModule;
  if (!nativeModule) return null;
  return {
    hasOverlayPermission: () => nativeModule.hasOverlayPermission(),
    requestOverlayPermission: () => nativeModule.requestOverlayPermission(),
    async requestNotificationPermission() {
      await requestPermissionsAsync();
    },
    show: (takeDirectoryUri) => nativeModule.show(takeDirectoryUri),
    hide: () => nativeModule.hide(),
    setAllowance: (...allowance) => nativeModule.setAllowance(...allowance),
    setSuspended: (isSuspended) => nativeModule.setSuspended(isSuspended),
    getActiveTakeName: () => nativeModule.getActiveTakeName(),
    addTakeEndedListener(listener) {
      const subscription = nativeModule.addListener('onTakeEnded', listener);
      return () => subscription.remove();
    },
  };
}
