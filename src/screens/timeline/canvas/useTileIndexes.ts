import { useMemo, useState } from 'react';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getPlayheadSec } from '@/src/actions/audio/playback';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';

import { getTileIndex, getTileIndexesAround } from './tiles';
import { useViewport } from './viewport';

/**
 * Returns the tiles around `centreSec`, and renders again only when that enters another tile. The
 * tiles around the start of the loop are included, so that they are ready when playback jumps there.
 */
export function useTileIndexes(centreSec: DerivedValue<number>): readonly number[] {
  const runtime = useRuntime();
  const { pointsPerSecond, width } = useViewport();
  const loopStartSec = useOpenIdea(({ loopRegion }) =>
    loopRegion?.enabled ? loopRegion.startSec : null,
  );
  const [drawnCentreSec, setDrawnCentreSec] = useState(() => getPlayheadSec(runtime));

  useAnimatedReaction(
    () => getTileIndex(centreSec.get(), pointsPerSecond),
    (tileIndex, previousIndex) => {
      if (tileIndex !== previousIndex) scheduleOnRN(setDrawnCentreSec, centreSec.get());
    },
  );

  return useMemo(() => {
    const positionsSec = [drawnCentreSec, loopStartSec ?? drawnCentreSec];
    return getTileIndexesAround(positionsSec, pointsPerSecond, width);
  }, [drawnCentreSec, loopStartSec, pointsPerSecond, width]);
}
