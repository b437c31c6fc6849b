import { updateSyncFields } from '@/src/actions/library/updateIdea';
import { waitForLibrary } from '@/src/actions/library/waitForLibrary';
import { yieldToEventLoop } from '@/src/domain/tasks/yieldToEventLoop';
import type { Runtime } from '@/src/state/runtime';
import { listFailedIdeas } from '@/src/state/syncStore';

/** Turning it off leaves the ideas on the phone and on the server as they are. */
export function setSyncEnabled(runtime: Runtime, isEnabled: boolean): void {
  runtime.accountStore.setState({ syncChoice: isEnabled ? 'on' : 'off' });
}

/** Puts every idea in the `error` state back into the upload queue. */
export function retryFailedUploads(runtime: Runtime): void {
  runtime.syncStore.setState({ failureMessage: null });
  for (const { id } of listFailedIdeas(runtime.libraryStore.getState())) {
    updateSyncFields(runtime, id, () => ({ syncState: 'pending' }));
  }
}

/** Marks every idea as not uploaded. Remote keys stay, because they depend only on the content. */
export async function resetSyncStates(runtime: Runtime): Promise<void> {
  await waitForLibrary(runtime);
  runtime.syncStore.setState(runtime.syncStore.getInitialState());
  const ideas = Object.values(runtime.libraryStore.getState().ideas);
  for (const { id } of ideas.filter((idea) => idea.syncState !== 'local')) {
    updateSyncFields(runtime, id, () => ({ syncState: 'local' }));
    await yieldToEventLoop();
  }
}
