import type { Folder } from '@/common/ideaSchema';
import { reportError, showNotice } from '@/src/actions/notices';
import { createUuid } from '@/src/domain/ids';
import { findFolderByName } from '@/src/domain/library/folders';
import type { Runtime } from '@/src/state/runtime';
import { writeFolderFile } from '@/src/storage/folderFile';

import { getIdea, updateIdea } from './updateIdea';

function saveFolders(runtime: Runtime, folders: readonly Folder[]): void {
  writeFolderFile(runtime.services.fileSystem, folders);
  runtime.libraryStore.setState({ folders });
}

/** Returns false, and tells the user, if the change could not be saved. */
function updateFolders(
  runtime: Runtime,
  update: (folders: readonly Folder[]) => Folder[],
): boolean {
  try {
    saveFolders(runtime, update(runtime.libraryStore.getState().folders));
    return true;
  } catch (error) {
    reportError(runtime, "Folders couldn't be saved. Free up space, or update Sixteens.", error);
    return false;
  }
}

/** Returns the folder's id, or null if it could not be saved. */
export function addFolder(runtime: Runtime, name: string): string | null {
  const id = createUuid(new Date());
  return updateFolders(runtime, (folders) => [...folders, { id, name }]) ? id : null;
}

export function setFolderName(runtime: Runtime, folderId: string, name: string): void {
  updateFolders(runtime, (folders) =>
    folders.map((folder) => (folder.id === folderId ? { ...folder, name } : folder)),
  );
}

export function selectFolder(runtime: Runtime, selectedFolderId: string | null): void {
  runtime.libraryStore.setState({ selectedFolderId });
}

/** Changes no idea: a `folderId` that matches no folder means the same as null. */
export function removeFolder(runtime: Runtime, folderId: string): void {
  if (runtime.libraryStore.getState().selectedFolderId === folderId) selectFolder(runtime, null);
  updateFolders(runtime, (folders) => folders.filter((folder) => folder.id !== folderId));
}

export function moveIdeas(
  runtime: Runtime,
  ideaIds: readonly string[],
  folderId: string | null,
): void {
  const movedIds = ideaIds.filter((id) => getIdea(runtime, id).folderId !== folderId);
  if (movedIds.length === 0) return;
  for (const ideaId of movedIds) {
    updateIdea(runtime, ideaId, (idea) => ({ ...idea, folderId }));
  }
  const folder = runtime.libraryStore.getState().folders.find(({ id }) => id === folderId);
  showNotice(runtime, folder ? `Moved to “${folder.name}”` : 'Removed from the folder');
}

/**
 * Adds each restored folder that has neither the id nor the name of an existing one. Returns the
 * library's folder id for each restored id. Throws, and changes nothing, if saving fails.
 */
export function mergeFolders(
  runtime: Runtime,
  restoredFolders: readonly Folder[],
): Map<string, string> {
  const existingFolders = runtime.libraryStore.getState().folders;
  const folders = [...existingFolders];
  const folderIds = new Map<string, string>();
  for (const restored of restoredFolders) {
    const match =
      folders.find(({ id }) => id === restored.id) ?? findFolderByName(folders, restored.name);
    if (!match) folders.push(restored);
    folderIds.set(restored.id, (match ?? restored).id);
  }
  if (folders.length > existingFolders.length) saveFolders(runtime, folders);
  return folderIds;
}
