import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useInteractiveTransport } from '@/src/screens/editor/useInteractiveTransport';

import { TimelineCanvas } from './canvas/TimelineCanvas';
import { RecordingHint } from './RecordingHint';
import { ClipTools } from './tools/ClipTools';
import { useSelectedClip } from './useSelectedClip';

export function TimelineScreen(): ReactNode {
  useInteractiveTransport();
  const selectedClip = useSelectedClip();
  return (
    <View style={styles.screen}>
      <TimelineCanvas />
      {selectedClip ? <ClipTools clip={selectedClip} /> : <RecordingHint />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
