import { z } from 'zod';

import { lyricsLanguageSchema } from '../lyricsSchemas';

/** Query of `GET /rhymes`. */
export const rhymesQuerySchema = z.object({
  word: z.string().trim().min(1).max(100),
  lang: lyricsLanguageSchema,
});
export type RhymesQuery = z.infer<typeof rhymesQuerySchema>;

/** Best first. */
export const rhymesResponseSchema = z.object({ words: z.array(z.string()) });
export type RhymesResponse = z.infer<typeof rhymesResponseSchema>;
