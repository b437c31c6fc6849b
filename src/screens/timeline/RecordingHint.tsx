import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/src/components/AppText';
import { Icon, type IconSource } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import { findBeatLane } from '@/src/domain/arrangement/lanes';
import { hasHeadphones } from '@/src/domain/audioRoutes';
import { useRuntime } from '@/src/hooks/useRuntime';
import { EDITOR_ICONS } from '@/src/screens/editor/editorIcons';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';
import { SCREEN_MARGIN } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

const HINTS = {
  clipping: { icon: ICONS.warning, text: 'Too loud. Move back from the microphone.' },
  silent: { icon: ICONS.microphoneOff, text: 'No sound is reaching the microphone.' },
  beatLane: { icon: ICONS.microphone, text: 'A take on this lane replaces the beat.' },
  punchIn: { icon: EDITOR_ICONS.punchIn, text: 'Punch-in records between the red markers.' },
  click: { icon: ICONS.headphones, text: 'Use headphones to hear the click in a take.' },
  speaker: { icon: ICONS.headphones, text: 'Headphones keep the beat out of your take.' },
} satisfies Record<string, { icon: IconSource; text: string }>;

/** One line with the most urgent fact about the next or the running take, if there is one. */
export function RecordingHint(): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const inputWarning = useStore(runtime.recordingStore, (state) => state.inputWarning);
  const isPunchInOn = useStore(runtime.editorStore, (state) => state.isPunchInOn);
  const isOnSpeaker = useStore(runtime.deviceStore, ({ route }) => !hasHeadphones(route));
  const isMetronomeOn = useStore(runtime.editorStore, (state) => state.isMetronomeOn);
  const hasClips = useOpenIdea((idea) => idea.clips.length > 0);
  const hasLoopRegion = useOpenIdea((idea) => idea.loopRegion !== null);
  const selectedLaneId = useStore(runtime.editorStore, (state) => state.selectedLaneId);
  const isBeatLaneSelected = useOpenIdea((idea) => findBeatLane(idea)?.id === selectedLaneId);

  const hint =
    (inputWarning && HINTS[inputWarning]) ||
    (isBeatLaneSelected && hasClips && HINTS.beatLane) ||
    (isPunchInOn && hasLoopRegion && HINTS.punchIn) ||
    (isOnSpeaker && isMetronomeOn && HINTS.click) ||
    (isOnSpeaker && hasClips && HINTS.speaker);
  if (!hint) return null;

  const color = inputWarning ? 'warning' : 'secondaryText';
  return (
    <View accessible accessibilityRole={inputWarning ? 'alert' : 'text'} style={styles.hint}>
      <Icon icon={hint.icon} size={16} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {hint.text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  text: { flexShrink: 1 },
}));
