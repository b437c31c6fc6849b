import { retryWeather } from '@/src/actions/library/weather';
import type { Unsubscribe } from '@/src/services/Unsubscribe';
import type { Runtime } from '@/src/state/runtime';

import { refreshAccount, removeStaleToken } from './account';
import { startUploadQueue } from './uploadQueue';

/** Runs at launch and on each return to the app. Nothing waits for it. */
export function refreshCloudState(runtime: Runtime): void {
  void refreshAccount(runtime);
  void retryWeather(runtime);
}

export function startCloudTasks(runtime: Runtime): Unsubscribe {
  void removeStaleToken(runtime);
  const stopUploadQueue = startUploadQueue(runtime);
  const unsubscribe = runtime.editorStore.subscribe(({ ideaId }, previous) => {
    if (ideaId !== null && ideaId !== previous.ideaId) void retryWeather(runtime, ideaId);
  });
  return () => {
    stopUploadQueue();
    unsubscribe();
  };
}
