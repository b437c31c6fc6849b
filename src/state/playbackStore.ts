import { createStore, type StoreApi } from 'zustand/vanilla';

export type PlaybackState = {
  /** The idea that the playhead belongs to. */
  ideaId: string | null;
  /** False while recording, although the transport runs then too. */
  isPlaying: boolean;
  /** The playhead while stopped. While the transport runs, call `getPlayheadSec`. */
  positionSec: number;
  /** The take that plays on its own. The playhead stands still meanwhile. */
  auditionedTakeId: string | null;
};

export function createPlaybackStore(): StoreApi<PlaybackState> {
  return createStore<PlaybackState>(() => ({
    ideaId: null,
    isPlaying: false,
    positionSec: 0,
    auditionedTakeId: null,
  }));
}
