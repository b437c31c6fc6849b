import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { checkQuota, getUsage } from '../accounts/quota';
import { runWithUserLock } from '../accounts/userLock';
import type { Dependencies } from '../Dependencies';
import { HttpError } from '../http/HttpError';
import type { MediaRecord, Repositories } from '../Repositories';
import type { UploadRequest } from './uploadRequest';
import { createUploadHeaders, findMedia, getUploadStatus, type MediaKey } from './uploadStatus';

/** How long after its last request an upload waits to be finished and referred to by an idea. */
const RETENTION_DAYS = 7;

/** An upload of unknown size reserves the quota in steps of this size. */
const RESERVATION_STEP_BYTES = 8 * 2 ** 20;

export function createSupersededError(): HttpError {
  return new HttpError(409, 'Another upload of this file has replaced this one.');
}

function createOffsetError(receivedBytes: number, totalBytes: number): HttpError {
  return new HttpError(409, `This upload continues at byte ${receivedBytes}.`, {
    headers: createUploadHeaders({ receivedBytes, totalBytes }),
  });
}

/** Returns the bytes that are free once an upload of `byteCount` has replaced the key's records. */
async function checkUploadQuota(
  repositories: Repositories,
  key: MediaKey,
  byteCount: number,
  quotaBytes: number,
): Promise<number> {
  const { file, upload } = await findMedia(repositories.media, key);
  const usage = await getUsage(repositories, key.userId);
  const usedBytes = usage.byteCount - (upload?.byteCount ?? 0);
  const addedBytes = byteCount - (file?.byteCount ?? 0);
  checkQuota({ ...usage, byteCount: usedBytes }, addedBytes, quotaBytes);
  return quotaBytes - usedBytes - addedBytes;
}

/**
 * Replaces the key's incomplete upload with an empty one. It gets a new file, so a request that is
 * still writing the previous upload cannot change it.
 */
export async function startUpload(
  { database, mediaStore, settings, getNow }: Dependencies,
  key: MediaKey,
  { totalBytes, md5 }: UploadRequest,
): Promise<MediaRecord> {
  const record: MediaRecord = {
    ...key,
    id: randomUUID(),
    isComplete: false,
    byteCount: totalBytes ?? 1,
    md5,
    retainUntil: addDays(getNow(), RETENTION_DAYS),
  };
  const superseded = await runWithUserLock(database, key.userId, async (repositories) => {
    await checkUploadQuota(repositories, key, record.byteCount, settings.quotaBytes);
    const { upload } = await findMedia(repositories.media, key);
    await mediaStore.createFile(record);
    if (upload) await repositories.media.deleteById(upload.id);
    await repositories.media.save(record);
    return upload;
  });
  if (superseded) await mediaStore.deleteFiles(key.userId, [superseded.id]);
  return record;
}

/** Returns the record that `request` continues. It is complete if the request is a late retry. */
export function resumeUpload(
  { database, mediaStore, getNow }: Dependencies,
  key: MediaKey,
  { start, totalBytes, md5 }: UploadRequest,
): Promise<MediaRecord> {
  return runWithUserLock(database, key.userId, async ({ media }) => {
    const { file, upload } = await findMedia(media, key);
    const record = upload ?? file;
    const hasOtherMd5 = md5 && record?.md5 && md5 !== record.md5;
    if (!record || record.byteCount !== totalBytes || hasOtherMd5) {
      throw createOffsetError(0, totalBytes!);
    }
    if (record.isComplete) return record;

    const { receivedBytes } = await getUploadStatus(mediaStore, record);
    if (start > receivedBytes) throw createOffsetError(receivedBytes, totalBytes);
    const retainUntil = addDays(getNow(), RETENTION_DAYS);
    const resumed = { ...record, md5: record.md5 ?? md5, retainUntil };
    await media.save(resumed);
    return resumed;
  });
}

/** Reserves at least `minBytes` of the quota for the upload, and returns the reserved size. */
export function extendReservation(
  { database, settings }: Dependencies,
  record: MediaRecord,
  minBytes: number,
): Promise<number> {
  return runWithUserLock(database, record.userId, async (repositories) => {
    const { upload } = await findMedia(repositories.media, record);
    if (upload?.id !== record.id) throw createSupersededError();
    const freeBytes = await checkUploadQuota(repositories, record, minBytes, settings.quotaBytes);
    const byteCount = minBytes + (freeBytes > RESERVATION_STEP_BYTES ? RESERVATION_STEP_BYTES : 0);
    await repositories.media.save({ ...upload, byteCount });
    return byteCount;
  });
}

/** Makes the upload the key's complete file, in place of the previous one. */
export async function completeUpload(
  { database, mediaStore }: Dependencies,
  record: MediaRecord,
): Promise<void> {
  const replaced = await runWithUserLock(database, record.userId, async ({ media }) => {
    const { file, upload } = await findMedia(media, record);
    // A concurrent request for the last range has completed it.
    if (file?.id === record.id) return undefined;
    if (upload?.id !== record.id) throw createSupersededError();
    if (file) await media.deleteById(file.id);
    await media.save({ ...record, isComplete: true });
    return file;
  });
  if (replaced) await mediaStore.deleteFiles(record.userId, [replaced.id]);
}

export async function discardUpload(
  { database, mediaStore }: Dependencies,
  record: MediaRecord,
): Promise<void> {
  const isDeleted = await runWithUserLock(database, record.userId, async ({ media }) => {
    const { upload } = await findMedia(media, record);
    if (upload?.id !== record.id) return false;
    await media.deleteById(record.id);
    return true;
  });
  if (isDeleted) await mediaStore.deleteFiles(record.userId, [record.id]);
}
