import { Platform } from 'react-native';
import {
  PlaybackNotificationManager as PlaybackManager,
  RecordingNotificationManager as RecordingManager,
} from 'react-native-audio-api';

import { androidAudioModule } from '@/modules/android-audio';
import type { MediaCommand, MediaControls, NowPlaying } from '@/src/services/MediaControls';
import type { Unsubscribe } from '@/src/services/Unsubscribe';

import { createRecordingNotice } from './recordingNotice';

// The library starts with no control on Android, and with all of them on iOS.
const USED_CONTROLS = ['play', 'pause', 'skipBackward', 'seekTo'] as const;
const UNUSED_CONTROLS = ['nextTrack', 'previousTrack', 'skipForward'] as const;

async function selectControls(): Promise<void> {
  if (Platform.OS === 'android') {
    for (const control of USED_CONTROLS) await PlaybackManager.enableControl(control, true);
  } else {
    for (const control of UNUSED_CONTROLS) await PlaybackManager.enableControl(control, false);
  }
}

function addCommandListener(listener: (command: MediaCommand) => void): Unsubscribe {
  const sendPlay = (): void => listener({ kind: 'play' });
  const sendPause = (): void => listener({ kind: 'pause' });
  const subscriptions = [
    PlaybackManager.addEventListener('playbackNotificationPlay', sendPlay),
    PlaybackManager.addEventListener('playbackNotificationPause', sendPause),
    PlaybackManager.addEventListener('playbackNotificationSkipBackward', ({ value }) =>
      listener({ kind: 'jumpBack', intervalSec: value }),
    ),
    PlaybackManager.addEventListener('playbackNotificationSeekTo', ({ value }) =>
      listener({ kind: 'seek', positionSec: value }),
    ),
    PlaybackManager.addEventListener('playbackNotificationDismissed', () =>
      listener({ kind: 'dismiss' }),
    ),
    RecordingManager.addEventListener('recordingNotificationPause', sendPause),
    androidAudioModule?.addListener('onPlayButton', sendPlay),
    androidAudioModule?.addListener('onPauseButton', sendPause),
  ];
  return () => subscriptions.forEach((subscription) => subscription?.remove());
}

/** Neither platform needs the notification permission for media controls. */
export function createDeviceMediaControls(): MediaControls {
  const recordingNotice = createRecordingNotice();
  let shownStatus: NowPlaying['status'] | null = null;

  return {
    async show({ title, status, positionSec, durationSec }) {
      await PlaybackManager.show({
        title,
        artist: status === 'recording' ? 'Recording' : 'Sixteens',
        duration: durationSec,
        elapsedTime: positionSec,
        // Android reads the state, and iOS the speed.
        state: status === 'paused' ? 'paused' : 'playing',
        speed: status === 'paused' ? 0 : 1,
      });
      const previousStatus = shownStatus;
      shownStatus = status;
      if (previousStatus === null) await selectControls();
      if (status === 'recording') await recordingNotice.show(title);
      else if (previousStatus === 'recording') await recordingNotice.hide();
    },
    async hide() {
      const wasShown = shownStatus !== null;
      shownStatus = null;
      // On iOS, the library rejects hiding controls that it has never shown.
      if (wasShown) await PlaybackManager.hide();
      await recordingNotice.hide();
    },
    addCommandListener,
  };
}
