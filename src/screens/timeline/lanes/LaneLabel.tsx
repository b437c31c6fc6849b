import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Lane } from '@/common/arrangementSchemas';
import { isRecorderBusy } from '@/src/actions/audio/playback';
import { selectLane } from '@/src/actions/editor/editorSelection';
import { AppPressable } from '@/src/components/AppPressable';
import { useRuntime } from '@/src/hooks/useRuntime';
import { RADII, SIZES } from '@/src/theme/metrics';

import { LaneName } from './LaneName';

type Props = { lane: Lane; top: number; isSelected: boolean; onOpenMenu: (kind: 'lane') => void };

/** A tap selects the lane. A second tap, or a long press, opens its menu. */
export const LaneLabel = memo(function LaneLabel({ lane, top, isSelected, onOpenMenu }: Props) {
  const runtime = useRuntime();
  const states = [lane.muted && 'muted', lane.solo && 'solo', isSelected && 'selected'];

  function openMenu(): void {
    if (isRecorderBusy(runtime)) return;
    selectLane(runtime, lane.id);
    onOpenMenu('lane');
  }

  return (
    <AppPressable
      accessibilityLabel={[lane.name, ...states].filter(Boolean).join(', ')}
      accessibilityHint={isSelected ? 'Opens the lane menu' : 'Selects the lane for recording'}
      onPress={isSelected ? openMenu : () => selectLane(runtime, lane.id)}
      onLongPress={openMenu}
      style={[styles.label, { top }]}
    >
      <LaneName lane={lane} isSelected={isSelected} />
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: 0,
    minWidth: SIZES.touchTarget,
    height: SIZES.touchTarget,
    // Gives the view a background on Android, where gestures pass through a view without one.
    borderRadius: RADII.chip,
  },
});
