import type { Folder } from '@/common/ideaSchema';

export const MAX_FOLDER_NAME_LENGTH = 60;

/** Ignores letter case and the Unicode normalization form. */
export function findFolderByName(folders: readonly Folder[], name: string): Folder | undefined {
  const key = name.normalize().toLowerCase();
  return folders.find((folder) => folder.name.normalize().toLowerCase() === key);
}
