import type { Folder, Idea } from '@/common/ideaSchema';
import { FORMAT_VERSION } from '@/common/manifest';
import { copyIdeaWithId } from '@/src/domain/library/ideaCopy';
import { getZipByteCount, type ZipEntry } from '@/src/export/zip/writeZip';
import { joinUri, type FileSystem } from '@/src/services/FileSystem';
import { getIdeaDirectory } from '@/src/storage/libraryLayout';

import { checkLimit, MAX_MANIFEST_BYTES } from './limits';
import {
  ARCHIVE_MANIFEST_NAME,
  createManifestEntry,
  getBackupIdeaPrefix,
  IDEA_MANIFEST_NAME,
} from './manifests';
import { listIntactFileNames, listMediaFiles } from './mediaFiles';
import { validateIdea } from './validateIdea';

/** With its manifest, a part stays under 4 GB, which needs no ZIP64 and fits on a FAT32 drive. */
export const MAX_PART_BYTES = 4e9 - MAX_MANIFEST_BYTES;
/** Leaves room for the metadata entries that macOS adds when it zips the files again. */
const MAX_PART_ENTRY_COUNT = 20_000;

/** One idea as zip entries. */
export type BackupItem = {
  id: string;
  name: string;
  byteCount: number;
  hasMissingFiles: boolean;
  entries: ZipEntry[];
};

/** Throws `InvalidArchiveError` for an idea that could not be restored. */
export function createBackupItem(fileSystem: FileSystem, storedIdea: Idea): BackupItem {
  const { id, name } = storedIdea;
  // A copy has no sync state and no remote keys, which belong to an account.
  const idea = copyIdeaWithId(storedIdea, id);
  validateIdea(idea);
  const directory = getIdeaDirectory(fileSystem, id);
  const fileNames = listIntactFileNames(fileSystem, directory, idea);
  const missingFileNames = listMediaFiles(idea)
    .map((mediaFile) => mediaFile.name)
    .filter((fileName) => !fileNames.includes(fileName));

  const prefix = getBackupIdeaPrefix(id);
  const manifest = { formatVersion: FORMAT_VERSION, idea, missingFileNames } as const;
  const entries = [
    createManifestEntry(prefix + IDEA_MANIFEST_NAME, manifest),
    ...fileNames.map((fileName) => ({
      name: prefix + fileName,
      uri: joinUri(directory, fileName),
    })),
  ];
  const byteCount = getZipByteCount(fileSystem, entries);
  checkLimit('byteCount', byteCount, MAX_PART_BYTES);
  return { id, name, byteCount, hasMissingFiles: missingFileNames.length > 0, entries };
}

/** An idea is never split, so one that exceeds `maxPartBytes` gets a part of its own. */
function groupItems(items: BackupItem[], maxPartBytes: number): BackupItem[][] {
  const groups: BackupItem[][] = [];
  let byteCount = 0;
  let entryCount = 0;
  for (const item of items) {
    byteCount += item.byteCount;
    entryCount += item.entries.length;
    if (groups.length === 0 || byteCount > maxPartBytes || entryCount > MAX_PART_ENTRY_COUNT) {
      groups.push([]);
      byteCount = item.byteCount;
      entryCount = item.entries.length;
    }
    groups.at(-1)!.push(item);
  }
  return groups;
}

/** Returns the entries of each zip of a backup. Each has its own manifest, with all folders. */
export function planBackupParts(
  items: BackupItem[],
  folders: readonly Folder[],
  maxPartBytes: number,
): ZipEntry[][] {
  const createdAt = new Date().toISOString();
  return groupItems(items, maxPartBytes).map((group, index, groups) => [
    createManifestEntry(ARCHIVE_MANIFEST_NAME, {
      formatVersion: FORMAT_VERSION,
      kind: 'backup',
      createdAt,
      partNumber: index + 1,
      partCount: groups.length,
      folders: [...folders],
      ideas: group.map(({ id, name, byteCount }) => ({ id, name, byteCount })),
    }),
    ...group.flatMap((item) => item.entries),
  ]);
}
