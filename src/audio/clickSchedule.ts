import {
  getBeatDurationSec,
  getBeatFrame,
  getBeatsPerBar,
  type Meter,
} from '@/src/domain/timing/tempo';
import { clampValue, toFrames, toSeconds } from '@/src/domain/units';

import type { TimelineSpan } from './playbackPath';

export type Click = { blockOffset: number; isAccent: boolean };

/** Index of the first beat at or after `frame`. */
function getNextBeatIndex(meter: Meter, frame: number): number {
  const beatIndex = Math.floor(toSeconds(frame) / getBeatDurationSec(meter));
  return getBeatFrame(meter, beatIndex) < frame ? beatIndex + 1 : beatIndex;
}

/** Returns the clicks that start within `span`. The first beat of a bar is accented. */
export function findClicks(meter: Meter, span: TimelineSpan): Click[] {
  const firstIndex = getNextBeatIndex(meter, span.timelineFrame);
  const endIndex = getNextBeatIndex(meter, span.timelineFrame + span.frameCount);
  return Array.from({ length: endIndex - firstIndex }, (_, offset) => ({
    blockOffset: span.blockOffset + getBeatFrame(meter, firstIndex + offset) - span.timelineFrame,
    isAccent: (firstIndex + offset) % getBeatsPerBar(meter) === 0,
  }));
}

/** Returns the frame from which exactly `barCount` bars of clicks precede `recordFrame`. */
export function getCountInStartFrame(meter: Meter, recordFrame: number, barCount: number): number {
  const beatCount = barCount * getBeatsPerBar(meter);
  const firstBeatIndex = getNextBeatIndex(meter, recordFrame) - beatCount;
  const startFrame = recordFrame - toFrames(beatCount * getBeatDurationSec(meter));
  // Rounding can move startFrame across a beat, which would add or drop a click.
  const earliestFrame = getBeatFrame(meter, firstBeatIndex - 1) + 1;
  return clampValue(startFrame, earliestFrame, getBeatFrame(meter, firstBeatIndex));
}
