import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AudioFile, Clip, Lane } from '@/common/arrangementSchemas';
import { moveClipToLane, updateClip } from '@/src/actions/editor/editClips';
import { selectClip } from '@/src/actions/editor/editorSelection';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import { formatTimecode } from '@/src/domain/text/formatting';
import { getSnapOriginSec, snapStart } from '@/src/domain/timing/grid';
import { useRuntime } from '@/src/hooks/useRuntime';
import { createAdjustableProps } from '@/src/screens/editor/adjustableProps';
import { EDITOR_ICONS } from '@/src/screens/editor/editorIcons';
import { addAlpha } from '@/src/theme/colors';
import { useTheme } from '@/src/theme/useTheme';

import { UNSNAPPED_STEP_SEC } from '../canvas/createEdgeProps';
import { useViewport } from '../canvas/viewport';
import type { LaneLayout } from '../lanes/laneLayout';
import { ClipShape } from './ClipShape';

type Props = {
  clip: Clip;
  lane: Lane;
  audioFile: AudioFile;
  /** Empty if the audio file is missing. */
  peaks: Uint8Array;
  isLaneAudible: boolean;
  tileIndexes: readonly number[];
  laneLayout: LaneLayout;
};

/** A clip on its lane. A screen reader selects it, and moves it by grid steps and by lanes. */
export const ClipView = memo(function ClipView(props: Props) {
  const { lane, audioFile, isLaneAudible, ...shapeProps } = props;
  const { clip, peaks } = shapeProps;
  const runtime = useRuntime();
  const { colors } = useTheme();
  const { snapStepSec } = useViewport();
  const isMissing = peaks.length === 0;
  const isAudible = isLaneAudible && !clip.muted && !isMissing;
  const states = [clip.muted && 'muted', clip.reversed && 'reversed', isMissing && 'audio missing'];

  const adjustableProps = createAdjustableProps({
    label: [`${lane.name} clip`, ...states].filter(Boolean).join(', '),
    valueText: `Starts at ${formatTimecode(clip.startSec)}`,
    onActivate: () => selectClip(runtime, clip),
    onAdjust: (direction) => {
      const targetSec = clip.startSec + direction * (snapStepSec ?? UNSNAPPED_STEP_SEC);
      const startSec = snapStart(targetSec, getSnapOriginSec(clip, audioFile), snapStepSec);
      updateClip(runtime, clip.id, { startSec });
    },
    customActions: {
      'Move up a lane': () => moveClipToLane(runtime, clip.id, lane.index - 1, clip.startSec),
      'Move down a lane': () => moveClipToLane(runtime, clip.id, lane.index + 1, clip.startSec),
    },
  });

  return (
    <ClipShape
      {...shapeProps}
      {...adjustableProps}
      tintColor={isAudible ? lane.colour : addAlpha(colors.secondaryText, 0.4)}
      backgroundColor={addAlpha(lane.colour, isAudible ? 0.14 : 0.09)}
      style={[styles.outline, { borderColor: addAlpha(lane.colour, isAudible ? 0.45 : 0.2) }]}
    >
      <View style={styles.badges}>
        {clip.muted && <Icon icon={EDITOR_ICONS.mute} size={14} />}
        {clip.reversed && <Icon icon={EDITOR_ICONS.reverse} size={14} />}
        {isMissing && <Icon icon={ICONS.warning} size={14} color="warning" />}
        {isMissing && (
          <AppText variant="micro" isCompact>
            Audio missing
          </AppText>
        )}
      </View>
    </ClipShape>
  );
});

const styles = StyleSheet.create({
  // Shows where a split or a punch-in has cut a continuous waveform.
  outline: { borderWidth: 1 },
  badges: { flexDirection: 'row', gap: 4, padding: 4 },
});
