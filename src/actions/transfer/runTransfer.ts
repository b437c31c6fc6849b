import { pausePlayback } from '@/src/actions/audio/playback';
import type { TaskControl } from '@/src/domain/tasks/blockTask';
import type { Runtime } from '@/src/state/runtime';
import type { Answer, DialogText, Question } from '@/src/state/transferStore';

export type TransferOptions = DialogText & { describeFailure: (error: unknown) => DialogText };

export function closeTransferDialog(runtime: Runtime): void {
  runtime.transferStore.setState({ dialog: null });
}

/** Shows `text` to the user and logs `cause` for the developer. */
export function showTransferFailure(runtime: Runtime, text: DialogText, cause: unknown): void {
  console.warn(text.title, cause);
  runtime.transferStore.setState({ dialog: { kind: 'failure', ...text } });
}

export function askQuestion(runtime: Runtime, question: Question): Promise<Answer> {
  return new Promise((resolve) => {
    function submitAnswer(answer: Answer): void {
      closeTransferDialog(runtime);
      resolve(answer);
    }
    runtime.transferStore.setState({ dialog: { kind: 'question', ...question, submitAnswer } });
  });
}

/** Keeps files from other apps waiting until `flow` has ended. */
export async function runTransferFlow<Result>(
  { transferStore }: Runtime,
  flow: () => Promise<Result>,
): Promise<Result> {
  transferStore.setState((state) => ({ activeFlowCount: state.activeFlowCount + 1 }));
  try {
    return await flow();
  } finally {
    transferStore.setState((state) => ({ activeFlowCount: state.activeFlowCount - 1 }));
  }
}

/**
 * Runs `task` under a progress dialog, with the screen kept on. Resolves to null if the task
 * rejects, which is shown as a failure unless the user cancelled.
 */
export async function runTransfer<Result>(
  runtime: Runtime,
  { describeFailure, ...text }: TransferOptions,
  task: (control: Required<TaskControl>) => Promise<Result>,
): Promise<Result | null> {
  const controller = new AbortController();
  const cancelTask = (): void => controller.abort();
  let isRunning = true;
  function showProgress(progress: number | null): void {
    if (!isRunning) return;
    runtime.transferStore.setState({ dialog: { kind: 'progress', ...text, progress, cancelTask } });
  }

  pausePlayback(runtime);
  showProgress(null);
  runtime.services.wakeLock.acquire();
  try {
    const result = await task({ signal: controller.signal, onProgress: showProgress });
    closeTransferDialog(runtime);
    return result;
  } catch (error) {
    if (controller.signal.aborted) closeTransferDialog(runtime);
    else showTransferFailure(runtime, describeFailure(error), error);
    return null;
  } finally {
    isRunning = false;
    runtime.services.wakeLock.release();
  }
}
