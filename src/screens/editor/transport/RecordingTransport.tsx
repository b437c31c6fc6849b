import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { stopRecording } from '@/src/actions/recording/stopRecording';
import { RecordDisc } from '@/src/components/RecordDisc';
import { useRuntime } from '@/src/hooks/useRuntime';

import { InputMeter } from './InputMeter';
import { TakeCounter } from './TakeCounter';

/** Stop appears under the finger, so the second tap of a double tap on REC would land on it. */
const DOUBLE_TAP_TIMEOUT_MS = 400;

/** The transport's buttons from the press on Record until the take is saved. */
export function RecordingTransport(): ReactNode {
  const runtime = useRuntime();
  const recorder = useStore(runtime.recordingStore, (state) => state.recorder);
  const [mountTimeMs] = useState(Date.now);

  function handleStop(): void {
    if (Math.abs(Date.now() - mountTimeMs) < DOUBLE_TAP_TIMEOUT_MS) return;
    runtime.services.haptics.playImpact();
    void stopRecording(runtime);
  }

  return (
    <>
      <View style={styles.side}>{recorder && <InputMeter recorder={recorder} />}</View>
      <RecordDisc accessibilityLabel="Stop recording" glyph="stop" size={56} onPress={handleStop} />
      <View style={[styles.side, styles.trailing]}>
        {recorder && <TakeCounter recorder={recorder} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, paddingHorizontal: 4 },
  trailing: { alignItems: 'flex-end' },
});
