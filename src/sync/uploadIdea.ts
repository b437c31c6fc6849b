import { missingMediaResponseSchema, type Collection, type RemoteIdea } from '@/common/api/ideas';
import { parseRemoteKey } from '@/common/api/media';
import type { AudioFile } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { FORMAT_VERSION } from '@/common/manifest';
import { joinUri } from '@/src/services/FileSystem';
import { getFileSize } from '@/src/storage/files';
import { getIdeaDirectory } from '@/src/storage/libraryLayout';

import { hasStatus } from './apiRequest';
import { putRemoteIdea } from './ideaApi';
import { uploadFile, type ProgressListener, type TransferContext } from './mediaTransfer';

/**
 * Uploads the cover, each audio file without a remote key, and those in `missingKeys`. A file that
 * the phone has lost keeps its key for as long as the server has it.
 */
async function uploadMedia(
  context: TransferContext,
  idea: Idea,
  missingKeys: (string | null)[],
  onProgress?: ProgressListener,
): Promise<RemoteIdea> {
  const { fileSystem } = context;

  async function uploadIfPresent(
    fileName: string,
    onFileProgress?: ProgressListener,
  ): Promise<string | null> {
    const uri = joinUri(getIdeaDirectory(fileSystem, idea.id), fileName);
    const isPresent = fileSystem.exists(uri) && getFileSize(fileSystem, uri) > 0;
    return isPresent ? uploadFile(context, uri, onFileProgress) : null;
  }

  const coverKey = idea.coverUri && (await uploadIfPresent(idea.coverUri));
  const audioFiles: AudioFile[] = [];
  for (const [index, file] of idea.audioFiles.entries()) {
    const isUploaded = parseRemoteKey(file.remoteKey) && !missingKeys.includes(file.remoteKey);
    const remoteKey = isUploaded
      ? file.remoteKey
      : await uploadIfPresent(file.localPath, (progress) =>
          onProgress?.((index + progress) / idea.audioFiles.length),
        );
    audioFiles.push({ ...file, remoteKey });
  }
  return {
    formatVersion: FORMAT_VERSION,
    idea: { ...idea, audioFiles, syncState: 'synced' },
    coverKey,
  };
}

/**
 * Sends an idea's new media and then the idea, and returns its audio files with their remote keys.
 * It also succeeds if the server keeps a newer version of the idea.
 */
export async function uploadIdea(
  context: TransferContext,
  collection: Collection,
  idea: Idea,
  onProgress?: ProgressListener,
): Promise<AudioFile[]> {
  let document = await uploadMedia(context, idea, [], onProgress);
  try {
    await putRemoteIdea(context.connection, collection, document);
  } catch (error) {
    // A stored key can stem from another account, or from a file that the server has removed.
    if (!hasStatus(error, 422)) throw error;
    const { missingKeys } = missingMediaResponseSchema.parse(error.body);
    document = await uploadMedia(context, document.idea, missingKeys, onProgress);
    await putRemoteIdea(context.connection, collection, document);
  }
  return document.idea.audioFiles;
}
