import { z } from 'zod';

import { dateTimeSchema } from '../fieldSchemas';
import { folderSchema } from '../ideaSchema';
import { manifestSchema } from '../manifest';
import { errorResponseSchema } from './errors';
import { remoteKeySchema } from './media';

export const MAX_DOCUMENT_BYTES = 2 * 2 ** 20;
const MAX_PAGE_SIZE = 1000;
const MAX_FOLDER_COUNT = 1000;

/** Cloud Sync and cloud backup are independent collections with the same routes. */
export const COLLECTION_PATHS = { sync: '/ideas', backup: '/backup/ideas' } as const;
export type Collection = keyof typeof COLLECTION_PATHS;

/**
 * An idea as it travels: its manifest, and the key of its cover photo. An audio file's `remoteKey`
 * is null only if the file is missing on the phone.
 */
export const remoteIdeaSchema = manifestSchema
  .extend({ coverKey: remoteKeySchema.nullable().default(null) })
  .refine(
    ({ idea }) =>
      idea.audioFiles.every((file) => remoteKeySchema.nullable().safeParse(file.remoteKey).success),
    { error: 'idea.audioFiles has a remoteKey that is not a valid key' },
  );
export type RemoteIdea = z.infer<typeof remoteIdeaSchema>;

/** Returns the distinct keys of the media that must be uploaded before the idea. */
export function getRemoteKeys({ idea, coverKey }: RemoteIdea): string[] {
  const keys = [...idea.audioFiles.map((file) => file.remoteKey), coverKey];
  return [...new Set(keys.filter((key) => key !== null))];
}

/** Response of `PUT {collection}/{id}`. */
export const ideaVersionSchema = z.object({ id: z.uuid(), updatedAt: dateTimeSchema });
export type IdeaVersion = z.infer<typeof ideaVersionSchema>;

/** Query of `DELETE {collection}/{id}`. With `updatedAt`, a newer version is not deleted. */
export const ideaDeletionQuerySchema = z.object({ updatedAt: dateTimeSchema.optional() });
export type IdeaDeletionQuery = z.infer<typeof ideaDeletionQuerySchema>;

/** The 422 response of `PUT {collection}/{id}`. Upload these keys, then send the idea again. */
export const missingMediaResponseSchema = errorResponseSchema.extend({
  missingKeys: z.array(remoteKeySchema),
});

/** Response of `GET {collection}/versions`: the whole collection, for finding what changed. */
export const versionListSchema = z.object({ versions: z.array(ideaVersionSchema) });
export type VersionList = z.infer<typeof versionListSchema>;

/** Query of `GET {collection}`. `cursor` is the previous page's `nextCursor`. */
export const ideaPageQuerySchema = z.object({
  cursor: z.uuid().toLowerCase().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
});
export type IdeaPageQuery = z.infer<typeof ideaPageQuerySchema>;

/** A page is also limited in bytes, so only a null `nextCursor` marks the last one. */
export const ideaPageSchema = z.object({
  ideas: z.array(remoteIdeaSchema),
  nextCursor: z.uuid().nullable(),
});
export type IdeaPage = z.infer<typeof ideaPageSchema>;

/** Body and response of `PUT /backup/folders`, and response of `GET /backup/folders`. */
export const folderListSchema = z.object({ folders: z.array(folderSchema).max(MAX_FOLDER_COUNT) });
export type FolderList = z.infer<typeof folderListSchema>;
