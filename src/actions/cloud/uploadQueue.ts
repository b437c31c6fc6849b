import { isRecorderBusy } from '@/src/actions/audio/playback';
import { combineSubscriptions, type Unsubscribe } from '@/src/services/Unsubscribe';
import { isSyncRunning } from '@/src/state/accountStore';
import type { Runtime } from '@/src/state/runtime';
import { hasStatus, logApiFailure, UnreachableError } from '@/src/sync/apiRequest';

import { updateSyncStatus } from './account';
import { getUserId, runWithSession } from './session';
import { hasDueUploads, runUploadPass, type FailureCounts } from './uploadPass';

/** Edits within this time travel as one upload. */
const EDIT_DELAY_MS = 3000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** A take gets the phone to itself, and a backup would upload the same files at the same time. */
function canUpload(runtime: Runtime): boolean {
  return (
    getUserId(runtime) !== null &&
    runtime.libraryStore.getState().status === 'complete' &&
    runtime.transferStore.getState().activeFlowCount === 0 &&
    !isRecorderBusy(runtime)
  );
}

/** Decides when `runUploadPass` runs. What is due is stored elsewhere, so it survives a restart. */
class UploadScheduler {
  private readonly failureCounts: FailureCounts = new Map();
  private failedPassCount = 0;
  private timer: ReturnType<typeof setTimeout> | null = null;
  private passController: AbortController | null = null;
  private isStopped = false;

  constructor(private readonly runtime: Runtime) {}

  /** Aborts a pass that may no longer run. Otherwise it schedules one, unless one is coming. */
  requestPass(delayMs: number): void {
    if (this.isStopped || !canUpload(this.runtime)) return this.abortPass();
    if (this.passController || this.timer !== null) return;
    this.timer = setTimeout(() => void this.runPass(), delayMs);
  }

  /** Also ends a backoff. */
  requestImmediatePass(): void {
    this.clearTimer();
    this.requestPass(0);
  }

  abortPass(): void {
    this.clearTimer();
    this.passController?.abort();
  }

  stopScheduling(): void {
    this.isStopped = true;
    this.abortPass();
  }

  private clearTimer(): void {
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
  }

  private async runPass(): Promise<void> {
    const { runtime } = this;
    this.timer = null;
    if (!hasDueUploads(runtime)) return;

    const userId = getUserId(runtime);
    this.passController = new AbortController();
    const { signal } = this.passController;
    let delayMs = EDIT_DELAY_MS;
    try {
      await runWithSession(runtime, (connection) =>
        runUploadPass(runtime, { ...connection, signal }, this.failureCounts),
      );
      this.failedPassCount = 0;
    } catch (error) {
      if (!signal.aborted) delayMs = this.handleFailure(error, userId);
    }
    this.passController = null;
    this.requestPass(delayMs);
  }

  /** Returns the delay of the next pass. */
  private handleFailure(error: unknown, userId: string | null): number {
    const { runtime } = this;
    logApiFailure(error);
    runtime.syncStore.setState({ isOffline: error instanceof UnreachableError });
    if (hasStatus(error, 403)) {
      runtime.syncStore.setState({ refusalMessage: error.message });
      updateSyncStatus(runtime, userId, { syncActive: false });
    }
    return Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failedPassCount++, MAX_RETRY_DELAY_MS);
  }
}

/** Uploads changes and deletions for as long as the app runs. */
export function startUploadQueue(runtime: Runtime): Unsubscribe {
  const scheduler = new UploadScheduler(runtime);
  const requestPass = (): void => scheduler.requestPass(EDIT_DELAY_MS);
  const unsubscribe = combineSubscriptions([
    runtime.libraryStore.subscribe(requestPass),
    runtime.recordingStore.subscribe(requestPass),
    runtime.transferStore.subscribe(requestPass),
    runtime.accountStore.subscribe((state, previous) => {
      if (isSyncRunning(previous) && !isSyncRunning(state)) scheduler.abortPass();
      scheduler.requestImmediatePass();
    }),
  ]);
  requestPass();
  return () => {
    unsubscribe();
    scheduler.stopScheduling();
  };
}
