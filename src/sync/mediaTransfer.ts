import { createRemoteKey, type FileDigest } from '@/common/api/media';
import { forEachBlock } from '@/src/domain/tasks/blockTask';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { withFile } from '@/src/storage/files';

import type { Connection } from './apiRequest';
import { CHUNK_BYTES, fetchChunk, fetchUploadOffset, putChunk } from './mediaApi';

export type TransferContext = AudioStorageServices & { connection: Connection };

/** `progress` goes from 0 to 1. */
export type ProgressListener = (progress: number) => void;

async function computeDigest(context: TransferContext, uri: string): Promise<FileDigest> {
  const file = context.fileSystem.openFile(uri, 'read');
  const hasher = context.audioDsp.createMd5Hasher();
  try {
    const byteCount = file.getSize();
    await forEachBlock(byteCount, { signal: context.connection.signal }, (offset, endOffset) =>
      hasher.write(file.read(offset, endOffset - offset)),
    );
    return { md5: hasher.finish(), byteCount };
  } finally {
    hasher.dispose();
    file.close();
  }
}

/** Sends the part of the file that the server lacks, and returns the file's remote key. */
export async function uploadFile(
  context: TransferContext,
  uri: string,
  onProgress?: ProgressListener,
): Promise<string> {
  const { connection, fileSystem } = context;
  const digest = await computeDigest(context, uri);
  let offset = await fetchUploadOffset(connection, digest);
  while (offset < digest.byteCount) {
    const file = fileSystem.openFile(uri, 'read');
    const bytes = withFile(file, () => file.read(offset, CHUNK_BYTES));
    offset = await putChunk(connection, digest, offset, bytes);
    onProgress?.(offset / digest.byteCount);
  }
  return createRemoteKey(digest.md5, digest.byteCount);
}

/** Writes the remote file to `uri`, and returns whether its MD5 is the expected one. */
export async function downloadFile(
  context: TransferContext,
  digest: FileDigest,
  uri: string,
  onProgress?: ProgressListener,
): Promise<boolean> {
  const file = context.fileSystem.createFile(uri);
  const hasher = context.audioDsp.createMd5Hasher();
  try {
    for (let offset = 0; offset < digest.byteCount; offset += CHUNK_BYTES) {
      const endOffset = Math.min(offset + CHUNK_BYTES, digest.byteCount);
      const bytes = await fetchChunk(context.connection, digest, offset, endOffset);
      file.write(offset, bytes);
      hasher.write(bytes);
      onProgress?.(endOffset / digest.byteCount);
    }
    return hasher.finish() === digest.md5;
  } finally {
    hasher.dispose();
    file.close();
  }
}
