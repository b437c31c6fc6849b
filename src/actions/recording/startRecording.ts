import { refreshRoute, requestMicrophonePermission } from '@/src/actions/audio/deviceStatus';
import {
  getPlayheadSec,
  isMicrophoneBusy,
  pausePlayback,
  seekTo,
} from '@/src/actions/audio/playback';
import { getOpenIdea } from '@/src/actions/editor/editIdea';
import { getCountInStartFrame } from '@/src/audio/clickSchedule';
import { hasHeadphones } from '@/src/domain/audioRoutes';
import { createLocalId } from '@/src/domain/ids';
import type { CountInBars } from '@/src/domain/settings';
import { getRouteLatency, getTakeDelaySec } from '@/src/domain/timing/vocalTiming';
import { toFrames, toSeconds } from '@/src/domain/units';
import { createBackingMixGetter } from '@/src/recording/backingMix';
import { getPassFrameCount } from '@/src/recording/loopPasses';
import type { RecordingPlan } from '@/src/recording/takeJournal';
import { TakeRecorder } from '@/src/recording/TakeRecorder';
import type { RecordingProblemKind } from '@/src/state/recordingStore';
import type { Runtime } from '@/src/state/runtime';
import { hasFreeSpace } from '@/src/storage/files';
import { getIdeaDirectory } from '@/src/storage/libraryLayout';

import { classifyWriteError, handleInputBuffer } from './handleInputBuffer';
import { startCapture } from './microphoneCapture';
import { finishRecording, stopRecording } from './stopRecording';
import { dismissCalibrationOffer } from './vocalTiming';

type RecordingRange = Pick<RecordingPlan, 'startSec' | 'endSec' | 'isLooping'>;

function createPlan(runtime: Runtime, range: RecordingRange): RecordingPlan {
  const idea = getOpenIdea(runtime);
  return {
    ...range,
    idea,
    laneId: runtime.editorStore.getState().selectedLaneId ?? idea.lanes[0]!.id,
    audioFileId: createLocalId(),
    source: 'recording',
    recordedAt: new Date().toISOString(),
  };
}

/** Plays the count-in and the other lanes, and tells the recorder when its take starts. */
function playBackingMix(runtime: Runtime, recorder: TakeRecorder, countInBars: number): void {
  const { plan } = recorder;
  const route = refreshRoute(runtime);
  const settings = runtime.settingsStore.getState();
  const recordFrame = toFrames(plan.startSec);
  const startFrame = getCountInStartFrame(plan.idea, recordFrame, countInBars);
  const countInFrames = recordFrame - startFrame;
  const loop = { startFrame: recordFrame, endFrame: recordFrame + getPassFrameCount(plan) };
  const getBackingMix = createBackingMixGetter(plan);
  const startOutputFrame = runtime.transport.play({
    directory: getIdeaDirectory(runtime.services.fileSystem, plan.idea.id),
    path: { startFrame, loop: plan.isLooping ? loop : null },
    outputLatencySec: getRouteLatency(settings, route).outputSec,
    isRecording: true,
    getIdea: () => {
      // The Mixer works during a take.
      const { lanes, masterGainDb } = getOpenIdea(runtime);
      return { ...getBackingMix(getPlayheadSec(runtime)), lanes, masterGainDb };
    },
    getEndFrame: () => Infinity,
    isClickAudible: (elapsedFrames) => {
      const { isMetronomeOn, isPunchInOn } = runtime.editorStore.getState();
      // On a speaker, the microphone would record the click.
      return (
        elapsedFrames < countInFrames || ((isMetronomeOn || isPunchInOn) && hasHeadphones(route))
      );
    },
    onEnded: () => void stopRecording(runtime),
    onError: (error) => {
      console.warn('Playback failed during a take', error);
      void stopRecording(runtime, 'playbackFailed');
    },
  });
  recorder.setStartTime(
    toSeconds(startOutputFrame + countInFrames) + getTakeDelaySec(settings, route),
  );
}

/** Returns the problem if the take's journal cannot be written. */
function createRecorder(
  runtime: Runtime,
  range: RecordingRange,
): TakeRecorder | RecordingProblemKind {
  if (!hasFreeSpace(runtime.services.fileSystem)) return 'storageFull';
  try {
    return new TakeRecorder(runtime.services, createPlan(runtime, range));
  } catch (error) {
    return classifyWriteError(runtime, error);
  }
}

function startMicrophone(runtime: Runtime, recorder: TakeRecorder): Promise<void> {
  return startCapture(runtime, {
    onBuffer: (buffer) => handleInputBuffer(runtime, recorder, buffer),
    onError: (error) => {
      console.warn('The microphone failed during a take', error);
      void stopRecording(runtime, 'microphoneFailed');
    },
  });
}

async function startTake(
  runtime: Runtime,
  range: RecordingRange,
  countInBars: number,
): Promise<void> {
  if (isMicrophoneBusy(runtime)) return;
  dismissCalibrationOffer(runtime);
  pausePlayback(runtime);
  seekTo(runtime, range.startSec);
  runtime.recordingStore.setState({ status: 'starting', problem: null });
  try {
    if (!(await requestMicrophonePermission(runtime))) return await finishRecording(runtime, null);
    const recorder = createRecorder(runtime, range);
    if (typeof recorder === 'string') return await finishRecording(runtime, recorder);

    runtime.recordingStore.setState({ recorder });
    // The microphone starts first, because on iOS that restarts the audio engine.
    await startMicrophone(runtime, recorder);
    playBackingMix(runtime, recorder, countInBars);
    runtime.recordingStore.setState({ status: countInBars > 0 ? 'countIn' : 'recording' });
  } catch (error) {
    console.warn('Starting the microphone failed', error);
    await finishRecording(runtime, 'microphoneFailed');
  }
}

/** Records between two positions on the selected lane, after at least a bar of lead-in. */
export function recordRange(runtime: Runtime, range: RecordingRange): Promise<void> {
  return startTake(runtime, range, Math.max(1, runtime.editorStore.getState().countInBars));
}

/**
 * Records on the open idea's selected lane: over the loop region if punch-in or the loop is on,
 * and otherwise from the playhead. Ignored while already recording.
 */
export function startRecording(
  runtime: Runtime,
  countInBars: CountInBars = runtime.editorStore.getState().countInBars,
): Promise<void> {
  const { loopRegion } = getOpenIdea(runtime);
  if (loopRegion) {
    const { enabled: isLooping, ...markers } = loopRegion;
    const range = { ...markers, isLooping };
    if (runtime.editorStore.getState().isPunchInOn) return recordRange(runtime, range);
    if (isLooping) return startTake(runtime, range, countInBars);
  }
  const startSec = getPlayheadSec(runtime);
  return startTake(runtime, { startSec, endSec: null, isLooping: false }, countInBars);
}
