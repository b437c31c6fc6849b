import type { Idea } from '@/common/ideaSchema';
import { yieldToEventLoop } from '@/src/domain/tasks/yieldToEventLoop';
import { joinUri, type FileSystem } from '@/src/services/FileSystem';

import { getFileSize, hasFreeSpace, withFile } from './files';
import { getAudioUri, getIdeaDirectory, getPeaksUri } from './libraryLayout';

const CHUNK_BYTES = 4 * 2 ** 20;

function listMediaUris(idea: Idea, directory: string): string[] {
  const uris = idea.audioFiles.flatMap((audioFile) => [
    getAudioUri(directory, audioFile),
    getPeaksUri(directory, audioFile),
  ]);
  return idea.coverUri === null ? uris : [...uris, joinUri(directory, idea.coverUri)];
}

async function copyFile(fileSystem: FileSystem, uri: string, targetUri: string): Promise<void> {
  const byteCount = getFileSize(fileSystem, uri);
  if (!hasFreeSpace(fileSystem, byteCount)) {
    throw new Error(`byteCount (${byteCount}) of ${uri} exceeds the free space`);
  }
  fileSystem.createFile(targetUri).close();
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
    const bytes = withFile(fileSystem.openFile(uri, 'read'), (file) =>
      file.read(offset, CHUNK_BYTES),
    );
    withFile(fileSystem.openFile(targetUri, 'readWrite'), (file) => file.write(offset, bytes));
    await yieldToEventLoop();
  }
}

/** Copies the idea's audio, peaks and cover. A file that is missing is missing in the copy too. */
export async function copyIdeaMedia(
  fileSystem: FileSystem,
  idea: Idea,
  targetDirectory: string,
): Promise<void> {
  const sourceUris = listMediaUris(idea, getIdeaDirectory(fileSystem, idea.id));
  const targetUris = listMediaUris(idea, targetDirectory);
  fileSystem.createDirectory(targetDirectory);
  for (const [index, uri] of sourceUris.entries()) {
    if (fileSystem.exists(uri)) await copyFile(fileSystem, uri, targetUris[index]!);
  }
}
