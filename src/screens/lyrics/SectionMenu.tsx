import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { editIdea, type IdeaEdit } from '@/src/actions/editor/editIdea';
import { addLine } from '@/src/actions/lyrics/editLyrics';
import { ICONS } from '@/src/components/icons';
import { Row } from '@/src/components/Row';
import { Sheet } from '@/src/components/Sheet';
import { useRuntime } from '@/src/hooks/useRuntime';
import { getSectionBlocks } from '@/src/lyrics/sectionBlocks';
import {
  deleteSection,
  duplicateSection,
  moveSection,
  renameSection,
} from '@/src/lyrics/sectionEdits';
import { EDITOR_ICONS } from '@/src/screens/editor/editorIcons';

import { SectionNameDialog } from './SectionNameDialog';
import { useLyrics } from './useLyrics';

type Props = { sectionId: string; onClose: () => void };

/** Stays open for moves, which are often made several times in a row. */
export function SectionMenu({ sectionId, onClose }: Props): ReactNode {
  const runtime = useRuntime();
  const blocks = getSectionBlocks(useLyrics());
  const [isRenaming, setIsRenaming] = useState(false);
  const index = blocks.findIndex(({ section }) => section.id === sectionId);
  const label = blocks[index]?.section.label;
  if (label === undefined) return null;

  function moveBy(offset: number): void {
    editIdea(runtime, (idea) => moveSection(idea, sectionId, index + offset));
  }

  function closeAndEdit(edit: IdeaEdit): void {
    onClose();
    editIdea(runtime, edit);
  }

  function handleAddLine(): void {
    onClose();
    addLine(runtime, sectionId);
  }

  if (isRenaming) {
    return (
      <SectionNameDialog
        title="Rename Section"
        initialText={label}
        confirmLabel="Save"
        onSubmit={(name) => editIdea(runtime, (idea) => renameSection(idea, sectionId, name))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={label}
      subtitle={`Section ${index + 1} of ${blocks.length}`}
      onClose={onClose}
      contentStyle={styles.content}
    >
      <Row title="Add Line" icon={ICONS.add} onPress={handleAddLine} />
      <Row title="Rename" icon={ICONS.rename} onPress={() => setIsRenaming(true)} />
      <Row
        title="Duplicate"
        icon={ICONS.duplicate}
        onPress={() => closeAndEdit((idea) => duplicateSection(idea, sectionId))}
      />
      <Row
        title="Move Up"
        icon={EDITOR_ICONS.moveUp}
        disabled={index === 0}
        onPress={() => moveBy(-1)}
      />
      <Row
        title="Move Down"
        icon={EDITOR_ICONS.moveDown}
        disabled={index === blocks.length - 1}
        onPress={() => moveBy(1)}
      />
      <Row
        title="Delete Section"
        icon={ICONS.delete}
        isDestructive
        onPress={() => closeAndEdit((idea) => deleteSection(idea, sectionId))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 0 } });
