import { z } from 'zod';

import { dateTimeSchema, fileNameSchema, localIdSchema, secondsSchema } from './fieldSchemas';
import {
  MAX_BPM,
  MAX_CLIP_GAIN_DB,
  MAX_FADER_DB,
  MAX_LOOP_COUNT,
  MIN_BPM,
  MIN_CLIP_DURATION_SEC,
  MIN_CLIP_GAIN_DB,
  MIN_FADER_DB,
  SAMPLE_RATE,
  TIME_EPSILON_SEC,
} from './limits';

export const faderDbSchema = z.number().min(MIN_FADER_DB).max(MAX_FADER_DB);
const clipGainDbSchema = z.number().min(MIN_CLIP_GAIN_DB).max(MAX_CLIP_GAIN_DB);

export const presetSchema = z.enum(['none', 'clean', 'warm', 'rap', 'air', 'reverb']);
export type Preset = z.infer<typeof presetSchema>;

export const laneSchema = z.object({
  id: localIdSchema,
  ideaId: z.uuid(),
  index: z.int().nonnegative(),
  /** New lanes are inserted above a `beat` lane at the bottom. */
  kind: z.enum(['vocal', 'beat']),
  colour: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
  name: z.string(),
  gainDb: faderDbSchema,
  pan: z.number().min(-1).max(1),
  muted: z.boolean(),
  solo: z.boolean(),
  preset: presetSchema,
});
export type Lane = z.infer<typeof laneSchema>;

export const clipSchema = z
  .object({
    id: localIdSchema,
    laneId: localIdSchema,
    audioFileId: localIdSchema,
    /** Timeline position at which the clip starts. */
    startSec: secondsSchema,
    /** `inSec` and `outSec` are positions in the audio file, also when the clip is reversed. */
    inSec: secondsSchema,
    outSec: secondsSchema,
    reversed: z.boolean(),
    fadeInSec: secondsSchema,
    fadeOutSec: secondsSchema,
    loopCount: z.int().min(1).max(MAX_LOOP_COUNT),
    muted: z.boolean(),
    gainDb: clipGainDbSchema,
  })
  .refine((clip) => clip.outSec - clip.inSec >= MIN_CLIP_DURATION_SEC - TIME_EPSILON_SEC, {
    error: `outSec must be at least ${MIN_CLIP_DURATION_SEC} s after inSec`,
  })
  .refine(
    (clip) =>
      Math.max(clip.fadeInSec, clip.fadeOutSec) <=
      ((clip.outSec - clip.inSec) * clip.loopCount) / 2 + TIME_EPSILON_SEC,
    { error: 'fadeInSec and fadeOutSec must not exceed half the clip duration' },
  );
export type Clip = z.infer<typeof clipSchema>;

export const audioFileSchema = z.object({
  id: localIdSchema,
  /** Relative to the idea's directory, because iOS moves the app's directory on update. */
  localPath: fileNameSchema,
  durationSec: z.number().positive(),
  sampleRate: z.literal(SAMPLE_RATE),
  channels: z.int().min(1).max(2),
  /** Overview waveform: linear peaks of equal parts of the file. The detail is in a peaks file. */
  peaks: z.array(z.number().min(0).max(1)),
  source: z.enum(['recording', 'import', 'bubble']),
  /** Name of the file that the user imported. */
  originalName: z.string().nullable().default(null),
  /** The audio's own tempo, where it has a steady beat. The idea's tempo can differ. */
  bpm: z.number().min(MIN_BPM).max(MAX_BPM).nullable().default(null),
  /** Position of the first downbeat in the file, where the audio has a steady beat. */
  firstBeatSec: secondsSchema.nullable().default(null),
  remoteKey: z.string().nullable().default(null),
});
export type AudioFile = z.infer<typeof audioFileSchema>;

/** One recording and where it was performed. It outlives its clip and its lane. */
export const takeSchema = z.object({
  id: localIdSchema,
  laneId: localIdSchema,
  audioFileId: localIdSchema,
  /** Timeline position of `inSec`. The audio before `inSec` is pre-roll. */
  startSec: secondsSchema,
  inSec: secondsSchema,
  outSec: secondsSchema,
  gainDb: clipGainDbSchema,
  recordedAt: dateTimeSchema,
});
export type Take = z.infer<typeof takeSchema>;

/** Its edges are also the punch-in markers, so it is kept while looping is off. */
export const loopRegionSchema = z
  .object({ startSec: secondsSchema, endSec: secondsSchema, enabled: z.boolean() })
  .refine((region) => region.endSec - region.startSec >= MIN_CLIP_DURATION_SEC - TIME_EPSILON_SEC, {
    error: `endSec must be at least ${MIN_CLIP_DURATION_SEC} s after startSec`,
  });
export type LoopRegion = z.infer<typeof loopRegionSchema>;
