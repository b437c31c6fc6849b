import { z } from 'zod';

import { localIdSchema, secondsSchema } from './fieldSchemas';

export const lyricsLanguageSchema = z.enum(['en', 'de']);
export type LyricsLanguage = z.infer<typeof lyricsLanguageSchema>;

export const sectionKindSchema = z.enum(['intro', 'verse', 'hook', 'bridge', 'outro', 'custom']);
export type SectionKind = z.infer<typeof sectionKindSchema>;

export const sectionSchema = z.object({
  id: localIdSchema,
  ideaId: z.uuid(),
  kind: sectionKindSchema,
  label: z.string(),
  order: z.int().nonnegative(),
});
export type Section = z.infer<typeof sectionSchema>;

export const lyricLineSchema = z.object({
  id: localIdSchema,
  ideaId: z.uuid(),
  sectionId: localIdSchema,
  /** Position within the section. */
  order: z.int().nonnegative(),
  text: z.string(),
  stampSec: secondsSchema.nullable().default(null),
});
export type LyricLine = z.infer<typeof lyricLineSchema>;

export const noteSchema = z.object({ ideaId: z.uuid(), body: z.string() });
