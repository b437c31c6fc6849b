import { createAudioPlayer } from 'expo-audio';

import type { FilePlayer } from '@/src/services/FilePlayer';

/** The caller activates the audio session, whose category makes iOS ignore the silent switch. */
export function createDeviceFilePlayer(): FilePlayer {
  let releasePlayer: (() => void) | null = null;

  function stopPlayer(): void {
    releasePlayer?.();
    releasePlayer = null;
  }

  return {
    async play(uri, onEnded) {
      stopPlayer();
      // By default a player deactivates the iOS session when it stops, which would end a take.
      const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
      const subscription = player.addListener('playbackStatusUpdate', (status) => {
        // A call, unplugged headphones or leaving the app pause the player.
        const isPaused = status.currentTime > 0 && !status.playing && !status.isBuffering;
        if (status.error) console.warn(`Playing ${uri} failed: ${status.error}`);
        if (status.didJustFinish || status.error || isPaused) {
          stopPlayer();
          onEnded();
        }
      });
      releasePlayer = () => {
        subscription.remove();
        player.pause();
        // `remove` only unregisters the player, and `release` frees it.
        player.remove();
        player.release();
      };
      player.play();
    },
    stop: stopPlayer,
  };
}
