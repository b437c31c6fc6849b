import type { ExportJob } from '@/common/exportJobSchema';
import { authorizeExport } from '@/src/actions/billing/entitlementGates';
import { reportError, showNotice } from '@/src/actions/notices';
import { InvalidArchiveError } from '@/src/archive/InvalidArchiveError';
import { createLocalId } from '@/src/domain/ids';
import { yieldToEventLoop } from '@/src/domain/tasks/yieldToEventLoop';
import { removeOldExports } from '@/src/export/exportFiles';
import { EXPORT_FORMATS, type ExportKind } from '@/src/export/exportFormats';
import { writeExport, type ExportInput } from '@/src/export/writeExport';
import { ZipLimitError } from '@/src/export/zip/writeZip';
import { NO_EXPORT, type ExportFailure } from '@/src/state/exportStore';
import type { Runtime } from '@/src/state/runtime';
import { InsufficientStorageError } from '@/src/storage/writeAllOrNone';

function classifyError(error: unknown): ExportFailure {
  if (error instanceof InsufficientStorageError) {
    return { reason: 'storageFull', requiredBytes: error.requiredBytes };
  }
  const isOverPackLimit = error instanceof InvalidArchiveError && error.reason === 'overLimit';
  if (isOverPackLimit || error instanceof ZipLimitError) return { reason: 'tooLarge' };
  console.warn('Exporting failed', error);
  return { reason: 'unexpected' };
}

/** Fails the running job at once. Its files are removed when its current step ends. */
function failExport({ exportStore }: Runtime, failure: ExportFailure): void {
  const { job, controller } = exportStore.getState();
  if (!job || !controller) return;
  controller.abort();
  exportStore.setState({ job: { ...job, status: 'failed' }, failure, controller: null });
}

export function cancelExport(runtime: Runtime): void {
  failExport(runtime, { reason: 'cancelled' });
}

/** The system takes the video encoder away from an app in the background. */
export function interruptVideoExport(runtime: Runtime): void {
  const { job } = runtime.exportStore.getState();
  if (job && EXPORT_FORMATS[job.kind].videoShape) failExport(runtime, { reason: 'backgrounded' });
}

/** Forgets the job, and cancels it if it is running. */
export function discardExport(runtime: Runtime): void {
  if (runtime.exportStore.getState().controller) showNotice(runtime, 'Export cancelled');
  cancelExport(runtime);
  runtime.exportStore.setState(NO_EXPORT);
}

/** Opens the share sheet with the file of the finished job. */
export async function shareExport(runtime: Runtime): Promise<void> {
  const { job } = runtime.exportStore.getState();
  if (!job?.outputPath) return;
  try {
    await runtime.services.shareSheet.shareFile(job.outputPath, EXPORT_FORMATS[job.kind].fileType);
  } catch (error) {
    reportError(runtime, "Sharing didn't open. Tap Share to try again.", error);
  }
}

async function runJob(
  runtime: Runtime,
  job: ExportJob,
  input: ExportInput,
  signal: AbortSignal,
): Promise<void> {
  const { exportStore, services } = runtime;
  // Lets the screen show the progress bar before the first step blocks it.
  await yieldToEventLoop();
  if (signal.aborted) return;

  const onProgress = (progress: number): void => {
    if (!signal.aborted) exportStore.setState({ progress });
  };
  exportStore.setState({ job: { ...job, status: 'rendering' } });
  services.wakeLock.acquire();
  try {
    const output = await writeExport(services, job, input, { signal, onProgress });
    const doneJob: ExportJob = { ...job, status: 'done', outputPath: output.uri };
    exportStore.setState({ job: doneJob, output, controller: null });
    void shareExport(runtime);
  } catch (error) {
    if (!signal.aborted) failExport(runtime, classifyError(error));
  } finally {
    services.wakeLock.release();
  }
}

/**
 * Queues a job that ends with the share sheet. Does nothing while another job is running, or if the
 * export needs Pro and the user leaves the Paywall without it.
 */
export async function startExport(
  runtime: Runtime,
  kind: ExportKind,
  input: ExportInput,
): Promise<void> {
  const mastered = input.mastered && EXPORT_FORMATS[kind].hasMix === true;
  const grant = await authorizeExport(runtime, { kind, mastered });
  const previous = runtime.exportStore.getState();
  if (!grant || previous.controller) return;
  const job: ExportJob = {
    id: createLocalId(),
    ideaId: input.idea.id,
    kind,
    mastered,
    watermark: grant.watermark,
    status: 'queued',
    outputPath: null,
  };

  if (previous.failure?.reason === 'storageFull') removeOldExports(runtime.services.fileSystem, 0);
  const controller = new AbortController();
  const completion = previous.completion.then(() => runJob(runtime, job, input, controller.signal));
  runtime.exportStore.setState({ ...NO_EXPORT, job, controller, completion });
}
