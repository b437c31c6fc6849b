import { getRemoteKeys, type IdeaDeletionQuery, type RemoteIdea } from '../../common/api/ideas';
import { checkQuota, getUsage } from '../accounts/quota';
import { runWithUserLock } from '../accounts/userLock';
import type { Dependencies } from '../Dependencies';
import { HttpError } from '../http/HttpError';
import type { IdeaKey, IdeaRecord, MediaRecord, Repositories } from '../Repositories';

function createRecord(key: IdeaKey, document: RemoteIdea): IdeaRecord {
  const json = JSON.stringify(document);
  return {
    ...key,
    updatedAt: document.idea.updatedAt,
    folderId: document.idea.folderId,
    remoteKeys: getRemoteKeys(document),
    byteCount: Buffer.byteLength(json),
    json,
  };
}

/** Throws a 409 if `stored` is newer than `updatedAt`. */
function checkVersion(stored: IdeaRecord | null, updatedAt: string): void {
  if (stored && Date.parse(stored.updatedAt) > Date.parse(updatedAt)) {
    throw new HttpError(409, 'A newer version of this idea is already in the cloud.');
  }
}

/** Returns the complete file of each of the idea's keys, or throws a 422. */
async function requireFiles({ media }: Repositories, idea: IdeaRecord): Promise<MediaRecord[]> {
  const records = await media.listByKeys(idea.userId, idea.remoteKeys);
  const files = records.filter((record) => record.isComplete);
  const storedKeys = new Set(files.map((file) => file.remoteKey));
  const missingKeys = idea.remoteKeys.filter((remoteKey) => !storedKeys.has(remoteKey));
  if (missingKeys.length > 0) {
    throw new HttpError(422, "Some of this idea's files haven't been uploaded yet.", {
      details: { missingKeys },
    });
  }
  return files;
}

/** Stores `document` unless a newer version is stored, and removes the files that it released. */
export async function saveIdea(
  { database, mediaStore, settings, getNow }: Dependencies,
  key: IdeaKey,
  document: RemoteIdea,
): Promise<void> {
  const idea = createRecord(key, document);
  const deletedFileIds = await runWithUserLock(database, key.userId, async (repositories) => {
    const previous = await repositories.ideas.findByKey(key);
    checkVersion(previous, idea.updatedAt);
    const files = await requireFiles(repositories, idea);
    const addedBytes = idea.byteCount - (previous?.byteCount ?? 0);
    checkQuota(await getUsage(repositories, key.userId), addedBytes, settings.quotaBytes);
    await repositories.ideas.save(idea);

    // The files that were uploaded for this version are now kept by its references alone.
    const previousKeys = new Set(previous?.remoteKeys);
    const addedFileIds = files
      .filter((file) => !previousKeys.has(file.remoteKey))
      .map(({ id }) => id);
    await repositories.media.setRetention(addedFileIds, new Date(0));

    const unchangedKeyCount = files.length - addedFileIds.length;
    if (unchangedKeyCount === previousKeys.size) return [];
    return repositories.media.deleteUnreferenced(key.userId, getNow());
  });
  await mediaStore.deleteFiles(key.userId, deletedFileIds);
}

export async function deleteIdea(
  { database, mediaStore, getNow }: Dependencies,
  key: IdeaKey,
  { updatedAt }: IdeaDeletionQuery,
): Promise<void> {
  const deletedFileIds = await runWithUserLock(database, key.userId, async ({ ideas, media }) => {
    if (updatedAt) checkVersion(await ideas.findByKey(key), updatedAt);
    await ideas.deleteByKey(key);
    return media.deleteUnreferenced(key.userId, getNow());
  });
  await mediaStore.deleteFiles(key.userId, deletedFileIds);
}
