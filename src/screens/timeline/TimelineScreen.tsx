import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsRecorderBusy } from '@/src/hooks/useIsRecorderBusy';
import { LyricsPrompt } from '@/src/screens/lyrics/LyricsPrompt';

import { TimelineCanvas } from './canvas/TimelineCanvas';
import { RecordingHint } from './RecordingHint';
import { ClipTools } from './tools/ClipTools';
import { useSelectedClip } from './useSelectedClip';

export function TimelineScreen(): ReactNode {
  const isRecorderBusy = useIsRecorderBusy();
  const selectedClip = useSelectedClip();
  return (
    <View style={styles.screen}>
      <TimelineCanvas />
      {isRecorderBusy && <LyricsPrompt />}
      {selectedClip ? <ClipTools clip={selectedClip} /> : <RecordingHint />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
