import { z } from 'zod';

import { folderSchema, type Folder } from '@/common/ideaSchema';
import { FORMAT_VERSION, parseVersionedJson, type ParseResult } from '@/common/manifest';
import type { FileSystem } from '@/src/services/FileSystem';

import { RevisionedFile } from './RevisionedFile';

const folderDocumentSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  folders: z.array(folderSchema),
});

function openFolderFile(fileSystem: FileSystem): RevisionedFile {
  return new RevisionedFile(fileSystem, fileSystem.documentDirectory, 'folders');
}

function parseFolderDocument(text: string): ParseResult<{ folders: Folder[] }> {
  return parseVersionedJson(text, folderDocumentSchema);
}

/** Returns no folders if no revision is readable. */
export function readFolderFile(fileSystem: FileSystem): Folder[] {
  const result = openFolderFile(fileSystem).read(parseFolderDocument);
  return result.status === 'valid' ? result.value.folders : [];
}

/** Throws, and changes nothing, if the stored document has a newer format. */
export function writeFolderFile(fileSystem: FileSystem, folders: readonly Folder[]): void {
  const file = openFolderFile(fileSystem);
  if (file.read(parseFolderDocument).status === 'newerFormat') {
    throw new Error(`the stored folders have a formatVersion above ${FORMAT_VERSION}`);
  }
  file.write(
    JSON.stringify(folderDocumentSchema.parse({ formatVersion: FORMAT_VERSION, folders })),
  );
}
