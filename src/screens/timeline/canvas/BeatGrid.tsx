import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { formatShortTimecode } from '@/src/domain/text/formatting';
import { getGridLines } from '@/src/domain/timing/grid';
import type { Meter } from '@/src/domain/timing/tempo';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';
import { addAlpha } from '@/src/theme/colors';
import { createThemedStyles } from '@/src/theme/useTheme';

import { LOOP_STRIP_HEIGHT, RULER_HEIGHT } from './canvasMetrics';
import { ScrollingLayer } from './ScrollingLayer';
import { getTileRange } from './tiles';
import { useTileIndexes } from './useTileIndexes';
import { useViewport } from './viewport';

type TileProps = Meter & { tileIndex: number; pointsPerSecond: number };

const GridTile = memo(function GridTile({ tileIndex, pointsPerSecond, ...meter }: TileProps) {
  const styles = useStyles();
  const { startSec, endSec } = getTileRange(tileIndex, pointsPerSecond);
  return getGridLines(meter, pointsPerSecond, startSec, endSec).map((line) => (
    <View
      key={line.positionSec}
      style={[
        styles.line,
        line.barNumber !== null && styles.barLine,
        line.hasLabel && styles.labelledLine,
        { left: line.positionSec * pointsPerSecond },
      ]}
    >
      {line.hasLabel && (
        <AppText variant="micro" color="secondaryText" isCompact style={styles.label}>
          <AppText variant="micro" isCompact style={styles.barNumber}>
            {line.barNumber}
          </AppText>{' '}
          {formatShortTimecode(line.positionSec)}
        </AppText>
      )}
    </View>
  ));
});

/** The grid lines behind the lanes, and the ruler with each bar's number and time. */
export function BeatGrid(): ReactNode {
  const styles = useStyles();
  const { centreSec, pointsPerSecond } = useViewport();
  const bpm = useOpenIdea((idea) => idea.bpm);
  const timeSignature = useOpenIdea((idea) => idea.timeSignature);
  const tileIndexes = useTileIndexes(centreSec);

  return (
    <View aria-hidden style={styles.grid}>
      <View style={styles.ruler} />
      <ScrollingLayer centreSec={centreSec}>
        {tileIndexes.map((tileIndex) => (
          <GridTile key={tileIndex} {...{ tileIndex, pointsPerSecond, bpm, timeSignature }} />
        ))}
      </ScrollingLayer>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { ...StyleSheet.absoluteFill, top: LOOP_STRIP_HEIGHT, pointerEvents: 'none' },
  ruler: { marginTop: 'auto', height: RULER_HEIGHT, backgroundColor: colors.surface },
  line: {
    position: 'absolute',
    top: 0,
    bottom: RULER_HEIGHT,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: addAlpha(colors.separator, 0.35),
  },
  barLine: { backgroundColor: addAlpha(colors.separator, 0.9) },
  labelledLine: { bottom: 5 },
  label: { position: 'absolute', left: 5, bottom: 0, minWidth: 96 },
  barNumber: { fontWeight: '700' },
}));
