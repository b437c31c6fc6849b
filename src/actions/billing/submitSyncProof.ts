import { submitPurchaseProof } from '@/src/actions/cloud/account';
import { combineSubscriptions, type Unsubscribe } from '@/src/services/Unsubscribe';
import type { ProofSubmission } from '@/src/state/entitlementStore';
import type { Runtime } from '@/src/state/runtime';
import { describeApiError } from '@/src/sync/apiRequest';

/** Sends the store's proof of Cloud Sync for the signed-in account, unless the server has it. */
async function submitSyncProof(runtime: Runtime): Promise<void> {
  const { accountStore, entitlementStore } = runtime;
  const { account } = accountStore.getState();
  const { syncProof, proofSubmission } = entitlementStore.getState();
  if (!account || !syncProof) return;

  const key = JSON.stringify([account.userId, syncProof]);
  const previousStatus = proofSubmission?.key === key ? proofSubmission.status : null;
  if (previousStatus === 'sending' || (previousStatus === 'accepted' && account.syncActive)) return;

  entitlementStore.setState({ proofSubmission: { key, status: 'sending' } });
  const result = await submitPurchaseProof(runtime, syncProof).then(
    (): ProofSubmission => ({ key, status: 'accepted' }),
    (error): ProofSubmission => ({ key, status: 'failed', message: describeApiError(error) }),
  );
  const isCurrent = entitlementStore.getState().proofSubmission?.key === key;
  if (isCurrent) entitlementStore.setState({ proofSubmission: result });
}

/**
 * Submits the proof after each response from the store, a sign-in, and a loss of `syncActive`. The
 * store is queried at each launch and each return to the app, so those retry a failed submission.
 */
export function startSyncProofSubmission(runtime: Runtime): Unsubscribe {
  return combineSubscriptions([
    runtime.entitlementStore.subscribe(({ syncProof }, previous) => {
      if (syncProof !== previous.syncProof) void submitSyncProof(runtime);
    }),
    runtime.accountStore.subscribe(({ account }, previous) => {
      const hasUserChanged = account?.userId !== previous.account?.userId;
      const hasLostSync = previous.account?.syncActive && !account?.syncActive;
      if (hasUserChanged || hasLostSync) void submitSyncProof(runtime);
    }),
  ]);
}
