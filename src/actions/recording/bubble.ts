import { requestMicrophonePermission } from '@/src/actions/audio/deviceStatus';
import { waitForEntitlement } from '@/src/actions/billing/refreshEntitlement';
import { waitForLibrary } from '@/src/actions/library/waitForLibrary';
import { showNotice } from '@/src/actions/notices';
import { countRemainingIdeas, hasPaidForPro } from '@/src/domain/entitlement';
import { getPendingTakeDirectory } from '@/src/recording/bubbleTakes';
import type { Bubble } from '@/src/services/Bubble';
import { combineSubscriptions, type Unsubscribe } from '@/src/services/Unsubscribe';
import type { BubblePermission } from '@/src/state/bubbleStore';
import { listActiveIdeas } from '@/src/state/libraryStore';
import type { Runtime } from '@/src/state/runtime';

import { importBubbleTakes } from './importBubbleTakes';
import { resumeBubble } from './microphoneCapture';

/** Sends the limit that applies once the trial has ended, which can be while the app is closed. */
function sendAllowance(runtime: Runtime, bubble: Bubble): void {
  const { entitlement } = runtime.entitlementStore.getState();
  const library = runtime.libraryStore.getState();
  if (!entitlement || library.status !== 'complete') return;
  if (hasPaidForPro(entitlement)) return bubble.setAllowance(0, Number.MAX_SAFE_INTEGER);
  const trialEndMs = Date.parse(entitlement.proTrialEnds);
  const ideaCount = listActiveIdeas(library).length;
  bubble.setAllowance(countRemainingIdeas(entitlement, ideaCount, trialEndMs), trialEndMs);
}

async function findMissingPermission(
  runtime: Runtime,
  bubble: Bubble,
): Promise<BubblePermission | null> {
  if ((await runtime.services.microphone.getPermission()) !== 'granted') return 'microphone';
  return bubble.hasOverlayPermission() ? null : 'overlay';
}

export function disableBubble(
  runtime: Runtime,
  missingPermission: BubblePermission | null = null,
): void {
  runtime.settingsStore.setState({ isBubbleOn: false });
  runtime.bubbleStore.setState({ missingPermission });
  runtime.services.bubble?.hide();
}

/** Asks for the permissions. The bubble stays off without the microphone or the overlay. */
export async function enableBubble(runtime: Runtime, bubble: Bubble): Promise<void> {
  if (!(await requestMicrophonePermission(runtime))) return disableBubble(runtime, 'microphone');
  if (!bubble.hasOverlayPermission()) await bubble.requestOverlayPermission();
  if (!bubble.hasOverlayPermission()) return disableBubble(runtime, 'overlay');
  await bubble.requestNotificationPermission();
  runtime.bubbleStore.setState({ missingPermission: null });
  runtime.settingsStore.setState({ isBubbleOn: true });
}

async function synchronizeBubble(runtime: Runtime, bubble: Bubble): Promise<void> {
  await Promise.all([waitForLibrary(runtime), waitForEntitlement(runtime)]);
  importBubbleTakes(runtime, bubble);
  const missingPermission = await findMissingPermission(runtime, bubble);
  if (!runtime.settingsStore.getState().isBubbleOn) return;
  if (missingPermission) {
    disableBubble(runtime, missingPermission);
    showNotice(runtime, 'The recording bubble lost a permission. Turn it on again in Settings.');
  } else {
    bubble.show(getPendingTakeDirectory(runtime.services.fileSystem));
  }
}

/** Imports the finished takes, then shows the bubble if it is on and still has its permissions. */
export function refreshBubble(runtime: Runtime): void {
  const { bubble } = runtime.services;
  if (!bubble) return;
  synchronizeBubble(runtime, bubble).catch((error: unknown) => {
    console.warn('Refreshing the bubble failed', error);
  });
}

/** Keeps the bubble supplied with the idea limit. Unsubscribing leaves the bubble running. */
export function startBubble(runtime: Runtime): Unsubscribe {
  const { bubble } = runtime.services;
  if (!bubble) return () => {};
  // The previous JavaScript runtime can have ended during a take.
  resumeBubble(runtime);
  return combineSubscriptions([
    bubble.addTakeEndedListener(() => {
      void waitForLibrary(runtime).then(() => importBubbleTakes(runtime, bubble));
    }),
    runtime.libraryStore.subscribe(() => sendAllowance(runtime, bubble)),
    runtime.entitlementStore.subscribe(() => sendAllowance(runtime, bubble)),
    runtime.settingsStore.subscribe((settings, previous) => {
      if (settings.isBubbleOn && !previous.isBubbleOn) refreshBubble(runtime);
    }),
  ]);
}
