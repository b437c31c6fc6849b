import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  Platform,
  Text,
  View,
  type TextInput,
  type TextInputKeyPressEvent,
  type TextStyle,
} from 'react-native';

import { getLineText, joinWithPreviousLine, setLineText } from '@/src/actions/lyrics/editLyrics';
import {
  clearCaretRequest,
  handleLineBlur,
  handleLineFocus,
} from '@/src/actions/lyrics/lyricsCursor';
import { AppText } from '@/src/components/AppText';
import { TextField } from '@/src/components/TextField';
import { useRuntime } from '@/src/hooks/useRuntime';
import { LineInputFilter } from '@/src/lyrics/LineInputFilter';
import { splitAtRhymeWord } from '@/src/lyrics/rhymeScheme';
import { addAlpha } from '@/src/theme/colors';
import { SIZES } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

const VERTICAL_PADDING = 12;

export type LineInputProps = {
  lineId: string;
  text: string;
  /** Null if the line rhymes with no line near it. */
  rhymeColour: string | null;
  /** The playhead is in this line. */
  isActive: boolean;
  /** Stamp and Rhymes act on this line. */
  isCurrent: boolean;
  /** While not null, the input takes the keyboard and puts its caret there. */
  caretOffset: number | null;
};

/** Android ignores `textDecorationColor`, so only the background shows there. */
function createRhymeStyle(colour: string): TextStyle {
  return {
    backgroundColor: addAlpha(colour, 0.2),
    textDecorationLine: 'underline',
    textDecorationColor: colour,
  };
}

/**
 * An input over an invisible copy of its text, which sets the height and draws the rhyme mark.
 * Styled spans inside the input would disturb the keyboard's composing text on each keystroke.
 */
export function LineInput({
  lineId,
  text,
  rhymeColour,
  isActive,
  isCurrent,
  caretOffset,
}: LineInputProps): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const input = useRef<TextInput>(null);
  const [filter] = useState(() => new LineInputFilter(Platform.OS === 'android'));
  const [before, rhymeWord, after] = rhymeColour ? splitAtRhymeWord(text) : [text || ' ', '', ''];

  useEffect(() => filter.handleValueChange(text), [filter, text]);
  useEffect(() => {
    if (caretOffset === null) return;
    input.current?.focus();
    // iOS sends no event for a selection that the app sets.
    filter.handleSelectionChange({ start: caretOffset, end: caretOffset });
    clearCaretRequest(runtime);
  }, [caretOffset, filter, runtime]);
  // An input that is removed sends no blur event.
  useEffect(() => () => handleLineBlur(runtime, lineId), [lineId, runtime]);

  // Several events can arrive before the next render, so the handlers do not read `text`.
  function handleChangeText(nativeText: string): void {
    setLineText(runtime, lineId, filter.handleChangeText(nativeText, getLineText(runtime, lineId)));
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (!filter.handleKeyPress(event.nativeEvent.key, getLineText(runtime, lineId))) return;
    event.preventDefault();
    joinWithPreviousLine(runtime, lineId);
  }

  return (
    <View collapsable={false} style={styles.container}>
      <AppText
        aria-hidden
        textBreakStrategy="simple"
        style={[styles.copy, isActive && styles.active]}
      >
        {before}
        {rhymeColour && (
          <Text testID="rhyme-mark" style={createRhymeStyle(rhymeColour)}>
            {rhymeWord}
          </Text>
        )}
        {after}
      </AppText>
      <TextField
        ref={input}
        accessibilityLabel={isActive ? 'Lyric line, playing' : 'Lyric line'}
        accessibilityHint={rhymeColour ? 'Rhymes with a nearby line' : undefined}
        placeholder={isCurrent ? 'Write a line' : undefined}
        multiline
        scrollEnabled={false}
        textBreakStrategy="simple"
        autoComplete="off"
        spellCheck={false}
        disableFullscreenUI
        value={text}
        selection={caretOffset === null ? undefined : { start: caretOffset, end: caretOffset }}
        onChangeText={handleChangeText}
        onKeyPress={handleKeyPress}
        onSelectionChange={({ nativeEvent }) => filter.handleSelectionChange(nativeEvent.selection)}
        onFocus={() => handleLineFocus(runtime, lineId)}
        onBlur={() => handleLineBlur(runtime, lineId)}
        style={[styles.input, isActive && styles.active]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, minHeight: SIZES.touchTarget },
  copy: {
    paddingVertical: VERTICAL_PADDING,
    // Android reads the value of `transparent` as no colour, and would draw the text.
    color: addAlpha(colors.surface, 0),
    // An input and a text distribute a line height differently.
    lineHeight: undefined,
  },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    paddingTop: VERTICAL_PADDING,
    paddingBottom: 0,
    paddingHorizontal: 0,
    borderRadius: 0,
    backgroundColor: 'transparent',
    textAlignVertical: 'top',
  },
  // The tighter spacing offsets the wider glyphs, so that the line wraps as it did.
  active: { fontWeight: '600', letterSpacing: -0.3 },
}));
