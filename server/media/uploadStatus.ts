import {
  UPLOAD_LENGTH_HEADER,
  UPLOAD_OFFSET_HEADER,
  type UploadStatus,
} from '../../common/api/media';
import type { MediaRecord, MediaRepository } from '../Repositories';
import { type MediaStore, MissingFileError } from './MediaStore';

export type MediaKey = { userId: string; remoteKey: string };

/** Both exist while a new upload is replacing a complete file. */
type MediaRecords = { file?: MediaRecord; upload?: MediaRecord };

export async function findMedia(media: MediaRepository, key: MediaKey): Promise<MediaRecords> {
  const records = await media.listByKeys(key.userId, [key.remoteKey]);
  return {
    file: records.find((record) => record.isComplete),
    upload: records.find((record) => !record.isComplete),
  };
}

/** A truncated file counts as missing, so that a client uploads it again from byte 0. */
export async function checkStoredSize(mediaStore: MediaStore, file: MediaRecord): Promise<void> {
  const storedBytes = await mediaStore.getSize(file);
  if (storedBytes < file.byteCount) {
    throw new MissingFileError(`file ${file.id} has ${storedBytes} of ${file.byteCount} bytes`);
  }
}

/**
 * The offset of an incomplete upload is its file's size, so it survives a killed replica. It stays
 * below the total until the upload is verified: resending the last byte repeats the verification.
 */
export async function getUploadStatus(
  mediaStore: MediaStore,
  record: MediaRecord,
): Promise<UploadStatus> {
  const totalBytes = record.byteCount;
  if (record.isComplete) {
    await checkStoredSize(mediaStore, record);
    return { receivedBytes: totalBytes, totalBytes };
  }
  return { receivedBytes: Math.min(await mediaStore.getSize(record), totalBytes - 1), totalBytes };
}

export function createUploadHeaders(status: UploadStatus): Record<string, string> {
  return {
    [UPLOAD_OFFSET_HEADER]: String(status.receivedBytes),
    [UPLOAD_LENGTH_HEADER]: String(status.totalBytes),
  };
}
