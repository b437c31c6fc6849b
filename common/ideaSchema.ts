import { z } from 'zod';

import {
  audioFileSchema,
  clipSchema,
  faderDbSchema,
  laneSchema,
  loopRegionSchema,
  takeSchema,
} from './arrangementSchemas';
import { dateTimeSchema, fileNameSchema } from './fieldSchemas';
import { MAX_BPM, MAX_LANE_COUNT, MIN_BPM } from './limits';
import { lyricLineSchema, lyricsLanguageSchema, noteSchema, sectionSchema } from './lyricsSchemas';

export const folderSchema = z.object({ id: z.uuid(), name: z.string().min(1) });
export type Folder = z.infer<typeof folderSchema>;

const weatherStampSchema = z.object({
  tempC: z.number(),
  condition: z.string(),
  fetchedAt: dateTimeSchema,
});

const ideaFieldsSchema = z.object({
  id: z.uuid(),
  name: z.string().min(1),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
  bpm: z.number().min(MIN_BPM).max(MAX_BPM),
  timeSignature: z.string().regex(/^([1-9]|1[0-6])\/(2|4|8|16)$/),
  /** Relative to the idea's directory. */
  coverUri: fileNameSchema.nullable().default(null),
  folderId: z.uuid().nullable().default(null),
  /** Without the leading `#`. */
  tags: z.array(z.string().min(1)),
  lat: z.number().min(-90).max(90).nullable().default(null),
  lon: z.number().min(-180).max(180).nullable().default(null),
  placeName: z.string().nullable().default(null),
  weather: weatherStampSchema.nullable().default(null),
  lyricsLanguage: lyricsLanguageSchema,
  syncState: z.enum(['local', 'pending', 'synced', 'error']),
  deletedAt: dateTimeSchema.nullable().default(null),
  masterGainDb: faderDbSchema,
  loopRegion: loopRegionSchema.nullable().default(null),
  /** From top to bottom, so each lane's `index` is its index in this array. */
  lanes: z.array(laneSchema).min(1).max(MAX_LANE_COUNT),
  clips: z.array(clipSchema),
  takes: z.array(takeSchema),
  audioFiles: z.array(audioFileSchema),
  sections: z.array(sectionSchema),
  lyricLines: z.array(lyricLineSchema),
  note: noteSchema,
});

/** An idea with everything that belongs to it. Values are never mutated. */
export type Idea = z.infer<typeof ideaFieldsSchema>;

function checkReferences(idea: Idea, context: z.RefinementCtx): void {
  const references: [field: string, ids: string[], targets: { id: string }[]][] = [
    ['clips.laneId', idea.clips.map((clip) => clip.laneId), idea.lanes],
    ['clips.audioFileId', idea.clips.map((clip) => clip.audioFileId), idea.audioFiles],
    ['takes.audioFileId', idea.takes.map((take) => take.audioFileId), idea.audioFiles],
    ['lyricLines.sectionId', idea.lyricLines.map((line) => line.sectionId), idea.sections],
  ];
  for (const [field, ids, targets] of references) {
    const targetIds = new Set(targets.map((target) => target.id));
    const unknownId = ids.find((id) => !targetIds.has(id));
    if (unknownId !== undefined) {
      context.addIssue({ code: 'custom', message: `${field} (${unknownId}) refers to no record` });
    }
  }
}

export const ideaSchema = ideaFieldsSchema.superRefine(checkReferences);
