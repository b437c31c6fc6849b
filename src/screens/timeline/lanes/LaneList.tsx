import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useRuntime } from '@/src/hooks/useRuntime';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';
import { addAlpha } from '@/src/theme/colors';
import { createThemedStyles } from '@/src/theme/useTheme';

import { ClipLayer } from '../clips/ClipLayer';
import { ClipSelection } from '../clips/ClipSelection';
import { LiveTake } from '../clips/LiveTake';
import { usePeaksCache } from '../clips/usePeaksCache';
import { ClipMenu } from '../tools/ClipMenu';
import { useSelectedClip } from '../useSelectedClip';
import { AddLaneButton } from './AddLaneButton';
import { LaneLabel } from './LaneLabel';
import { getLaneLayouts } from './laneLayout';
import { LaneMenu } from './LaneMenu';
import { useLaneScroll } from './useLaneScroll';
import { useLaneTapGesture, type SelectionKind } from './useLaneTapGesture';

/** Keeps the release of a long press from clicking the menu that has opened under the finger. */
function preventClick(event: GestureResponderEvent): void {
  if (event.cancelable) event.preventDefault();
}

/**
 * Touches go to views that span the screen, which find the clip from the touch's position. The
 * clips' own views lie outside their parent's bounds, where Android delivers no touches.
 */
export function LaneList(): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const windowHeight = useWindowDimensions().height;
  const lanes = useOpenIdea((idea) => idea.lanes);
  const selectedLaneId = useStore(runtime.editorStore, (state) => state.selectedLaneId);
  const recorder = useStore(runtime.recordingStore, (state) => state.recorder);
  const selectedClip = useSelectedClip();
  const [openMenu, setOpenMenu] = useState<SelectionKind | null>(null);
  const closeMenu = (): void => setOpenMenu(null);

  const selectedLane = lanes.find(({ id }) => id === selectedLaneId) ?? lanes[0]!;
  const clipLane = lanes.find(({ id }) => id === selectedClip?.laneId);
  const recordingLaneIndex = recorder ? selectedLane.index : undefined;
  const layouts = useMemo(
    () => getLaneLayouts(lanes.length, windowHeight, recordingLaneIndex),
    [lanes.length, windowHeight, recordingLaneIndex],
  );
  const selectedLayout = layouts[selectedLane.index]!;
  const { scroll, scrollViewProps } = useLaneScroll(layouts[(clipLane ?? selectedLane).index]!);
  const tapGesture = useLaneTapGesture(layouts, setOpenMenu);
  const getPeaks = usePeaksCache();

  return (
    <>
      <Animated.ScrollView {...scrollViewProps} alwaysBounceVertical={false}>
        <GestureDetector gesture={tapGesture} touchAction="pan-y">
          <View collapsable={false} onTouchEnd={preventClick}>
            {lanes.map((lane) => (
              <View
                key={lane.id}
                testID="lane"
                style={[
                  styles.lane,
                  { height: layouts[lane.index]!.height },
                  lane === selectedLane && { backgroundColor: addAlpha(lane.colour, 0.07) },
                ]}
              />
            ))}
            <ClipLayer layouts={layouts} scroll={scroll} getPeaks={getPeaks} />
            {recorder && <LiveTake recorder={recorder} layout={selectedLayout} />}
            {selectedClip && clipLane && (
              <ClipSelection
                key={selectedClip.id}
                clip={selectedClip}
                lane={clipLane}
                layouts={layouts}
                scroll={scroll}
                getPeaks={getPeaks}
              />
            )}
          </View>
        </GestureDetector>
        {lanes.map((lane) => (
          <LaneLabel
            key={lane.id}
            lane={lane}
            top={layouts[lane.index]!.top}
            isSelected={lane === selectedLane}
            onOpenMenu={setOpenMenu}
          />
        ))}
        <AddLaneButton />
      </Animated.ScrollView>
      {openMenu === 'lane' && <LaneMenu lane={selectedLane} onClose={closeMenu} />}
      {openMenu === 'clip' && selectedClip && <ClipMenu clip={selectedClip} onClose={closeMenu} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lane: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.separator },
}));
