import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { toggleSnap } from '@/src/actions/editor/editorSelection';
import { useIsRecorderBusy } from '@/src/hooks/useIsRecorderBusy';
import { useRuntime } from '@/src/hooks/useRuntime';
import { READABLE_WIDTH } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { EDITOR_ICONS } from '../editorIcons';
import { IdleTransport } from './IdleTransport';
import { MetronomeToggle } from './MetronomeToggle';
import { RecordingTransport } from './RecordingTransport';
import { Timecode } from './Timecode';
import { TransportToggle } from './TransportToggle';

export function TransportBar(): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const isRecorderBusy = useIsRecorderBusy();
  const isSnapOn = useStore(runtime.editorStore, (state) => state.isSnapOn);

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <MetronomeToggle />
        <Timecode />
        <TransportToggle
          accessibilityLabel="Snap to grid"
          icon={EDITOR_ICONS.snap}
          hasCircle
          isOn={isSnapOn}
          disabled={isRecorderBusy}
          onPress={() => toggleSnap(runtime)}
        />
      </View>
      <View style={[styles.row, styles.buttons]}>
        {isRecorderBusy ? <RecordingTransport /> : <IdleTransport />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    paddingTop: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: '100%',
    maxWidth: READABLE_WIDTH,
    paddingHorizontal: 14,
  },
  buttons: { height: 62, paddingHorizontal: 23, paddingBottom: 2 },
}));
