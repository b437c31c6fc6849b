import { editIdea, getOpenIdea } from '@/src/actions/editor/editIdea';
import { reportError } from '@/src/actions/notices';
import { completeTake } from '@/src/recording/completeTake';
import { cleanUpRecording } from '@/src/recording/recordingFile';
import type { TakeRecorder } from '@/src/recording/TakeRecorder';
import type { RecordingProblemKind, RecordingStatus } from '@/src/state/recordingStore';
import type { Runtime } from '@/src/state/runtime';
import { waitForState } from '@/src/state/waitForState';

import { stopCapture } from './microphoneCapture';
import { offerCalibration } from './vocalTiming';

function waitForStatusChange(runtime: Runtime, status: RecordingStatus): Promise<void> {
  return waitForState(runtime.recordingStore, (state) => state.status !== status);
}

/** Returns whether the recording was long enough to become a take. */
function saveTake(runtime: Runtime, recorder: TakeRecorder): boolean {
  try {
    recorder.close();
    const idea = completeTake(runtime.services, getOpenIdea(runtime), recorder.getJournal());
    if (idea) editIdea(runtime, () => idea);
    else cleanUpRecording(runtime.services.fileSystem, recorder.plan, recorder.plan.idea);
    return idea !== null;
  } catch (error) {
    reportError(runtime, "Your take couldn't be added. Restart Sixteens to get it back.", error);
    return false;
  }
}

/** Releases the microphone and saves what was captured, from any state but `idle`. */
export async function finishRecording(
  runtime: Runtime,
  problemKind: RecordingProblemKind | null,
): Promise<void> {
  const { recorder } = runtime.recordingStore.getState();
  runtime.recordingStore.setState({ status: 'stopping' });
  runtime.transport.stop();
  await stopCapture(runtime);
  const hasTake = recorder !== null && saveTake(runtime, recorder);
  if (hasTake && !problemKind) offerCalibration(runtime, recorder.plan.idea.id);
  runtime.recordingStore.setState({
    status: 'idle',
    recorder: null,
    inputWarning: null,
    problem: problemKind && { kind: problemKind, hasTake },
  });
}

/** Resolves once the take is saved. The playhead is then back where the take started. */
export async function stopRecording(
  runtime: Runtime,
  problemKind: RecordingProblemKind | null = null,
): Promise<void> {
  if (runtime.recordingStore.getState().status === 'starting') {
    await waitForStatusChange(runtime, 'starting');
  }
  const { status } = runtime.recordingStore.getState();
  if (status === 'stopping') await waitForStatusChange(runtime, 'stopping');
  else if (status !== 'idle') await finishRecording(runtime, problemKind);
}

export function dismissRecordingProblem(runtime: Runtime): void {
  runtime.recordingStore.setState({ problem: null });
}
