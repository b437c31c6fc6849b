import type { ExportJob } from '@/common/exportJobSchema';
import { waitForLibrary } from '@/src/actions/library/waitForLibrary';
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

import { waitForEntitlement } from './refreshEntitlement';

// An action passes its gate once, before it starts, so a trial that ends meanwhile lets it finish.

async function hasPro(runtime: Runtime): Promise<boolean> {
  return isProActive(await waitForEntitlement(runtime), Date.now());
}

/** Resolves when the Paywall closes, or when a later request replaces this one. */
function showPaywall({ entitlementStore }: Runtime, feature: ProFeature): Promise<void> {
  entitlementStore.getState().paywallRequest?.resumeAction();
  return new Promise((resolve) => {
    const paywallRequest = { feature, resumeAction };
    function resumeAction(): void {
      const isCurrent = entitlementStore.getState().paywallRequest === paywallRequest;
      if (isCurrent) entitlementStore.setState({ paywallRequest: null });
      resolve();
    }
    entitlementStore.setState({ paywallRequest });
  });
}

/** Resolves to whether Pro is active. Without Pro, it first shows the Paywall until that closes. */
export async function requirePro(runtime: Runtime, feature: ProFeature): Promise<boolean> {
  if (await hasPro(runtime)) return true;
  await showPaywall(runtime, feature);
  return hasPro(runtime);
}

/** The idea limit, without the Paywall. Resolves to whether another idea is allowed. */
export async function canAddIdeas(runtime: Runtime): Promise<boolean> {
  // With Pro, recording does not wait for a large library to load.
  if (await hasPro(runtime)) return true;
  await waitForLibrary(runtime);
  const entitlement = await waitForEntitlement(runtime);
  const ideaCount = listActiveIdeas(runtime.libraryStore.getState()).length;
  return countRemainingIdeas(entitlement, ideaCount, Date.now()) > 0;
}

/** Like `canAddIdeas`, but shows the Paywall at the limit and resolves to true after a purchase. */
export async function requireIdeaCapacity(runtime: Runtime): Promise<boolean> {
  return (await canAddIdeas(runtime)) || requirePro(runtime, 'unlimitedIdeas');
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
