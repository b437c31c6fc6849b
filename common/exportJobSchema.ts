import { z } from 'zod';

import { localIdSchema } from './fieldSchemas';

export const exportJobSchema = z.object({
  id: localIdSchema,
  ideaId: z.uuid(),
  kind: z.enum([
    'aac',
    'wav',
    'stems',
    'videoPortrait',
    'videoSquare',
    'pack',
    'lyricsText',
    'lyricsLrc',
  ]),
  mastered: z.boolean(),
  watermark: z.boolean(),
  status: z.enum(['queued', 'rendering', 'done', 'failed']),
  outputPath: z.string().nullable().default(null),
});
export type ExportJob = z.infer<typeof exportJobSchema>;
