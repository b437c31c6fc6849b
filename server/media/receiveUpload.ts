import { createHash } from 'node:crypto';

import type { UploadStatus } from '../../common/api/media';
import type { Dependencies } from '../Dependencies';
import { HttpError } from '../http/HttpError';
import type { MediaRecord } from '../Repositories';
import {
  completeUpload,
  discardUpload,
  extendReservation,
  resumeUpload,
  startUpload,
} from './uploadRecords';
import type { UploadRequest } from './uploadRequest';
import { getUploadStatus, type MediaKey } from './uploadStatus';

/** Hashes the stored file, because its ranges may have been written by different replicas. */
async function verifyUpload(
  dependencies: Dependencies,
  record: MediaRecord,
): Promise<UploadStatus> {
  const { byteCount } = record;
  const hash = createHash('md5');
  const stream = await dependencies.mediaStore.openFile(record, { start: 0, end: byteCount - 1 });
  for await (const chunk of stream) hash.update(chunk);
  const md5 = hash.digest('hex');

  if (record.md5 !== null && record.md5 !== md5) {
    await discardUpload(dependencies, record);
    throw new HttpError(422, 'The file was damaged during the upload. Try again.');
  }
  await completeUpload(dependencies, { ...record, md5 });
  return { receivedBytes: byteCount, totalBytes: byteCount };
}

/** Receives a whole file of unknown size. It cannot be resumed, so a failure discards it. */
async function receiveUnsizedFile(
  dependencies: Dependencies,
  record: MediaRecord,
  body: AsyncIterable<Uint8Array>,
): Promise<UploadStatus> {
  let byteCount = 0;
  let reservedBytes = record.byteCount;
  async function* readWithinQuota(): AsyncGenerator<Uint8Array> {
    for await (const chunk of body) {
      byteCount += chunk.length;
      if (byteCount > reservedBytes) {
        reservedBytes = await extendReservation(dependencies, record, byteCount);
      }
      yield chunk;
    }
  }

  try {
    await dependencies.mediaStore.writeFile(record, 0, readWithinQuota());
  } catch (error) {
    await discardUpload(dependencies, record);
    throw error;
  }
  return verifyUpload(dependencies, { ...record, byteCount });
}

/**
 * A range is written at its own offset and without a lock. Ranges of one upload may overlap, as
 * they do when a client resumes while another replica still drains its broken connection: both
 * then write the same bytes to the same position.
 */
export async function receiveUpload(
  dependencies: Dependencies,
  key: MediaKey,
  request: UploadRequest,
): Promise<UploadStatus> {
  const { mediaStore } = dependencies;
  const { start, bodyBytes, body } = request;
  const record =
    start === 0
      ? await startUpload(dependencies, key, request)
      : await resumeUpload(dependencies, key, request);
  if (record.isComplete) return getUploadStatus(mediaStore, record);
  if (bodyBytes === null) return receiveUnsizedFile(dependencies, record, body);

  await mediaStore.writeFile(record, start, body);
  const isLastRange = start + bodyBytes === record.byteCount;
  return isLastRange ? verifyUpload(dependencies, record) : getUploadStatus(mediaStore, record);
}
