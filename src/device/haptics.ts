import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '@/src/services/Haptics';

function logFailure(error: unknown): void {
  console.warn('Haptic feedback failed', error);
}

/** Android's own feedback follows the system setting and needs no `VIBRATE` permission. */
export function createDeviceHaptics(): Haptics {
  if (Platform.OS === 'android') {
    const playFeedback = (type: AndroidHaptics): void =>
      void performAndroidHapticsAsync(type).catch(logFailure);
    return {
      playImpact: () => playFeedback(AndroidHaptics.Virtual_Key),
      playSelection: () => playFeedback(AndroidHaptics.Clock_Tick),
    };
  }
  return {
    playImpact: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(logFailure),
    playSelection: () => void selectionAsync().catch(logFailure),
  };
}
