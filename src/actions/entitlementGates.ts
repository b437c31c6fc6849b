import type { ExportJob } from '@/common/exportJobSchema';
import {
  countRemainingIdeas,
  findRequiredFeature,
  hasWatermark,
  isProActive,
  type ExportChoice,
  type ProFeature,
} from '@/src/domain/entitlement';
import { listActiveIdeas } from '@/src/state/libraryStore';
import type { Runtime } from '@/src/state/runtime';
import { waitForState } from '@/src/state/waitForState';

import { waitForEntitlement } from './refreshEntitlement';

// An action passes its gate once, before it starts, so a trial that ends meanwhile lets it finish.

async function hasPro(runtime: Runtime): Promise<boolean> {
  return isProActive(await waitForEntitlement(runtime), Date.now());
}

/** Resumes the action that opened the Paywall, if there is one. */
export function resolvePaywallRequest({ entitlementStore }: Runtime): void {
  entitlementStore.getState().paywallRequest?.resumeAction();
  entitlementStore.setState({ paywallRequest: null });
}

/** Resolves to whether Pro is active. Without Pro, it first shows the Paywall until that closes. */
export async function requirePro(runtime: Runtime, feature: ProFeature): Promise<boolean> {
  if (await hasPro(runtime)) return true;
  resolvePaywallRequest(runtime);
  await new Promise<void>((resumeAction) =>
    runtime.entitlementStore.setState({ paywallRequest: { feature, resumeAction } }),
  );
  return hasPro(runtime);
}

/** The idea limit, without the Paywall. Resolves to whether `addedCount` more ideas are allowed. */
export async function canAddIdeas(runtime: Runtime, addedCount = 1): Promise<boolean> {
  // With Pro, recording does not wait for a large library to load.
  if (await hasPro(runtime)) return true;
  await waitForState(runtime.libraryStore, ({ status }) => status === 'complete');
  const entitlement = await waitForEntitlement(runtime);
  const ideaCount = listActiveIdeas(runtime.libraryStore.getState()).length;
  return addedCount <= countRemainingIdeas(entitlement, ideaCount, Date.now());
}

/** Like `canAddIdeas`, but shows the Paywall at the limit and resolves to true after a purchase. */
export async function requireIdeaCapacity(runtime: Runtime, addedCount = 1): Promise<boolean> {
  return (await canAddIdeas(runtime, addedCount)) || requirePro(runtime, 'unlimitedIdeas');
}

/** Shows the Paywall for a locked export. Resolves to null if the export is still locked then. */
export async function authorizeExport(
  runtime: Runtime,
  choice: ExportChoice,
): Promise<Pick<ExportJob, 'watermark'> | null> {
  const feature = findRequiredFeature(choice);
  if (feature !== null && !(await requirePro(runtime, feature))) return null;
  return { watermark: hasWatermark(choice.kind, await hasPro(runtime)) };
}
