import { getCountInStartFrame } from '@/src/audio/metronome';
import {
  getOutputLatencySec,
  getRoundTripLatencySec,
  hasHeadphones,
} from '@/src/domain/audioRoutes';
import { createLocalId } from '@/src/domain/ids';
import type { CountInBars } from '@/src/domain/settings';
import { toFrames, toSeconds } from '@/src/domain/units';
import { createBackingMixGetter } from '@/src/recording/backingMix';
import type { RecordingPlan } from '@/src/recording/takeJournal';
import { TakeRecorder } from '@/src/recording/TakeRecorder';
import type { InputBuffer } from '@/src/services/Microphone';
import type { RecordingProblemKind } from '@/src/state/recordingStore';
import type { Runtime } from '@/src/state/runtime';
import { hasFreeSpace } from '@/src/storage/files';
import { getIdeaDirectory } from '@/src/storage/paths';

import { refreshRoute, requestMicrophonePermission } from './deviceStatus';
import { getOpenIdea } from './editIdea';
import { getPlayheadSec, isRecorderBusy, pausePlayback } from './playback';
import { finishRecording, stopRecording } from './stopRecording';

function createPlan(runtime: Runtime): RecordingPlan {
  const idea = getOpenIdea(runtime);
  return {
    idea,
    laneId: runtime.editorStore.getState().selectedLaneId ?? idea.lanes[0]!.id,
    audioFileId: createLocalId(),
    startSec: toSeconds(toFrames(getPlayheadSec(runtime))),
    recordedAt: new Date().toISOString(),
  };
}

function classifyWriteError(runtime: Runtime, error: unknown): RecordingProblemKind {
  if (!hasFreeSpace(runtime.services.fileSystem)) return 'storageFull';
  console.warn('Writing the take failed', error);
  return 'writeFailed';
}

function handleBuffer(runtime: Runtime, recorder: TakeRecorder, buffer: InputBuffer): void {
  const previousSec = Math.floor(recorder.getRecordedSec());
  try {
    recorder.appendBuffer(buffer);
    const isNewSecond = Math.floor(recorder.getRecordedSec()) > previousSec;
    if (isNewSecond && !hasFreeSpace(runtime.services.fileSystem)) {
      void stopRecording(runtime, 'storageFull');
    }
  } catch (error) {
    void stopRecording(runtime, classifyWriteError(runtime, error));
  }

  const state = runtime.recordingStore.getState();
  const inputWarning = recorder.inputMonitor.getWarning();
  if (inputWarning !== state.inputWarning) runtime.recordingStore.setState({ inputWarning });
  if (state.status === 'countIn' && recorder.getRecordedSec() >= 0) {
    runtime.recordingStore.setState({ status: 'recording' });
  }
}

/** Plays the count-in and the other lanes, and tells the recorder when its take starts. */
function playBackingMix(runtime: Runtime, recorder: TakeRecorder, countInBars: number): void {
  const { plan } = recorder;
  const route = refreshRoute(runtime);
  const recordFrame = toFrames(plan.startSec);
  const startFrame = getCountInStartFrame(plan.idea, recordFrame, countInBars);
  const countInFrames = recordFrame - startFrame;
  const getBackingMix = createBackingMixGetter(plan);
  const startOutputFrame = runtime.transport.play({
    directory: getIdeaDirectory(runtime.services.fileSystem, plan.idea.id),
    path: { startFrame, loop: null },
    outputLatencySec: getOutputLatencySec(route),
    isRecording: true,
    getIdea: () => getBackingMix(getPlayheadSec(runtime)),
    getEndFrame: () => Infinity,
    isClickAudible: (elapsedFrames) =>
      elapsedFrames < countInFrames ||
      (runtime.editorStore.getState().isMetronomeOn && hasHeadphones(route)),
    onEnded: () => void stopRecording(runtime),
    onError: (error) => {
      console.warn('Playback failed during a take', error);
      void stopRecording(runtime, 'playbackFailed');
    },
  });
  recorder.setStartTime(
    toSeconds(startOutputFrame + countInFrames) + getRoundTripLatencySec(route),
  );
}

/** Returns the problem if the take's journal cannot be written. */
function createRecorder(runtime: Runtime): TakeRecorder | RecordingProblemKind {
  if (!hasFreeSpace(runtime.services.fileSystem)) return 'storageFull';
  try {
    return new TakeRecorder(runtime.services, createPlan(runtime));
  } catch (error) {
    return classifyWriteError(runtime, error);
  }
}

async function startMicrophone(runtime: Runtime, recorder: TakeRecorder): Promise<void> {
  await runtime.audioHardware.acquire('record');
  await runtime.services.microphone.start({
    onBuffer: (buffer) => handleBuffer(runtime, recorder, buffer),
    onError: (error) => {
      console.warn('The microphone failed during a take', error);
      void stopRecording(runtime, 'microphoneFailed');
    },
  });
}

/** Records on the open idea's selected lane from the playhead. Ignored while already recording. */
export async function startRecording(
  runtime: Runtime,
  countInBars: CountInBars = runtime.editorStore.getState().countInBars,
): Promise<void> {
  if (isRecorderBusy(runtime)) return;
  pausePlayback(runtime);
  runtime.recordingStore.setState({ status: 'starting', problem: null });
  try {
    if (!(await requestMicrophonePermission(runtime))) return await finishRecording(runtime, null);
    const recorder = createRecorder(runtime);
    if (typeof recorder === 'string') return await finishRecording(runtime, recorder);

    runtime.recordingStore.setState({ recorder });
    runtime.services.wakeLock.acquire();
    // The microphone starts first, because on iOS that restarts the audio engine.
    await startMicrophone(runtime, recorder);
    playBackingMix(runtime, recorder, countInBars);
    runtime.recordingStore.setState({ status: countInBars > 0 ? 'countIn' : 'recording' });
  } catch (error) {
    console.warn('Starting the microphone failed', error);
    await finishRecording(runtime, 'microphoneFailed');
  }
}
