import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Folder } from '@/common/ideaSchema';
import { findFolderByName, MAX_FOLDER_NAME_LENGTH } from '@/src/domain/library/folders';
import { useRuntime } from '@/src/hooks/useRuntime';

import { PromptDialog } from '../PromptDialog';

type Props = {
  /** The folder to rename. Without it, the dialog names a new folder. */
  folder?: Folder;
  onSubmit: (name: string) => void;
  onClose: () => void;
};

export function FolderNameDialog({ folder, ...dialogProps }: Props): ReactNode {
  const folders = useStore(useRuntime().libraryStore, (library) => library.folders);
  const [typedName, setTypedName] = useState('');
  const otherFolders = folders.filter(({ id }) => id !== folder?.id);
  const isInUse = (name: string): boolean => findFolderByName(otherFolders, name) !== undefined;

  return (
    <PromptDialog
      {...dialogProps}
      title={folder ? 'Rename Folder' : 'New Folder'}
      message={isInUse(typedName) ? 'Another folder has this name.' : undefined}
      fieldLabel="Folder name"
      initialText={folder?.name}
      inputProps={{
        maxLength: MAX_FOLDER_NAME_LENGTH,
        onChange: (event) => setTypedName(event.nativeEvent.text.trim()),
      }}
      isValid={(name) => name !== '' && !isInUse(name)}
      confirmLabel={folder ? 'Save' : 'Create'}
    />
  );
}
