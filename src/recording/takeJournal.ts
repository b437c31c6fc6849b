import { z } from 'zod';

import { dateTimeSchema, localIdSchema, secondsSchema } from '@/common/fieldSchemas';
import { ideaSchema } from '@/common/ideaSchema';
import { FORMAT_VERSION, parseVersionedJson, type ParseResult } from '@/common/manifest';
import { joinUri, type FileSystem } from '@/src/services/FileSystem';
import { appendText, readText, writeText } from '@/src/storage/files';
import { getJournalsDirectory } from '@/src/storage/libraryLayout';

// A journal is append-only text: a line of JSON with the plan, then a line for each estimate of
// `inSec`. Only lines that end in a line feed count, so a write that is cut short changes nothing.

const recordingPlanSchema = z.object({
  /** The idea before the take. It is the only copy if the idea has not been saved yet. */
  idea: ideaSchema,
  laneId: localIdSchema,
  audioFileId: localIdSchema,
  source: z.enum(['recording', 'bubble']).default('recording'),
  /** The timeline position at which the take starts. */
  startSec: secondsSchema,
  /** The punch-out marker or the end of the loop. Null if the take runs until it is stopped. */
  endSec: secondsSchema.nullable(),
  /** Whether playback returns to `startSec` at `endSec`, so that each pass is a take. */
  isLooping: z.boolean(),
  recordedAt: dateTimeSchema,
});
export type RecordingPlan = z.infer<typeof recordingPlanSchema>;

const headerSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  plan: recordingPlanSchema,
});

export type TakeJournal = {
  plan: RecordingPlan;
  /** The position in the audio file that belongs at `plan.startSec`. Negative if capture began late. */
  inSec: number;
};

/** Journal names sort by the time of recording. */
export function getJournalUri(fileSystem: FileSystem, plan: RecordingPlan): string {
  const name = `${Date.parse(plan.recordedAt)}-${plan.audioFileId}.jsonl`;
  return joinUri(getJournalsDirectory(fileSystem), name);
}

/** Oldest first. */
export function listJournalUris(fileSystem: FileSystem): string[] {
  const directory = getJournalsDirectory(fileSystem);
  const names = fileSystem.listDirectory(directory).sort();
  return names.map((name) => joinUri(directory, name));
}

export function createJournal(fileSystem: FileSystem, plan: RecordingPlan): void {
  fileSystem.createDirectory(getJournalsDirectory(fileSystem));
  const header = JSON.stringify({ formatVersion: FORMAT_VERSION, plan });
  writeText(fileSystem, getJournalUri(fileSystem, plan), `${header}\n`);
}

export function appendJournalEstimate(fileSystem: FileSystem, { plan, inSec }: TakeJournal): void {
  appendText(fileSystem, getJournalUri(fileSystem, plan), `${inSec}\n`);
}

export function readJournal(fileSystem: FileSystem, uri: string): ParseResult<TakeJournal> {
  const [headerLine = '', ...estimateLines] = readText(fileSystem, uri).split('\n').slice(0, -1);
  const header = parseVersionedJson(headerLine, headerSchema);
  if (header.status !== 'valid') return header;
  const inSec = estimateLines.map(Number.parseFloat).findLast(Number.isFinite) ?? 0;
  return { status: 'valid', value: { plan: header.value.plan, inSec } };
}
