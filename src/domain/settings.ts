import { z } from 'zod';

import { lyricsLanguageSchema } from '@/common/lyricsSchemas';

/** A missing or invalid field gets its default, so stored settings always load. */
export const settingsSchema = z.object({
  defaultCountInBars: z.literal([0, 1, 2]).catch(1),
  rhymeLanguage: lyricsLanguageSchema.catch('en'),
});

export type Settings = z.infer<typeof settingsSchema>;
export type CountInBars = Settings['defaultCountInBars'];
