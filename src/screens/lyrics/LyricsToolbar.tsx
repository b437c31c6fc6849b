import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { clearCurrentStamp, selectCurrentLine } from '@/src/actions/lyrics/editLyrics';
import { RoundButton } from '@/src/components/RoundButton';
import { useRuntime } from '@/src/hooks/useRuntime';
import { getCurrentLine } from '@/src/lyrics/lines';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';
import { READABLE_WIDTH, SCREEN_MARGIN } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { CompactTransport } from './CompactTransport';
import { LYRICS_ICONS } from './lyricsIcons';
import { RhymePanel } from './RhymePanel';
import { StampButton } from './StampButton';
import { ToolbarButton } from './ToolbarButton';
import { useIsTyping } from './useIsTyping';

/** The actions for the current line. It sits above the transport bar or the keyboard. */
export function LyricsToolbar(): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const isTyping = useIsTyping();
  const selectedLineId = useStore(runtime.editorStore, (state) => state.selectedLineId);
  const stampSec = useOpenIdea((idea) => getCurrentLine(idea, selectedLineId)?.stampSec ?? null);
  const [areRhymesOpen, setAreRhymesOpen] = useState(false);

  function toggleRhymes(): void {
    selectCurrentLine(runtime);
    setAreRhymesOpen(!areRhymesOpen);
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.content}>
        {areRhymesOpen && <RhymePanel />}
        <View style={[styles.buttons, isTyping && styles.typingButtons]}>
          {isTyping ? (
            <CompactTransport />
          ) : (
            <RoundButton
              accessibilityLabel="Clear stamp"
              icon={LYRICS_ICONS.clearStamp}
              iconSize={20}
              color="accentOnTint"
              disabled={stampSec === null}
              onPress={() => clearCurrentStamp(runtime)}
            />
          )}
          <StampButton />
          <ToolbarButton
            label="Rhymes"
            icon={isTyping ? undefined : LYRICS_ICONS.rhymes}
            variant={areRhymesOpen ? 'outlined' : 'secondary'}
            aria-expanded={areRhymesOpen}
            onPress={toggleRhymes}
          />
          {isTyping && (
            <RoundButton
              accessibilityLabel="Hide keyboard"
              icon={LYRICS_ICONS.hideKeyboard}
              variant="plain"
              onPress={() => Keyboard.dismiss()}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
    backgroundColor: colors.inset,
  },
  content: { alignSelf: 'center', width: '100%', maxWidth: READABLE_WIDTH },
  buttons: { flexDirection: 'row', gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10 },
  typingButtons: { gap: 6, paddingHorizontal: 6, paddingVertical: 6 },
}));
