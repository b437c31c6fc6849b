import { createStore, type StoreApi } from 'zustand/vanilla';

import type { InputWarning } from '@/src/recording/InputMonitor';
import type { TakeRecorder } from '@/src/recording/TakeRecorder';

export type RecordingStatus = 'idle' | 'starting' | 'countIn' | 'recording' | 'stopping';

export type RecordingProblemKind =
  | 'storageFull'
  | 'writeFailed'
  | 'interrupted'
  | 'routeChanged'
  | 'microphoneFailed'
  | 'playbackFailed';

/** Why the last recording did not start, or stopped without the user. */
export type RecordingProblem = { kind: RecordingProblemKind; hasTake: boolean };

export type RecordingState = {
  status: RecordingStatus;
  /** Has the plan, the live peaks and the input level. Read those without a React render. */
  recorder: TakeRecorder | null;
  inputWarning: InputWarning | null;
  problem: RecordingProblem | null;
};

export function createRecordingStore(): StoreApi<RecordingState> {
  return createStore<RecordingState>(() => ({
    status: 'idle',
    recorder: null,
    inputWarning: null,
    problem: null,
  }));
}
