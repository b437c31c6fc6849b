import type { AudioFile, Clip } from '@/common/arrangementSchemas';
import { SAMPLE_RATE } from '@/common/limits';

import { getBarDurationSec, getBeatDurationSec, type Meter } from './tempo';

/** Distances in points. */
const MIN_LINE_SPACING = 20;
const MIN_BAR_NUMBER_SPACING = 64;

/** Sixteenths, eighths and beats. */
const STEPS_PER_BEAT = [4, 2, 1];

/** The finest division whose lines are far enough apart, from sixteenths to bars. */
export function getGridStepSec(meter: Meter, pointsPerSecond: number): number {
  const stepsSec = STEPS_PER_BEAT.map((stepCount) => getBeatDurationSec(meter) / stepCount);
  const isLegible = (stepSec: number): boolean => stepSec * pointsPerSecond >= MIN_LINE_SPACING;
  return stepsSec.find(isLegible) ?? getBarDurationSec(meter);
}

type GridLine = {
  positionSec: number;
  /** Counts from 1. Null for a line inside a bar. */
  barNumber: number | null;
  hasLabel: boolean;
};

/** Returns the lines in `[startSec, endSec)`. There are none before 0:00. */
export function getGridLines(
  meter: Meter,
  pointsPerSecond: number,
  startSec: number,
  endSec: number,
): GridLine[] {
  const stepSec = getGridStepSec(meter, pointsPerSecond);
  const barSec = getBarDurationSec(meter);
  const stepsPerBar = Math.round(barSec / stepSec);
  const barWidth = barSec * pointsPerSecond;
  const barsPerLabel = 2 ** Math.max(0, Math.ceil(Math.log2(MIN_BAR_NUMBER_SPACING / barWidth)));
  const firstIndex = Math.max(0, Math.ceil(startSec / stepSec));
  const lineCount = Math.max(0, Math.ceil(endSec / stepSec) - firstIndex);
  return Array.from({ length: lineCount }, (_, offset) => {
    const index = firstIndex + offset;
    return {
      positionSec: index * stepSec,
      barNumber: index % stepsPerBar === 0 ? index / stepsPerBar + 1 : null,
      hasLabel: index % (stepsPerBar * barsPerLabel) === 0,
    };
  });
}

/** `stepSec` is null while snap is off. */
export function snapPosition(positionSec: number, stepSec: number | null): number {
  'worklet';
  return stepSec === null ? positionSec : Math.round(positionSec / stepSec) * stepSec;
}

/**
 * Returns a start position at which the clip is in time with the grid. A recording is in time
 * where it is. An import is in time when its first beat, or else its start, is on a grid line.
 */
export function getSnapOriginSec(clip: Clip, audioFile: AudioFile): number {
  if (audioFile.source !== 'import') return clip.startSec;
  if (audioFile.firstBeatSec === null) return 0;
  return clip.reversed ? audioFile.firstBeatSec - clip.outSec : clip.inSec - audioFile.firstBeatSec;
}

/** The start nearest to `startSec` that is whole steps from `originSec` and not before 0:00. */
export function snapStart(startSec: number, originSec: number, stepSec: number | null): number {
  'worklet';
  if (stepSec === null) return Math.max(0, startSec);
  // A start that rounding to frames has left just before 0:00 counts as 0:00.
  const minStepCount = Math.ceil((-originSec - 1 / SAMPLE_RATE) / stepSec);
  const stepCount = Math.max(minStepCount, Math.round((startSec - originSec) / stepSec));
  return Math.max(0, originSec + stepCount * stepSec);
}
