import type { Folder, Idea } from '@/common/ideaSchema';

export const MAX_FOLDER_NAME_LENGTH = 60;

/** Ignores letter case and the Unicode normalization form. */
export function findFolderByName(folders: readonly Folder[], name: string): Folder | undefined {
  const key = name.normalize().toLowerCase();
  return folders.find((folder) => folder.name.normalize().toLowerCase() === key);
}

export type FolderSummary = Folder & { ideaCount: number };

export function summarizeFolders(
  folders: readonly Folder[],
  ideas: readonly Idea[],
): FolderSummary[] {
  const ideaCounts = new Map<string | null, number>();
  for (const { folderId } of ideas) ideaCounts.set(folderId, (ideaCounts.get(folderId) ?? 0) + 1);
  return folders.map((folder) => ({ ...folder, ideaCount: ideaCounts.get(folder.id) ?? 0 }));
}
