import { createStore, type StoreApi } from 'zustand/vanilla';

import type { IncomingFile } from '@/src/services/IncomingFiles';

export type RestoreOutcome =
  'added' | 'copied' | 'addedAsDeleted' | 'skipped' | 'damaged' | 'newerFormat';

export type RestoreSummary = {
  results: { name: string; outcome: RestoreOutcome }[];
  /** The number of ideas in the backup. A restore that stopped has fewer results. */
  ideaCount: number;
  addedFolderCount: number;
  /** Why the restore stopped early, for the user. */
  stopMessage: string | null;
};

export type DialogText = { title: string; message?: string };

export type Question = DialogText & {
  confirmLabel: string;
  /** A third button, between confirming and cancelling. */
  alternativeLabel?: string;
};
export type Answer = 'confirm' | 'alternative' | 'cancel';

type TransferDialog =
  /** `progress` is null until the task first reports it, then goes from 0 to 1. */
  | (DialogText & { kind: 'progress'; progress: number | null; cancelTask: () => void })
  | (Question & { kind: 'question'; submitAnswer: (answer: Answer) => void })
  | (DialogText & { kind: 'failure' })
  | { kind: 'restoreSummary'; summary: RestoreSummary };

/** A transfer moves ideas into or out of the library: opening a file, a backup or a restore. */
export type TransferState = {
  /** Modal, so that the library does not change under a transfer. */
  dialog: TransferDialog | null;
  /** Flows that are in progress, also while a share sheet or the paywall replaces their dialog. */
  activeFlowCount: number;
  /** Files from other apps that have not been opened yet, oldest first. */
  incomingFiles: readonly IncomingFile[];
};

export function createTransferStore(): StoreApi<TransferState> {
  return createStore<TransferState>(() => ({
    dialog: null,
    activeFlowCount: 0,
    incomingFiles: [],
  }));
}
