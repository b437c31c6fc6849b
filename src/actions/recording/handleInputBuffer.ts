import { estimateSplitBytes } from '@/src/recording/loopPasses';
import type { TakeRecorder } from '@/src/recording/TakeRecorder';
import type { InputBuffer } from '@/src/services/Microphone';
import type { RecordingProblemKind } from '@/src/state/recordingStore';
import type { Runtime } from '@/src/state/runtime';
import { hasFreeSpace } from '@/src/storage/files';

import { stopRecording } from './stopRecording';

/** A punch-in records this long past its out marker, so that trimming can reveal a held note. */
const POST_ROLL_SEC = 1;

export function classifyWriteError(runtime: Runtime, error: unknown): RecordingProblemKind {
  if (!hasFreeSpace(runtime.services.fileSystem)) return 'storageFull';
  console.warn('Writing the take failed', error);
  return 'writeFailed';
}

/** Returns the problem that ends the take, if there is one. Checks the free space once a second. */
function writeBuffer(
  runtime: Runtime,
  recorder: TakeRecorder,
  buffer: InputBuffer,
): RecordingProblemKind | null {
  const previousSec = recorder.getRecordedSec();
  try {
    recorder.appendBuffer(buffer);
    const recordedSec = recorder.getRecordedSec();
    if (Math.floor(recordedSec) === Math.floor(previousSec)) return null;
    const splitBytes = estimateSplitBytes(recorder.plan, recordedSec);
    return hasFreeSpace(runtime.services.fileSystem, splitBytes) ? null : 'storageFull';
  } catch (error) {
    return classifyWriteError(runtime, error);
  }
}

/** Drives a recording. It needs no timer, so it also runs in the background. */
export function handleInputBuffer(
  runtime: Runtime,
  recorder: TakeRecorder,
  buffer: InputBuffer,
): void {
  const problemKind = writeBuffer(runtime, recorder, buffer);
  const recordedSec = recorder.getRecordedSec();

  const state = runtime.recordingStore.getState();
  const inputWarning = recorder.inputMonitor.getWarning();
  if (inputWarning !== state.inputWarning) runtime.recordingStore.setState({ inputWarning });
  if (state.status === 'countIn' && recordedSec >= 0) {
    runtime.recordingStore.setState({ status: 'recording' });
  }

  const { startSec, endSec, isLooping } = recorder.plan;
  const isPunchedOut =
    endSec !== null && !isLooping && recordedSec >= endSec - startSec + POST_ROLL_SEC;
  if (problemKind || isPunchedOut) void stopRecording(runtime, problemKind);
}
