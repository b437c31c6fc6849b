import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { setNoteBody } from '@/src/actions/lyrics/editLyrics';
import { AppPressable } from '@/src/components/AppPressable';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { Sheet } from '@/src/components/Sheet';
import { TextField } from '@/src/components/TextField';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';
import { RADII, SCREEN_MARGIN, SIZES } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { LYRICS_ICONS } from './lyricsIcons';

/** The start of the idea's note. A tap opens all of it for editing, above the keyboard. */
export function NotesField(): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const body = useOpenIdea((idea) => idea.note.body);
  const [isEditing, setIsEditing] = useState(false);
  const previewText = body.trim();

  function openEditor(): void {
    Keyboard.dismiss();
    setIsEditing(true);
  }

  return (
    <>
      <AppPressable
        accessibilityLabel={previewText ? `Notes, ${previewText}` : 'Notes'}
        onPress={openEditor}
        style={styles.preview}
      >
        <Icon icon={LYRICS_ICONS.notes} size={20} color="secondaryText" />
        <AppText
          variant="secondary"
          color={previewText ? 'text' : 'secondaryText'}
          numberOfLines={4}
          style={styles.text}
        >
          {previewText || 'Notes'}
        </AppText>
      </AppPressable>
      {isEditing && (
        <Sheet title="Notes" onClose={() => setIsEditing(false)}>
          <TextField
            accessibilityLabel="Note text"
            placeholder="Flow, melody, what to try next"
            autoFocus
            multiline
            value={body}
            onChangeText={(text) => setNoteBody(runtime, text)}
            style={styles.input}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    flexDirection: 'row',
    gap: 8,
    minHeight: SIZES.touchTarget,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 12,
    padding: 12,
    borderRadius: RADII.card,
    backgroundColor: colors.inset,
  },
  text: { flex: 1 },
  input: { height: 200, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
}));
