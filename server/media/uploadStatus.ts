import {
  UPLOAD_LENGTH_HEADER,
  UPLOAD_OFFSET_HEADER,
  type UploadStatus,
} from '../../common/api/media';
import type { MediaRecord, MediaRepository } from '../Repositories';
import type { MediaStore } from './MediaStore';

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

/**
 * The offset of an incomplete upload is its file's size, so it survives a killed replica. It stays
 * below the total until the upload is verified: resending the last byte repeats the verification.
 */
export async function getUploadStatus(
  mediaStore: MediaStore,
  record: MediaRecord,
): Promise<UploadStatus> {
  const totalBytes = record.byteCount;
  const maxOffset = record.isComplete ? totalBytes : totalBytes - 1;
  return { receivedBytes: Math.min(await mediaStore.getSize(record), maxOffset), totalBytes };
}

export function createUploadHeaders(status: UploadStatus): Record<string, string> {
  return {
    [UPLOAD_OFFSET_HEADER]: String(status.receivedBytes),
    [UPLOAD_LENGTH_HEADER]: String(status.totalBytes),
  };
}
