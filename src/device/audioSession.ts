import { AudioManager, type SessionOptions } from 'react-native-audio-api';

import { androidAudioModule } from '@/modules/android-audio';
import { audioRouteModule } from '@/modules/audio-route';
import type { AudioSession } from '@/src/services/AudioSession';

const COMMON_OPTIONS: SessionOptions = {
  // The chat modes turn on voice processing.
  iosMode: 'default',
  iosAllowHaptics: true,
  // Otherwise the music that the user had on would start again after every pause.
  iosNotifyOthersOnDeactivation: false,
};

const SESSION_OPTIONS: Record<'playback' | 'record', SessionOptions> = {
  playback: { ...COMMON_OPTIONS, iosCategory: 'playback', iosOptions: [] },
  record: {
    ...COMMON_OPTIONS,
    iosCategory: 'playAndRecord',
    // The category's default output is the earpiece. Bluetooth HFP would play at call quality.
    iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
  },
};

/**
 * The session calls do nothing on Android. There, observing interruptions requests audio focus,
 * which stops other apps' music, so the app observes them only while it is active.
 */
export function createDeviceAudioSession(): AudioSession {
  return {
    async activate(mode) {
      // The library discards Android's refusal of the focus, and the take would be silent.
      if (mode === 'record' && androidAudioModule?.isCallActive()) {
        throw new Error(`mode (${mode}) is unavailable during a call`);
      }
      AudioManager.setAudioSessionOptions(SESSION_OPTIONS[mode]);
      AudioManager.observeAudioInterruptions('gain');
      // Exclusive focus keeps notification sounds out of the take.
      if (mode === 'record') AudioManager.observeAudioInterruptions('gainTransientExclusive');
      await AudioManager.setAudioSessionActivity(true);
    },
    async deactivate() {
      AudioManager.observeAudioInterruptions(false);
      await AudioManager.setAudioSessionActivity(false);
    },
    getRoute: () => audioRouteModule.getRoute(),
    addRouteChangeListener(listener) {
      const subscription = audioRouteModule.addListener('onRouteChange', listener);
      return () => subscription.remove();
    },
    addInterruptionListener(listener) {
      const subscription = AudioManager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'began') listener();
      });
      return () => subscription.remove();
    },
  };
}
