import { copyIdeaWithId } from '@/src/domain/library/ideaCopy';
import type { FileSystem } from '@/src/services/FileSystem';

import { extractMedia } from './extractMedia';
import {
  backupIdeaManifestSchema,
  getBackupIdeaPrefix,
  IDEA_MANIFEST_NAME,
  readManifestEntry,
  type BackupManifest,
} from './manifests';
import { listMediaFiles } from './mediaFiles';
import type { ZipDirectory } from './readArchive';
import type { RestorableIdea, RestoreSource } from './RestoreSource';
import { validateIdea } from './validateIdea';

async function loadBackupIdea(
  fileSystem: FileSystem,
  { zip, prefix: rootPrefix }: ZipDirectory,
  ideaId: string,
): Promise<RestorableIdea> {
  const prefix = rootPrefix + getBackupIdeaPrefix(ideaId);
  const manifest = await readManifestEntry(
    zip,
    prefix + IDEA_MANIFEST_NAME,
    backupIdeaManifestSchema,
  );
  const idea = copyIdeaWithId(manifest.idea, ideaId.toLowerCase());
  validateIdea(idea);
  const missingFileNames = new Set(manifest.missingFileNames);
  const mediaFiles = listMediaFiles(idea).filter(({ name }) => !missingFileNames.has(name));
  return {
    idea,
    fileNames: mediaFiles.map(({ name }) => name),
    stageFiles: (directory, control) =>
      extractMedia(fileSystem, { zip, prefix }, mediaFiles, directory, control),
  };
}

export function createZipRestoreSource(
  fileSystem: FileSystem,
  root: ZipDirectory,
  { folders, ideas }: BackupManifest,
): RestoreSource {
  const items = ideas.map(({ id, name, byteCount }) => ({
    name,
    byteCount,
    loadIdea: () => loadBackupIdea(fileSystem, root, id),
  }));
  return { folders, items };
}
