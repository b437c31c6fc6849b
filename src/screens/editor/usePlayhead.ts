import { createContext, useContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

/** The playhead on the UI thread. Follow it in worklets, so that no frame needs a React render. */
export type Playhead = {
  /** Never negative. During a count-in it waits where the take will start. */
  positionSec: SharedValue<number>;
  /** The position being heard, also during a count-in. Null while the transport is stopped. */
  audibleSec: SharedValue<number | null>;
  /** While true, a gesture or its momentum sets `positionSec` and the transport does not. */
  isScrubbing: SharedValue<boolean>;
};

export const PlayheadContext = createContext<Playhead | null>(null);

export function usePlayhead(): Playhead {
  const playhead = useContext(PlayheadContext);
  if (!playhead) throw new Error('usePlayhead was called outside PlayheadContext');
  return playhead;
}
