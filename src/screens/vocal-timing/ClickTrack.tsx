import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CLICK_COUNT } from '@/src/recording/calibration/RoundTripMeter';
import type { ColorName } from '@/src/theme/colors';
import { RADII } from '@/src/theme/metrics';
import { createThemedStyles, useTheme } from '@/src/theme/useTheme';

const CLICK_BAR_HEIGHTS = [44, 28, 16, 9, 4];
const SILENCE_BAR_HEIGHT = 3;

type Props = { detections: readonly boolean[]; foundColor: ColorName };

/** One waveform for each click: grey until it has played, then coloured, or flat if it was missed. */
export function ClickTrack({ detections, foundColor }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel="Clicks heard"
      aria-valuemin={0}
      aria-valuemax={CLICK_COUNT}
      aria-valuenow={detections.filter(Boolean).length}
      style={styles.track}
    >
      {Array.from({ length: CLICK_COUNT }, (_, index) => {
        const isMissed = detections[index] === false;
        const backgroundColor = colors[detections[index] ? foundColor : 'track'];
        return (
          <View key={index} style={styles.click}>
            {CLICK_BAR_HEIGHTS.map((height) => (
              <View
                key={height}
                style={[
                  styles.bar,
                  { backgroundColor, height: isMissed ? SILENCE_BAR_HEIGHT : height },
                ]}
              />
            ))}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    height: 72,
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.inset,
  },
  click: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  bar: { width: 3, borderRadius: 1.5 },
}));
