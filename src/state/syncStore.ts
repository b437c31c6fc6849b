import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Idea } from '@/common/ideaSchema';

import { listStoredIdeas, type LibraryState } from './libraryStore';

/** The upload failures since launch. The queue itself is each idea's `syncState`. */
export type SyncState = {
  /** Whether the latest attempt got no response. */
  isOffline: boolean;
  /** Why an idea last went into the `error` state. */
  failureMessage: string | null;
  /** The server's reason for the 403 that stopped the queue. */
  refusalMessage: string | null;
};

export function createSyncStore(): StoreApi<SyncState> {
  return createStore<SyncState>(() => ({
    isOffline: false,
    failureMessage: null,
    refusalMessage: null,
  }));
}

/** A `local` idea was last changed while Cloud Sync was off, so it needs an upload too. */
function isQueued({ syncState }: Pick<Idea, 'syncState'>): boolean {
  return syncState === 'local' || syncState === 'pending';
}

export function listQueuedIdeas(library: LibraryState): Idea[] {
  return listStoredIdeas(library).filter(isQueued);
}

export function listFailedIdeas({ ideas }: LibraryState): Idea[] {
  return Object.values(ideas).filter((idea) => idea.syncState === 'error');
}
