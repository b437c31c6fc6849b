import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { Clip, Lane } from '@/common/arrangementSchemas';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import type { TimeRange } from '@/src/domain/timing/timeRanges';
import { EDITOR_ICONS } from '@/src/screens/editor/editorIcons';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';
import { addAlpha } from '@/src/theme/colors';

import { CLIP_RADIUS, LANE_HEADER_HEIGHT } from '../canvas/canvasMetrics';
import { RangeView } from '../canvas/RangeView';
import { getScreenBounds, useViewport } from '../canvas/viewport';
import { LaneName } from '../lanes/LaneName';
import { getClipTitle } from './clipTitle';
import { FadeRamps } from './FadeRamps';

const FRAME_MARGIN = 2;

type Props = { clip: Clip; lane: Lane; range: DerivedValue<TimeRange>; laneHeight: number };

/** The selected clip's outline and title. The title stays on screen, beside the lane's name. */
export function SelectionFrame({ clip, lane, range, laneHeight }: Props): ReactNode {
  const viewport = useViewport();
  const title = useOpenIdea((idea) => getClipTitle(idea, clip));
  const [nameWidth, setNameWidth] = useState(0);
  const titleStyle = useAnimatedStyle(() => {
    const { left } = getScreenBounds(viewport, range.get());
    return { transform: [{ translateX: Math.max(0, nameWidth - left) }] };
  });

  return (
    <>
      <View
        aria-hidden
        onLayout={(event) => setNameWidth(event.nativeEvent.layout.width)}
        style={styles.measuredName}
      >
        <LaneName lane={lane} isSelected />
      </View>
      {(clip.fadeInSec > 0 || clip.fadeOutSec > 0) && (
        <FadeRamps clip={clip} range={range} laneHeight={laneHeight} tintColor={lane.colour} />
      )}
      <RangeView
        testID="selection-frame"
        range={range}
        style={[styles.frame, { borderColor: lane.colour }]}
      >
        <View style={{ backgroundColor: addAlpha(lane.colour, 0.42) }}>
          <Animated.View style={[styles.title, titleStyle]}>
            <AppText variant="micro" isCompact style={[styles.text, styles.name]}>
              {title}
            </AppText>
            {clip.loopCount > 1 && <Icon icon={EDITOR_ICONS.loop} size={11} />}
            {clip.loopCount > 1 && (
              <AppText variant="micro" isCompact style={styles.text}>
                {clip.loopCount}×
              </AppText>
            )}
          </Animated.View>
        </View>
      </RangeView>
    </>
  );
}

const styles = StyleSheet.create({
  measuredName: { position: 'absolute', opacity: 0 },
  frame: {
    top: FRAME_MARGIN,
    bottom: FRAME_MARGIN,
    overflow: 'hidden',
    borderRadius: CLIP_RADIUS,
    borderWidth: 2,
  },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    // Wider than a short clip, whose frame then clips the title instead of shortening it.
    width: 240,
    height: LANE_HEADER_HEIGHT - 2 * FRAME_MARGIN,
    paddingBottom: 2,
    paddingLeft: 5,
  },
  text: { fontWeight: '600' },
  name: { maxWidth: 170 },
});
