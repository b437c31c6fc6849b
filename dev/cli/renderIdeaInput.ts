import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { z } from 'zod';

import { clipSchema, laneSchema, type AudioFile } from '@/common/arrangementSchemas';
import { ideaSchema, type Idea } from '@/common/ideaSchema';
import { importAudioFile, type ImportServices } from '@/src/audio/import/importAudioFile';
import { clampFades } from '@/src/domain/clipRanges';
import { createClip } from '@/src/domain/clips';
import { createEmptyIdea } from '@/src/domain/idea';
import { createLane } from '@/src/domain/lanes';
import { DEFAULT_BPM } from '@/src/domain/tempo';

const clipInputSchema = z
  .object(clipSchema.shape)
  .omit({ id: true, laneId: true, audioFileId: true })
  .partial()
  .extend({ filePath: z.string() });

const laneInputSchema = laneSchema
  .pick({ name: true, gainDb: true, pan: true, muted: true, solo: true, preset: true })
  .partial()
  .extend({ clips: z.array(clipInputSchema).default([]) });

const ideaInputSchema = z.object({
  bpm: z.number().default(DEFAULT_BPM),
  lanes: z.array(laneInputSchema),
});

function parseValue<Output>(schema: z.ZodType<Output>, value: unknown, jsonPath: string): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw new Error(`${jsonPath} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Reads the IDEA_JSON of `render-idea`, and imports each of its files into `directory` once. */
export async function loadIdeaInput(
  services: ImportServices,
  jsonPath: string,
  directory: string,
): Promise<Idea> {
  const input = parseValue(ideaInputSchema, JSON.parse(readFileSync(jsonPath, 'utf8')), jsonPath);
  const audioFilesByPath = new Map<string, AudioFile>();
  const importFile = (filePath: string): Promise<AudioFile> => {
    const file = { uri: pathToFileURL(filePath).href, name: path.basename(filePath) };
    return importAudioFile(services, file, directory).catch((error: Error) => {
      throw new Error(`${filePath}: ${error.message}`);
    });
  };

  const fields = { name: 'Idea', bpm: input.bpm, createdAt: new Date() };
  const idea: Idea = { ...createEmptyIdea({ ...fields, lyricsLanguage: 'en' }), lanes: [] };
  for (const { clips, ...laneFields } of input.lanes) {
    const lane = createLane(idea, laneFields);
    idea.lanes.push(lane);
    for (const { filePath, ...clipFields } of clips) {
      const absolutePath = path.resolve(path.dirname(jsonPath), filePath);
      const audioFile = audioFilesByPath.get(absolutePath) ?? (await importFile(absolutePath));
      audioFilesByPath.set(absolutePath, audioFile);
      const outSec = Math.min(clipFields.outSec ?? Infinity, audioFile.durationSec);
      const clip = createClip({
        ...clipFields,
        outSec,
        laneId: lane.id,
        audioFileId: audioFile.id,
      });
      idea.clips.push(clampFades(clip));
    }
  }
  return parseValue(ideaSchema, { ...idea, audioFiles: [...audioFilesByPath.values()] }, jsonPath);
}
