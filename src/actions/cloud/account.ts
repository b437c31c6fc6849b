import type { VerifyRequest } from '@/common/api/auth';
import type { PurchaseProof, SyncStatus } from '@/common/api/subscription';
import type { Runtime } from '@/src/state/runtime';
import {
  deleteRemoteAccount,
  fetchAccount,
  postCode,
  postCodeRequest,
  putSubscription,
  revokeToken,
} from '@/src/sync/accountApi';
import { logApiFailure } from '@/src/sync/apiRequest';

import { getUserId, readToken, removeToken, runWithSession, saveToken } from './session';
import { resetSyncStates } from './syncStates';

// Unless its comment says otherwise, an action rejects with an error for `describeApiError`.

/** What was uploaded for one user says nothing about another, who has not agreed to uploads. */
async function changeLastUser(runtime: Runtime, lastUserId: string | null): Promise<void> {
  if (runtime.accountStore.getState().lastUserId === lastUserId) return;
  await resetSyncStates(runtime);
  runtime.accountStore.setState({ lastUserId, syncChoice: 'undecided', lastBackupAt: null });
}

export function requestSignInCode(runtime: Runtime, email: string): Promise<void> {
  return postCodeRequest({ httpClient: runtime.services.httpClient }, email);
}

export async function signIn(runtime: Runtime, request: VerifyRequest): Promise<void> {
  const { httpClient } = runtime.services;
  const { token } = await postCode({ httpClient }, request);
  const account = await fetchAccount({ httpClient, token });
  await changeLastUser(runtime, account.userId);
  await saveToken(runtime, token);
  runtime.accountStore.setState({ account, expiredEmail: null });
}

/** Works offline too. The server then lets the token expire. */
export async function signOut(runtime: Runtime): Promise<void> {
  const token = await readToken(runtime);
  runtime.accountStore.setState({ account: null });
  await removeToken(runtime);
  revokeToken({ httpClient: runtime.services.httpClient, token }).catch(logApiFailure);
}

/** Removes the account and its data from the server. The ideas on the phone stay. */
export async function deleteAccount(runtime: Runtime): Promise<void> {
  const deletedUserId = getUserId(runtime);
  await runWithSession(runtime, deleteRemoteAccount);
  runtime.accountStore.setState(({ pendingDeletions }) => ({
    account: null,
    expiredEmail: null,
    pendingDeletions: pendingDeletions.filter(({ userId }) => userId !== deletedUserId),
  }));
  await removeToken(runtime);
  await changeLastUser(runtime, null);
}

/** Does nothing unless `userId` is still signed in. */
export function updateSyncStatus(
  runtime: Runtime,
  userId: string | null,
  status: Partial<SyncStatus>,
): void {
  const { account } = runtime.accountStore.getState();
  if (account?.userId !== userId) return;
  runtime.accountStore.setState({ account: { ...account, ...status } });
}

/** Has the server verify a Cloud Sync purchase, and stores its answer in the account. */
export async function submitPurchaseProof(
  runtime: Runtime,
  proof: PurchaseProof,
): Promise<SyncStatus> {
  const userId = getUserId(runtime);
  const status = await runWithSession(runtime, (connection) => putSubscription(connection, proof));
  updateSyncStatus(runtime, userId, status);
  return status;
}

/** Never rejects: the stored account stays as it is while the server is unreachable. */
export async function refreshAccount(runtime: Runtime): Promise<void> {
  const { accountStore } = runtime;
  const previous = accountStore.getState().account;
  if (!previous) return;
  try {
    const account = await runWithSession(runtime, fetchAccount);
    // A sign-out or a purchase in the meantime is newer than this response.
    if (accountStore.getState().account === previous) accountStore.setState({ account });
  } catch (error) {
    logApiFailure(error);
  }
}

/** The iOS keychain survives a reinstall, so a guest's launch removes the token. Never rejects. */
export async function removeStaleToken(runtime: Runtime): Promise<void> {
  if (getUserId(runtime) !== null) return;
  await removeToken(runtime).catch((error: unknown) => {
    console.warn('Removing the token from the secure store failed', error);
  });
}
