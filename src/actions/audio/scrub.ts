import { getIdea } from '@/src/actions/library/updateIdea';
import { getIdeaDurationSec } from '@/src/domain/idea';
import type { Runtime } from '@/src/state/runtime';

import { pausePlayback, seekTo, startPlayback } from './playback';

/** Pauses playback until `endScrub`. */
export function startScrub(runtime: Runtime): void {
  runtime.editorStore.setState({ isPausedForScrub: runtime.playbackStore.getState().isPlaying });
  pausePlayback(runtime);
}

export function endScrub(runtime: Runtime, positionSec: number): void {
  const { ideaId, isPausedForScrub } = runtime.editorStore.getState();
  if (ideaId === null) return;
  runtime.editorStore.setState({ isPausedForScrub: false });
  seekTo(runtime, positionSec);
  if (isPausedForScrub && positionSec < getIdeaDurationSec(getIdea(runtime, ideaId))) {
    void startPlayback(runtime, ideaId);
  }
}
