import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { z } from 'zod';

import { clipSchema, laneSchema, type AudioFile, type Clip } from '@/common/arrangementSchemas';
import { ideaSchema, type Idea } from '@/common/ideaSchema';
import { convertAudioFile, type ImportServices } from '@/src/audio/import/convertAudioFile';
import { clampFades } from '@/src/domain/arrangement/clipRanges';
import { createClip } from '@/src/domain/arrangement/clips';
import { createLane } from '@/src/domain/arrangement/lanes';
import { createEmptyIdea } from '@/src/domain/idea';
import { DEFAULT_BPM } from '@/src/domain/timing/tempo';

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
  lanes: z.array(laneInputSchema).default([]),
});

function parseValue<Output>(schema: z.ZodType<Output>, value: unknown, subject: string): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw new Error(`${subject} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Skips a byte order mark, and treats null fields as omitted. */
function readJson(jsonPath: string): unknown {
  const text = new TextDecoder().decode(readFileSync(jsonPath));
  try {
    return JSON.parse(text, (_key, value: unknown) => value ?? undefined);
  } catch (cause) {
    throw new Error(`${jsonPath} is not JSON`, { cause });
  }
}

/** `outSec` and the fades are clamped, as they are on the Timeline. */
function createValidClip(
  { filePath, ...fields }: z.infer<typeof clipInputSchema>,
  laneId: string,
  { id, durationSec }: AudioFile,
  location: string,
): Clip {
  const outSec = Math.min(fields.outSec ?? Infinity, durationSec);
  const clip = createClip({ ...fields, outSec, laneId, audioFileId: id });
  const subject = `${location} (${filePath}, durationSec ${durationSec})`;
  return parseValue(clipSchema, outSec > clip.inSec ? clampFades(clip) : clip, subject);
}

/** Reads the IDEA_JSON of `render-idea`, and imports each of its files into `directory` once. */
export async function loadIdeaInput(
  services: ImportServices,
  jsonPath: string,
  directory: string,
): Promise<Idea> {
  const input = parseValue(ideaInputSchema, readJson(jsonPath), jsonPath);
  const audioFilesByPath = new Map<string, AudioFile>();
  const importFile = async (filePath: string): Promise<AudioFile> => {
    const file = { uri: pathToFileURL(filePath).href, name: path.basename(filePath) };
    const { audioFile } = await convertAudioFile(services, file, directory).catch(
      (error: Error) => {
        throw new Error(`${filePath}: ${error.message}`);
      },
    );
    return audioFile;
  };

  const fields = { name: 'Idea', bpm: input.bpm, createdAt: new Date() };
  const emptyIdea = createEmptyIdea({ ...fields, lyricsLanguage: 'en' });
  if (input.lanes.length === 0) return emptyIdea;

  const idea: Idea = { ...emptyIdea, lanes: [] };
  for (const [laneIndex, { clips, ...laneFields }] of input.lanes.entries()) {
    const lane = createLane(idea, laneFields);
    idea.lanes.push(lane);
    for (const [clipIndex, clip] of clips.entries()) {
      const absolutePath = path.resolve(path.dirname(jsonPath), clip.filePath);
      const audioFile = audioFilesByPath.get(absolutePath) ?? (await importFile(absolutePath));
      audioFilesByPath.set(absolutePath, audioFile);
      const location = `lanes[${laneIndex}].clips[${clipIndex}]`;
      idea.clips.push(createValidClip(clip, lane.id, audioFile, location));
    }
  }
  return parseValue(ideaSchema, { ...idea, audioFiles: [...audioFilesByPath.values()] }, jsonPath);
}
