import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { updateVocalTiming } from '@/src/actions/recording/vocalTiming';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { ICONS } from '@/src/components/icons';
import { RoundButton } from '@/src/components/RoundButton';
import { Slider } from '@/src/components/Slider';
import { MAX_OFFSET_MS } from '@/src/domain/timing/vocalTiming';
import { useRuntime } from '@/src/hooks/useRuntime';
import { SCREEN_MARGIN } from '@/src/theme/metrics';

import { formatOffset } from './timingTexts';
import { useRouteTiming } from './useRouteTiming';

const STEP_MS = 5;

export function OffsetCard(): ReactNode {
  const runtime = useRuntime();
  const { route, offsetMs } = useRouteTiming();
  const [draggedMs, setDraggedMs] = useState<number | null>(null);

  function commitOffset(nextOffsetMs: number): void {
    setDraggedMs(null);
    updateVocalTiming(runtime, route, { offsetMs: nextOffsetMs });
  }

  return (
    <Card title="Adjust by ear" style={styles.card}>
      <View style={styles.heading}>
        <AppText>Move new takes</AppText>
        <AppText color="secondaryText">{formatOffset(draggedMs ?? offsetMs)}</AppText>
      </View>
      <View style={styles.controls}>
        <RoundButton
          accessibilityLabel="Move new takes earlier"
          icon={ICONS.subtract}
          size="small"
          disabled={offsetMs <= -MAX_OFFSET_MS}
          onPress={() => commitOffset(offsetMs - STEP_MS)}
        />
        <Slider
          accessibilityLabel="Offset of new takes"
          min={-MAX_OFFSET_MS}
          max={MAX_OFFSET_MS}
          step={STEP_MS}
          detentValue={0}
          originValue={0}
          resetValue={0}
          value={offsetMs}
          formatValue={formatOffset}
          onChange={setDraggedMs}
          onCommit={commitOffset}
          style={styles.slider}
        />
        <RoundButton
          accessibilityLabel="Move new takes later"
          icon={ICONS.add}
          size="small"
          disabled={offsetMs >= MAX_OFFSET_MS}
          onPress={() => commitOffset(offsetMs + STEP_MS)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: 6, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
  },
  controls: { flexDirection: 'row', paddingHorizontal: 10 },
  slider: { flex: 1 },
});
