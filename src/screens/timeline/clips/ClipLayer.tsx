import { Fragment, useMemo, useState, type ReactNode } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { getClipRange } from '@/src/domain/arrangement/clipRanges';
import { getUntrimmedClip } from '@/src/domain/arrangement/clipTrim';
import { isLaneAudible } from '@/src/domain/arrangement/lanes';
import { getAudioFile } from '@/src/domain/idea';
import { useRuntime } from '@/src/hooks/useRuntime';
import { createBackingMixGetter } from '@/src/recording/backingMix';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';
import { useTheme } from '@/src/theme/useTheme';

import { ScrollingLayer } from '../canvas/ScrollingLayer';
import { filterTilesInRange, getTileRange } from '../canvas/tiles';
import { useTileIndexes } from '../canvas/useTileIndexes';
import { useViewport } from '../canvas/viewport';
import { findLaneIndex, type LaneLayout } from '../lanes/laneLayout';
import type { LaneScroll } from '../lanes/useLaneScroll';
import { ClipShape } from './ClipShape';
import { ClipView } from './ClipView';
import type { PeaksGetter } from './usePeaksCache';

/** Lanes that are drawn above and below the visible ones. */
const MARGIN_LANE_COUNT = 2;

type Props = { layouts: readonly LaneLayout[]; scroll: LaneScroll; getPeaks: PeaksGetter };

/** Draws the clips on and near the screen. While recording, those are what the performer hears. */
export function ClipLayer({ layouts, scroll, getPeaks }: Props): ReactNode {
  const runtime = useRuntime();
  const { colors } = useTheme();
  const { centreSec, pointsPerSecond } = useViewport();
  const tileIndexes = useTileIndexes(centreSec);
  const idea = useOpenIdea(
    useShallow(({ id, lanes, clips, audioFiles }) => ({ id, lanes, clips, audioFiles })),
  );
  const trimmedClipId = useStore(runtime.editorStore, (state) =>
    state.activeTool === 'trim' ? state.selectedClipId : null,
  );

  const plan = useStore(runtime.recordingStore, (state) => state.recorder?.plan);
  const getBackingMix = useMemo(() => plan && createBackingMixGetter(plan), [plan]);
  const drawnEndSec = getTileRange(tileIndexes.at(-1)!, pointsPerSecond).endSec;
  const drawnClips = (getBackingMix?.(drawnEndSec) ?? idea).clips
    .filter(
      (clip) => filterTilesInRange(tileIndexes, getClipRange(clip), pointsPerSecond).length > 0,
    )
    .sort((first, second) => first.startSec - second.startSec);

  const { offsetY } = scroll;
  const [topIndex, setTopIndex] = useState(0);
  useAnimatedReaction(
    () => findLaneIndex(layouts, offsetY.get()),
    (index, previousIndex) => {
      if (index !== (previousIndex ?? 0)) scheduleOnRN(setTopIndex, index);
    },
  );
  const bottomIndex = findLaneIndex(layouts, (layouts[topIndex]?.top ?? 0) + scroll.height) + 1;
  const drawnLanes = idea.lanes.filter(
    ({ index }) =>
      index >= topIndex - MARGIN_LANE_COUNT && index <= bottomIndex + MARGIN_LANE_COUNT,
  );

  return (
    <ScrollingLayer centreSec={centreSec}>
      {drawnLanes.flatMap((lane) =>
        drawnClips
          .filter((clip) => clip.laneId === lane.id)
          .map((clip) => {
            const audioFile = getAudioFile(idea, clip.audioFileId);
            const shapeProps = {
              peaks: getPeaks(audioFile),
              tileIndexes,
              laneLayout: layouts[lane.index]!,
            };
            return (
              <Fragment key={clip.id}>
                {clip.id === trimmedClipId && (
                  <ClipShape
                    {...shapeProps}
                    clip={getUntrimmedClip(clip, audioFile)}
                    tintColor={colors.track}
                    backgroundColor="transparent"
                  />
                )}
                <ClipView
                  {...shapeProps}
                  {...{ clip, lane, audioFile }}
                  isLaneAudible={isLaneAudible(idea, lane)}
                />
              </Fragment>
            );
          }),
      )}
    </ScrollingLayer>
  );
}
