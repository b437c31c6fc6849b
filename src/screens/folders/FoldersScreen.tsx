import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { addFolder, selectFolder } from '@/src/actions/library/folders';
import { EmptyState } from '@/src/components/EmptyState';
import { ICONS } from '@/src/components/icons';
import { LargeTitleScreen } from '@/src/components/LargeTitleScreen';
import { FolderNameDialog } from '@/src/components/library/FolderNameDialog';
import { LIBRARY_ICONS } from '@/src/components/library/libraryIcons';
import { RoundButton } from '@/src/components/RoundButton';
import { Row } from '@/src/components/Row';
import { RowGroup } from '@/src/components/RowGroup';
import { summarizeFolders } from '@/src/domain/library/folders';
import { useRuntime } from '@/src/hooks/useRuntime';
import { listActiveIdeas, listDeletedIdeas } from '@/src/state/libraryStore';

import { FolderRow } from './FolderRow';

export function FoldersScreen(): ReactNode {
  const runtime = useRuntime();
  const library = useStore(runtime.libraryStore);
  const [isNaming, setIsNaming] = useState(false);
  const ideas = listActiveIdeas(library);
  const folders = summarizeFolders(library.folders, ideas);

  function openFolder(folderId: string | null): void {
    selectFolder(runtime, folderId);
    router.dismissTo('/');
  }

  const newFolderButton = (
    <RoundButton
      accessibilityLabel="New folder"
      icon={LIBRARY_ICONS.newFolder}
      onPress={() => setIsNaming(true)}
    />
  );

  return (
    <>
      <LargeTitleScreen title="Folders" trailing={folders.length > 0 && newFolderButton}>
        <RowGroup>
          <Row
            title="All Ideas"
            icon={LIBRARY_ICONS.waveform}
            value={String(ideas.length)}
            hasChevron
            onPress={() => openFolder(null)}
          />
          <Row
            title="Recently Deleted"
            icon={ICONS.delete}
            value={String(listDeletedIdeas(library).length)}
            hasChevron
            onPress={() => router.navigate('/recently-deleted')}
          />
        </RowGroup>
        {folders.length > 0 ? (
          <RowGroup title="My folders">
            {folders.map((folder) => (
              <FolderRow key={folder.id} folder={folder} onOpen={() => openFolder(folder.id)} />
            ))}
          </RowGroup>
        ) : (
          <EmptyState
            icon={LIBRARY_ICONS.folder}
            title="No folders yet"
            message="Keep a mixtape or your hooks together."
            action={{ label: 'New folder', onPress: () => setIsNaming(true) }}
          />
        )}
      </LargeTitleScreen>
      {isNaming && (
        <FolderNameDialog
          onSubmit={(name) => addFolder(runtime, name)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
