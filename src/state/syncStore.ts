import { createStore, type StoreApi } from 'zustand/vanilla';

/** What the upload queue has met since launch. The queue itself is each idea's `syncState`. */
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
