import { shallow } from 'zustand/shallow';

import { SAMPLE_RATE } from '@/common/limits';
import { getActiveLoopFrames, getPlayheadSec } from '@/src/actions/audio/playback';
import { getTimelineFrame, type PlaybackPath } from '@/src/audio/playbackPath';
import { toFrames, toSeconds } from '@/src/domain/units';
import type { Unsubscribe } from '@/src/services/Unsubscribe';
import type { Runtime } from '@/src/state/runtime';

const POLL_INTERVAL_MS = 50;
/** The audio clock advances in steps, so following smaller differences would look like jitter. */
const MAX_DRIFT_SEC = 0.035;

/** A reading of the transport, from which the UI thread computes the position on each frame. */
export type TransportReading = {
  path: PlaybackPath;
  timeMs: number;
  /** False until the first audio has reached the listener. */
  isAdvancing: boolean;
  /** The playhead is not shown before this position. */
  minPositionSec: number;
};

export function extrapolatePositionSec(reading: TransportReading, timeMs: number): number {
  'worklet';
  const elapsedSec = reading.isAdvancing ? Math.max(0, timeMs - reading.timeMs) / 1000 : 0;
  return getTimelineFrame(reading.path, elapsedSec * SAMPLE_RATE) / SAMPLE_RATE;
}

function readTransport(runtime: Runtime, previous: TransportReading | null): TransportReading {
  const plan = runtime.recordingStore.getState().recorder?.plan;
  const isPunchIn = plan !== undefined && plan.endSec !== null && !plan.isLooping;
  const startFrame = toFrames(getPlayheadSec(runtime));
  const { ideaId } = runtime.playbackStore.getState();
  const idea = ideaId === null ? undefined : runtime.libraryStore.getState().ideas[ideaId];
  const loop = idea && (!plan || plan.isLooping) ? getActiveLoopFrames(runtime, idea) : null;
  return {
    path: { startFrame, loop },
    timeMs: Date.now(),
    isAdvancing:
      previous !== null && (previous.isAdvancing || previous.path.startFrame !== startFrame),
    minPositionSec: plan && !isPunchIn ? plan.startSec : 0,
  };
}

/** Reports a reading at once, and a new one whenever the last no longer predicts the position. */
export function watchTransport(
  runtime: Runtime,
  onReading: (reading: TransportReading) => void,
): Unsubscribe {
  let reading = readTransport(runtime, null);
  onReading(reading);
  const timer = setInterval(() => {
    const latest = readTransport(runtime, reading);
    const predictedSec = extrapolatePositionSec(reading, latest.timeMs);
    const hasDrifted = Math.abs(predictedSec - toSeconds(latest.path.startFrame)) > MAX_DRIFT_SEC;
    const hasStarted = latest.isAdvancing && !reading.isAdvancing;
    if (!hasDrifted && !hasStarted && shallow(latest.path.loop, reading.path.loop)) return;
    reading = latest;
    onReading(reading);
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
