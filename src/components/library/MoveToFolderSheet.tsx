import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Idea } from '@/common/ideaSchema';
import { addFolder, moveIdeas } from '@/src/actions/library/folders';
import { formatCount } from '@/src/domain/text/quantities';
import { useRuntime } from '@/src/hooks/useRuntime';

import { RadioRow } from '../RadioRow';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { FolderNameDialog } from './FolderNameDialog';
import { LIBRARY_ICONS } from './libraryIcons';

type Props = { ideas: readonly Idea[]; onMoved?: () => void; onClose: () => void };

export function MoveToFolderSheet({ ideas, onMoved, onClose }: Props): ReactNode {
  const runtime = useRuntime();
  const folders = useStore(runtime.libraryStore, (library) => library.folders);
  const [isNaming, setIsNaming] = useState(false);
  const ideaIds = ideas.map((idea) => idea.id);
  const isInFolder = (idea: Idea): boolean => folders.some(({ id }) => id === idea.folderId);

  function moveToFolder(folderId: string | null): void {
    onClose();
    moveIdeas(runtime, ideaIds, folderId);
    onMoved?.();
  }

  function moveToNewFolder(name: string): void {
    const folderId = addFolder(runtime, name);
    if (folderId !== null) moveToFolder(folderId);
  }

  if (isNaming) return <FolderNameDialog onSubmit={moveToNewFolder} onClose={onClose} />;
  return (
    <Sheet
      title="Move to Folder"
      subtitle={ideas.length === 1 ? ideas[0]!.name : formatCount(ideas.length, 'idea')}
      contentStyle={styles.content}
      onClose={onClose}
    >
      <RadioRow
        title="No Folder"
        icon={LIBRARY_ICONS.waveform}
        isChecked={!ideas.some(isInFolder)}
        onPress={() => moveToFolder(null)}
      />
      {folders.map(({ id, name }) => (
        <RadioRow
          key={id}
          title={name}
          icon={LIBRARY_ICONS.folder}
          isChecked={ideas.every((idea) => idea.folderId === id)}
          onPress={() => moveToFolder(id)}
        />
      ))}
      <Row title="New Folder" icon={LIBRARY_ICONS.newFolder} onPress={() => setIsNaming(true)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 0 } });
