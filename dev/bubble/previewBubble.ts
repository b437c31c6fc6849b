import { synthesizeVoice } from '@/dev/music/voice';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';

import { StandInBubble } from './StandInBubble';

/** A page cannot draw over other apps, so `preview.bubble.tap()` stands in for a tap. */
export function createPreviewBubble(services: AudioStorageServices): StandInBubble {
  return new StandInBubble(services, () =>
    synthesizeVoice({ bpm: 90, rootNote: 55 }, { style: 'rap', bars: 4, seed: 9 }),
  );
}
