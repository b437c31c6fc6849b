import { z } from 'zod';

import { lyricsLanguageSchema } from '@/common/lyricsSchemas';
import { vocalTimingSchema } from '@/src/domain/timing/vocalTiming';

/** A missing or invalid field gets its default, so stored settings always load. */
export const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  defaultCountInBars: z.literal([0, 1, 2]).catch(1),
  feedLayout: z.enum(['grid', 'list']).catch('grid'),
  isBubbleOn: z.boolean().catch(false),
  lastZipBackupAt: z.iso.datetime().nullable().catch(null),
  /** `undecided` is off, and makes the feed offer it. */
  placeTagging: z.enum(['undecided', 'on', 'off']).catch('undecided'),
  rhymeLanguage: lyricsLanguageSchema.catch('en'),
  vocalTimings: z.record(z.string(), vocalTimingSchema).catch({}),
});

export type Settings = z.infer<typeof settingsSchema>;
export type CountInBars = Settings['defaultCountInBars'];
