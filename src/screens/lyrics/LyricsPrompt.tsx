import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';
import { getOrderedLines, hasText } from '@/src/lyrics/lines';
import { SCREEN_MARGIN } from '@/src/theme/metrics';
import { MAX_CONTROL_FONT_SCALE } from '@/src/theme/typography';
import { createThemedStyles } from '@/src/theme/useTheme';

import { LineScrollView, useLineViewRef } from './LineScrollView';
import { useActiveLineId } from './useActiveLineId';
import { useLyrics } from './useLyrics';

type LineProps = { lineId: string; text: string; isActive: boolean; isDimmed: boolean };

const PromptLine = memo(function PromptLine({
  lineId,
  text,
  isActive,
  isDimmed,
}: LineProps): ReactNode {
  const styles = useStyles();
  const viewRef = useLineViewRef(lineId);
  return (
    <View ref={viewRef} collapsable={false}>
      <AppText
        testID={isActive ? 'prompt-current-line' : undefined}
        color={isDimmed ? 'secondaryText' : 'text'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={[styles.line, isActive && styles.activeLine]}
      >
        {text}
      </AppText>
    </View>
  );
});

/** The lyrics to perform from. It follows the stamps, and can be scrolled by hand. */
export function LyricsPrompt(): ReactNode {
  const styles = useStyles();
  const lyrics = useLyrics();
  const lines = useMemo(() => getOrderedLines(lyrics).filter(hasText), [lyrics]);
  const activeLineId = useActiveLineId(lyrics);
  const isShortWindow = useIsShortWindow();
  if (lines.length === 0) return null;

  // With the next line at the bottom, it and the active line both fit even if they wrap.
  const nextLine = lines[lines.findIndex(({ id }) => id === activeLineId) + 1];
  const nextLineId = activeLineId && (nextLine?.id ?? activeLineId);
  return (
    <View style={[styles.prompt, isShortWindow && styles.shortPrompt]}>
      <LineScrollView
        testID="lyrics-prompt"
        followedLineId={nextLineId}
        followAnchor={1}
        contentContainerStyle={styles.content}
      >
        {lines.map(({ id, text }) => (
          <PromptLine
            key={id}
            lineId={id}
            text={text}
            isActive={id === activeLineId}
            isDimmed={activeLineId !== null && id !== activeLineId}
          />
        ))}
      </LineScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  prompt: {
    height: 120,
    paddingVertical: 6,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  shortPrompt: { height: 108, paddingVertical: 0 },
  content: { justifyContent: 'center', paddingHorizontal: SCREEN_MARGIN },
  line: { paddingVertical: 7, lineHeight: 22, textAlign: 'center' },
  activeLine: { fontSize: 20, fontWeight: '700', letterSpacing: -0.4 },
}));
