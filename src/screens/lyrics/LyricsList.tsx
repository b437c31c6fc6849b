import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { addLine, addSection } from '@/src/actions/lyrics/editLyrics';
import { EmptyState } from '@/src/components/EmptyState';
import { ICONS } from '@/src/components/icons';
import { TextButton } from '@/src/components/TextButton';
import { useRuntime } from '@/src/hooks/useRuntime';
import { getCurrentLine } from '@/src/lyrics/lines';
import { getRhymeColours } from '@/src/lyrics/rhymeScheme';
import { getSectionBlocks, type SectionBlock } from '@/src/lyrics/sectionBlocks';
import { createHeading } from '@/src/lyrics/sectionLabels';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';
import { READABLE_WIDTH } from '@/src/theme/metrics';

import { LineRow } from './LineRow';
import { LineScrollView } from './LineScrollView';
import { LYRICS_ICONS } from './lyricsIcons';
import { NewSectionMenu } from './NewSectionMenu';
import { NotesField } from './NotesField';
import { SectionHeader } from './SectionHeader';
import { SectionMenu } from './SectionMenu';
import { useActiveLineId } from './useActiveLineId';
import { useIsTyping } from './useIsTyping';
import { useLyrics } from './useLyrics';

/** `sectionId` is null for the menu that adds a section. */
type OpenMenu = { sectionId: string | null };

/** Not virtualised: a recycled or unmounted row would take the keyboard with it. */
export function LyricsList(): ReactNode {
  const runtime = useRuntime();
  const lyrics = useLyrics();
  const language = useOpenIdea((idea) => idea.lyricsLanguage);
  const selectedLineId = useStore(runtime.editorStore, (state) => state.selectedLineId);
  const caretRequest = useStore(runtime.editorStore, (state) => state.caretRequest);
  const activeLineId = useActiveLineId(lyrics);
  const isTyping = useIsTyping();
  const [menu, setMenu] = useState<OpenMenu | null>(null);
  const blocks = getSectionBlocks(lyrics);
  const lastSection = blocks.at(-1)?.section;
  const currentLineId = getCurrentLine(lyrics, selectedLineId)?.id;

  const closeMenu = (): void => setMenu(null);
  const openMenu = useCallback((sectionId: string | null) => {
    Keyboard.dismiss();
    setMenu({ sectionId });
  }, []);

  // All rows are siblings, so that a line keeps its input when it moves to another section.
  function renderRows({ section, lines }: SectionBlock): ReactNode[] {
    const rhymeColours = getRhymeColours(lines, language);
    return [
      <SectionHeader key={`section:${section.id}`} section={section} onOpenMenu={openMenu} />,
      ...lines.map(({ id, text, stampSec }, index) => (
        <LineRow
          key={id}
          lineId={id}
          text={text}
          stampSec={stampSec}
          language={language}
          rhymeColour={rhymeColours[index] ?? null}
          isActive={id === activeLineId}
          isCurrent={id === currentLineId}
          caretOffset={id === caretRequest?.lineId ? caretRequest.offset : null}
        />
      )),
    ];
  }

  return (
    <>
      <LineScrollView
        followedLineId={isTyping ? null : activeLineId}
        followAnchor={0.6}
        revealedLineId={selectedLineId}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
      >
        {blocks.flatMap(renderRows)}
        {lastSection ? (
          <View style={styles.buttons}>
            <TextButton
              accessibilityLabel="Add line"
              label="Line"
              icon={ICONS.add}
              onPress={() => addLine(runtime, lastSection.id)}
            />
            <TextButton
              accessibilityLabel="Add section"
              label="Section"
              icon={ICONS.add}
              onPress={() => openMenu(null)}
            />
          </View>
        ) : (
          <EmptyState
            icon={LYRICS_ICONS.lyrics}
            title="No lyrics yet"
            message="Write while the beat plays, or paste a whole song into the first line."
            action={{
              label: 'Start writing',
              onPress: () => addSection(runtime, createHeading('verse', [])),
            }}
          />
        )}
        <NotesField />
      </LineScrollView>
      {menu?.sectionId === null && <NewSectionMenu onClose={closeMenu} />}
      {menu?.sectionId && <SectionMenu sectionId={menu.sectionId} onClose={closeMenu} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', width: '100%', maxWidth: READABLE_WIDTH },
  buttons: { flexDirection: 'row', gap: 20, paddingHorizontal: 14 },
});
