import { startInterruptionHandling } from '@/src/actions/audio/audioInterruptions';
import { refreshMicrophonePermission } from '@/src/actions/audio/deviceStatus';
import { startMediaControls } from '@/src/actions/audio/mediaControls';
import {
  refreshEntitlementInBackground,
  startBilling,
} from '@/src/actions/billing/refreshEntitlement';
import { startSyncProofSubmission } from '@/src/actions/billing/submitSyncProof';
import { refreshCloudState, startCloudTasks } from '@/src/actions/cloud/cloudLifecycle';
import { deleteExpiredIdeas } from '@/src/actions/library/deleteIdeas';
import { loadLibrary } from '@/src/actions/library/loadLibrary';
import { retryFailedSaves } from '@/src/actions/library/updateIdea';
import { refreshBubble, startBubble } from '@/src/actions/recording/bubble';
import { recoverTakes } from '@/src/actions/recording/recoverTakes';
import { queueIncomingFile } from '@/src/actions/transfer/incomingFiles';
import { removeOldExports } from '@/src/export/exportFiles';
import { combineSubscriptions, type Unsubscribe } from '@/src/services/Unsubscribe';
import type { Runtime } from '@/src/state/runtime';
import { getStagingDirectory } from '@/src/storage/libraryLayout';

import { reportError } from './notices';

/** A file that cannot be removed must not keep the library from loading. */
function removeTemporaryFiles({ services: { fileSystem } }: Runtime): void {
  try {
    fileSystem.remove(getStagingDirectory(fileSystem));
    removeOldExports(fileSystem, 0);
  } catch (error) {
    console.warn('Removing temporary files failed', error);
  }
}

async function openLibrary(runtime: Runtime): Promise<void> {
  removeTemporaryFiles(runtime);
  recoverTakes(runtime);
  await loadLibrary(runtime);
  void deleteExpiredIdeas(runtime);
}

/** Picks up what the user changed outside the app, such as a permission or the free space. */
export function handleForeground(runtime: Runtime): void {
  retryFailedSaves(runtime);
  refreshBubble(runtime);
  refreshCloudState(runtime);
  refreshEntitlementInBackground(runtime);
  refreshMicrophonePermission(runtime).catch((error: unknown) => {
    console.warn('Reading the microphone permission failed', error);
  });
}

/** Loads the library and listens to the system. Returns the function that stops listening. */
export function startApp(runtime: Runtime): Unsubscribe {
  openLibrary(runtime).catch((error: unknown) => {
    runtime.libraryStore.setState({ status: 'complete' });
    reportError(runtime, "Your ideas couldn't be loaded. Restart Sixteens to try again.", error);
  });
  handleForeground(runtime);
  return combineSubscriptions([
    runtime.services.incomingFiles.addListener((file) => queueIncomingFile(runtime, file)),
    startBilling(runtime),
    startCloudTasks(runtime),
    startSyncProofSubmission(runtime),
    startBubble(runtime),
    startMediaControls(runtime),
    startInterruptionHandling(runtime),
  ]);
}
