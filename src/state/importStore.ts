import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StagedAudio } from '@/src/audio/import/stageAudio';
import type { PickedFile } from '@/src/services/FilePicker';

export type { StagedAudio };

/** The one import that can run at a time. */
export type ImportState =
  | { status: 'idle' }
  /** `progress` is null while the file is decoded, then goes from 0 to 1. */
  | { status: 'importing'; file: PickedFile; progress: number | null; controller: AbortController }
  | { status: 'ready'; file: PickedFile; staged: StagedAudio }
  | { status: 'failed'; file: PickedFile; message: string };

export function createImportStore(): StoreApi<ImportState> {
  return createStore<ImportState>(() => ({ status: 'idle' }));
}
