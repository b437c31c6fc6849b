import { HttpError } from '../http/HttpError';
import type { Repositories, Usage } from '../Repositories';

/** Bounds rows and inodes, which tiny files would otherwise consume within the quota. */
const MAX_RECORD_COUNT = 100_000;

/** Sums a user's ideas in both collections, complete files and incomplete uploads. */
export async function getUsage({ ideas, media }: Repositories, userId: string): Promise<Usage> {
  const ideaUsage = await ideas.getUsage(userId);
  const mediaUsage = await media.getUsage(userId);
  return {
    byteCount: ideaUsage.byteCount + mediaUsage.byteCount,
    recordCount: ideaUsage.recordCount + mediaUsage.recordCount,
  };
}

/** Throws a 413 unless `addedBytes` fit. A change that adds nothing passes even over the quota. */
export function checkQuota(usage: Usage, addedBytes: number, quotaBytes: number): void {
  if (addedBytes <= 0) return;
  if (usage.byteCount + addedBytes > quotaBytes || usage.recordCount >= MAX_RECORD_COUNT) {
    throw new HttpError(413, 'Your cloud storage is full. Delete ideas you no longer need.');
  }
}
