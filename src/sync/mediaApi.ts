import {
  createRemoteKey,
  MD5_HEADER,
  UPLOAD_OFFSET_HEADER,
  uploadStatusSchema,
  type FileDigest,
} from '@/common/api/media';

import {
  hasStatus,
  sendApiRequest,
  TRANSFER_TIMEOUT_MS,
  UnreachableError,
  type Connection,
} from './apiRequest';

/** The most media that is in memory at a time. It arrives within the timeout at 50 kbit/s. */
export const CHUNK_BYTES = 512 * 1024;

function getMediaUrl({ md5, byteCount }: FileDigest): string {
  return `/media/${createRemoteKey(md5, byteCount)}`;
}

/** Returns the number of bytes of the file that the server has. */
export async function fetchUploadOffset(connection: Connection, file: FileDigest): Promise<number> {
  try {
    const response = await sendApiRequest(connection, { method: 'HEAD', url: getMediaUrl(file) });
    const offset = Number(response.headers[UPLOAD_OFFSET_HEADER]);
    return uploadStatusSchema.shape.receivedBytes.parse(offset);
  } catch (error) {
    // A response to HEAD has no body, so the reason for a 403 comes from the PUT that follows.
    if (hasStatus(error, 403, 404)) return 0;
    throw error;
  }
}

/** Returns the offset at which the upload continues. */
export async function putChunk(
  connection: Connection,
  file: FileDigest,
  offset: number,
  bytes: Uint8Array,
): Promise<number> {
  const response = await sendApiRequest(connection, {
    method: 'PUT',
    url: getMediaUrl(file),
    headers: {
      'Content-Type': 'application/octet-stream',
      'Content-Range': `bytes ${offset}-${offset + bytes.length - 1}/${file.byteCount}`,
      [MD5_HEADER]: file.md5,
    },
    // A copy, because `bytes` can be a view of a larger buffer.
    data: bytes.slice().buffer,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  return uploadStatusSchema.parse(response.data).receivedBytes;
}

/** `endOffset` is exclusive. */
export async function fetchChunk(
  connection: Connection,
  file: FileDigest,
  offset: number,
  endOffset: number,
): Promise<Uint8Array> {
  const response = await sendApiRequest(connection, {
    method: 'GET',
    url: getMediaUrl(file),
    headers: { Range: `bytes=${offset}-${endOffset - 1}` },
    responseType: 'arraybuffer',
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  const bytes = new Uint8Array(response.data as ArrayBuffer);
  // On Android, Expo's `fetch` resolves with the partial body of a broken connection.
  if (bytes.length !== endOffset - offset) {
    throw new UnreachableError(
      `the range from ${offset} to ${endOffset} arrived as ${bytes.length} bytes`,
    );
  }
  return bytes;
}
