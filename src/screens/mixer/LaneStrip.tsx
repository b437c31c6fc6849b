import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { presetSchema, type Preset } from '@/common/arrangementSchemas';
import { updateLane } from '@/src/actions/editor/editLanes';
import { previewLane } from '@/src/actions/editor/editMix';
import { selectLane } from '@/src/actions/editor/editorSelection';
import { AppPressable } from '@/src/components/AppPressable';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import { PillSelector } from '@/src/components/PillSelector';
import { isLaneAudible } from '@/src/domain/arrangement/lanes';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';
import { addAlpha } from '@/src/theme/colors';
import { SCREEN_MARGIN } from '@/src/theme/metrics';
import { createThemedStyles, useTheme } from '@/src/theme/useTheme';

import { LaneSwitch } from './LaneSwitch';
import { MeteredFader } from './MeteredFader';
import { MixerSlider } from './MixerSlider';
import type { MeterLevels } from './useMeterLevels';

const PRESET_LABELS: Record<Preset, string> = {
  none: 'None',
  clean: 'Clean',
  warm: 'Warm',
  rap: 'Rap',
  air: 'Air',
  reverb: 'Reverb',
};
const PRESET_OPTIONS = presetSchema.options.map((value) => ({
  value,
  label: PRESET_LABELS[value],
}));

function formatPan(pan: number): string {
  const percent = Math.round(Math.abs(pan) * 100);
  return percent === 0 ? 'Centre' : `${pan < 0 ? 'L' : 'R'} ${percent}`;
}

type Props = { laneId: string; levels: MeterLevels };

/** One lane's controls. The selected lane, which also records, adds its pan and its presets. */
export function LaneStrip({ laneId, levels }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const runtime = useRuntime();
  const lane = useOpenIdea((idea) => idea.lanes.find(({ id }) => id === laneId));
  const isAudible = useOpenIdea((idea) => lane !== undefined && isLaneAudible(idea, lane));
  const isSelected = useStore(runtime.editorStore, (state) => state.selectedLaneId === laneId);
  if (!lane) return null;

  const color = isAudible ? lane.colour : colors.secondaryText;
  return (
    <View style={[styles.strip, isSelected && { backgroundColor: addAlpha(lane.colour, 0.08) }]}>
      <View style={styles.header}>
        <AppPressable
          accessibilityLabel={`${lane.name}, preset ${PRESET_LABELS[lane.preset]}`}
          aria-expanded={isSelected}
          onPress={() => selectLane(runtime, laneId)}
          style={styles.title}
        >
          <View style={[styles.dot, { backgroundColor: lane.colour }]} />
          <AppText
            variant="label"
            color={isAudible ? 'text' : 'secondaryText'}
            isCompact
            style={styles.name}
          >
            {lane.name}
          </AppText>
          {lane.preset !== 'none' && (
            <AppText variant="caption" color="secondaryText" isCompact style={styles.preset}>
              {PRESET_LABELS[lane.preset]}
            </AppText>
          )}
          <Icon
            icon={isSelected ? ICONS.microphone : ICONS.chevronDown}
            size={15}
            color={isSelected ? 'record' : 'secondaryText'}
          />
        </AppPressable>
        <LaneSwitch lane={lane} field="muted" />
        <LaneSwitch lane={lane} field="solo" />
      </View>
      <MeteredFader
        name={lane.name}
        gainDb={lane.gainDb}
        color={color}
        levels={levels}
        meterId={laneId}
        onChange={(gainDb) => previewLane(runtime, laneId, { gainDb })}
      />
      {isSelected && (
        <View style={styles.details}>
          <MixerSlider
            accessibilityLabel={`${lane.name} pan`}
            caption="Pan"
            value={lane.pan}
            min={-1}
            max={1}
            step={0.02}
            accessibilityStep={0.1}
            detentValue={0}
            originValue={0}
            resetValue={0}
            tintColor={color}
            formatValue={formatPan}
            onChange={(pan) => previewLane(runtime, laneId, { pan })}
          />
          <PillSelector
            accessibilityLabel={`${lane.name} preset`}
            options={PRESET_OPTIONS}
            value={lane.preset}
            onChange={(preset) => updateLane(runtime, laneId, { preset })}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    paddingHorizontal: SCREEN_MARGIN,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  // Overlaps the empty top of the fader's row, and takes the touches there.
  header: { zIndex: 1, flexDirection: 'row', marginBottom: -11 },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 7 },
  dot: { width: 9, height: 9, borderRadius: 4.5 },
  name: { flexShrink: 1 },
  preset: { flexShrink: 0 },
  details: { marginTop: -6, paddingBottom: 6 },
}));
