import { isSameOutput } from '@/src/domain/audioRoutes';
import { removeOldExports } from '@/src/export/exportFiles';
import type { Unsubscribe } from '@/src/services/AudioSession';
import type { RecordingProblemKind } from '@/src/state/recordingStore';
import type { Runtime } from '@/src/state/runtime';
import { getStagingDirectory } from '@/src/storage/paths';

import { refreshCloudState, startCloudTasks } from './cloudLifecycle';
import { deleteExpiredIdeas } from './deleteIdeas';
import { refreshMicrophonePermission, refreshRoute } from './deviceStatus';
import { queueIncomingFile } from './incomingFiles';
import { loadLibrary } from './loadLibrary';
import { reportError } from './notices';
import { pausePlayback } from './playback';
import { recoverTakes } from './recoverTakes';
import { refreshEntitlementInBackground, startBilling } from './refreshEntitlement';
import { stopRecording } from './stopRecording';
import { startSyncProofSubmission } from './submitSyncProof';
import { retryFailedSaves } from './updateIdea';

function stopTransport(runtime: Runtime, problemKind: RecordingProblemKind): void {
  pausePlayback(runtime);
  void stopRecording(runtime, problemKind);
}

function handleRouteChange(runtime: Runtime): void {
  const previousRoute = runtime.deviceStore.getState().route;
  const hasChanged = !isSameOutput(previousRoute, refreshRoute(runtime));
  // Activating the session can itself change the route, before the transport runs.
  if (hasChanged && runtime.transport.getPositionSec() !== null) {
    stopTransport(runtime, 'routeChanged');
  }
}

async function openLibrary(runtime: Runtime): Promise<void> {
  const { fileSystem } = runtime.services;
  fileSystem.remove(getStagingDirectory(fileSystem));
  recoverTakes(runtime);
  removeOldExports(fileSystem, 0);
  await loadLibrary(runtime);
  void deleteExpiredIdeas(runtime);
}

/** Picks up what the user changed outside the app, such as a permission or the free space. */
export function handleForeground(runtime: Runtime): void {
  retryFailedSaves(runtime);
  refreshCloudState(runtime);
  refreshEntitlementInBackground(runtime);
  refreshMicrophonePermission(runtime).catch((error: unknown) => {
    console.warn('Reading the microphone permission failed', error);
  });
}

/** Loads the library and listens to the system. Returns the function that stops listening. */
export function startApp(runtime: Runtime): Unsubscribe {
  const { audioSession } = runtime.services;
  openLibrary(runtime).catch((error: unknown) => {
    runtime.libraryStore.setState({ status: 'complete' });
    reportError(runtime, "Your ideas couldn't be loaded. Restart Sixteens to try again.", error);
  });
  handleForeground(runtime);
  const subscriptions = [
    runtime.services.incomingFiles.addListener((file) => queueIncomingFile(runtime, file)),
    startBilling(runtime),
    startCloudTasks(runtime),
    startSyncProofSubmission(runtime),
    audioSession.addRouteChangeListener(() => handleRouteChange(runtime)),
    audioSession.addInterruptionListener(() => stopTransport(runtime, 'interrupted')),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
