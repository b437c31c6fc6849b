import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { Clip, Lane } from '@/common/arrangementSchemas';
import { getAudioFile } from '@/src/domain/idea';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';

import type { LaneLayout } from '../lanes/laneLayout';
import type { LaneScroll } from '../lanes/useLaneScroll';
import { MovedClipOrigin, MovePreview, TrimPreview } from './DragPreviews';
import { SelectionFrame } from './SelectionFrame';
import { TrimFrame } from './TrimFrame';
import { useClipDrag } from './useClipDrag';
import type { PeaksGetter } from './usePeaksCache';

type Props = {
  clip: Clip;
  lane: Lane;
  layouts: readonly LaneLayout[];
  scroll: LaneScroll;
  getPeaks: PeaksGetter;
};

/** Frames the selected clip and lets it be dragged. The idea changes only when it is dropped. */
export function ClipSelection({ clip, lane, layouts, scroll, getPeaks }: Props): ReactNode {
  const audioFile = useOpenIdea((idea) => getAudioFile(idea, clip.audioFileId));
  const isTrimming = useStore(useRuntime().editorStore, (state) => state.activeTool === 'trim');
  const laneIndex = lane.index;
  const layout = layouts[laneIndex]!;
  const { gesture, range, activeTarget, targetLaneIndex } = useClipDrag({
    clip,
    audioFile,
    laneIndex,
    layouts,
    scroll,
    isTrimming,
  });

  const isMoving = activeTarget === 'body';
  const topStyle = useAnimatedStyle(() => ({
    top: layouts[isMoving ? targetLaneIndex.get() : laneIndex]!.top,
  }));
  const previewProps = {
    clip,
    range,
    peaks: getPeaks(audioFile),
    tintColor: lane.colour,
    laneHeight: layout.height,
  };

  return (
    <>
      <GestureDetector gesture={gesture.withTestId('clip-drag')}>
        <View collapsable={false} style={[styles.row, layout]}>
          {isMoving && <MovedClipOrigin clip={clip} />}
        </View>
      </GestureDetector>
      <Animated.View style={[styles.row, styles.frame, { height: layout.height }, topStyle]}>
        {isMoving && <MovePreview {...previewProps} />}
        {!isMoving && activeTarget && <TrimPreview {...previewProps} audioFile={audioFile} />}
        {isTrimming ? (
          <TrimFrame clip={clip} range={range} />
        ) : (
          <SelectionFrame clip={clip} lane={lane} range={range} laneHeight={layout.height} />
        )}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0 },
  frame: { pointerEvents: 'none' },
});
