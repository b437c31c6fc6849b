import { useState, type ReactNode } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { stampCurrentLine } from '@/src/actions/lyrics/editLyrics';
import { formatShortTimecode } from '@/src/domain/text/formatting';
import { useRuntime } from '@/src/hooks/useRuntime';
import { usePlayhead } from '@/src/screens/editor/usePlayhead';

import { LYRICS_ICONS } from './lyricsIcons';
import { ToolbarButton } from './ToolbarButton';

/** Shows the playhead in whole seconds, so it renders once a second. */
export function StampButton(): ReactNode {
  const runtime = useRuntime();
  const { positionSec } = usePlayhead();
  const [timeText, setTimeText] = useState(formatShortTimecode(0));
  useAnimatedReaction(
    () => formatShortTimecode(positionSec.get()),
    (text, previousText) => {
      if (text !== previousText) scheduleOnRN(setTimeText, text);
    },
  );
  return (
    <ToolbarButton
      label={`Stamp ${timeText}`}
      icon={LYRICS_ICONS.stamp}
      variant="filled"
      onPress={() => stampCurrentLine(runtime)}
    />
  );
}
