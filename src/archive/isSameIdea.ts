import { ideaSchema, type Idea } from '@/common/ideaSchema';
import { copyIdeaWithId } from '@/src/domain/library/ideaCopy';

/** The suffix that `createUniqueName` gave a copy from an earlier restore. */
const COPY_SUFFIX = / \(\d+\)$/;

/** Parsing puts the keys in the order of the schema. */
function serializeIdea(idea: Idea, id: string): string {
  return JSON.stringify(ideaSchema.safeParse(copyIdeaWithId(idea, id)).data);
}

/**
 * Whether `local` is `restored`, or a copy of it from an earlier restore. The folder, the sync
 * state and the time of the last change do not count. An idea in Recently Deleted is about to
 * expire, so it does not stand for one that the backup has in the feed.
 */
export function isSameIdea(local: Idea, restored: Idea): boolean {
  const { id, name, createdAt, updatedAt, deletedAt, folderId } = restored;
  if (local.createdAt !== createdAt) return false;
  if (local.deletedAt !== null && deletedAt === null) return false;
  if (local.name !== name && local.name.replace(COPY_SUFFIX, '') !== name) return false;
  const comparableIdea = { ...local, name, updatedAt, deletedAt, folderId };
  return serializeIdea(comparableIdea, id) === serializeIdea(restored, id);
}
