import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ExportJob } from '@/common/exportJobSchema';
import type { ExportedFile } from '@/src/export/writeExport';

export type ExportFailure =
  | { reason: 'cancelled' | 'backgrounded' | 'tooLarge' | 'unexpected' }
  | { reason: 'storageFull'; requiredBytes: number };

/** The one export that can run at a time. */
export type ExportState = {
  job: ExportJob | null;
  /** From 0 to 1. */
  progress: number;
  /** Set when the job's status is `failed`. */
  failure: ExportFailure | null;
  /** Set when the job's status is `done`. */
  output: ExportedFile | null;
  /** Set while the job is `queued` or `rendering`. */
  controller: AbortController | null;
  /** Resolves once the latest job has freed the encoder and its files. The next job waits for it. */
  completion: Promise<void>;
};

export const NO_EXPORT = { job: null, progress: 0, failure: null, output: null, controller: null };

export function createExportStore(): StoreApi<ExportState> {
  return createStore<ExportState>(() => ({ ...NO_EXPORT, completion: Promise.resolve() }));
}
