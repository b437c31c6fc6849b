import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileSystem } from '@/src/services/FileSystem';
import { AccountFile, type AccountState } from '@/src/sync/accountFile';

/** Whether the account has Cloud Sync and the user has turned it on for this phone. */
export function isSyncRunning({ account, syncChoice }: AccountState): boolean {
  return account !== null && account.syncActive && syncChoice === 'on';
}

export function createAccountStore(fileSystem: FileSystem): StoreApi<AccountState> {
  const file = new AccountFile(fileSystem);
  const store = createStore(() => file.readState());
  store.subscribe((state) => {
    try {
      file.writeState(state);
    } catch (error) {
      console.warn('Saving the account state failed; the next change saves it again', error);
    }
  });
  return store;
}
