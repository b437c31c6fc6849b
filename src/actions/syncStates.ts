import type { Idea } from '@/common/ideaSchema';
import { yieldToEventLoop } from '@/src/domain/yieldToEventLoop';
import type { Runtime } from '@/src/state/runtime';
import { waitForState } from '@/src/state/waitForState';

import { updateSyncFields } from './updateIdea';

function listIdeas(runtime: Runtime): Idea[] {
  return Object.values(runtime.libraryStore.getState().ideas);
}

/** Turning it off leaves the ideas on the phone and on the server as they are. */
export function setSyncEnabled(runtime: Runtime, isEnabled: boolean): void {
  runtime.accountStore.setState({ syncChoice: isEnabled ? 'on' : 'off' });
}

/** Puts every idea in the `error` state back into the upload queue. */
export function retryFailedUploads(runtime: Runtime): void {
  runtime.syncStore.setState({ failureMessage: null });
  for (const { id } of listIdeas(runtime).filter((idea) => idea.syncState === 'error')) {
    updateSyncFields(runtime, id, () => ({ syncState: 'pending' }));
  }
}

/** Marks every idea as not uploaded. Remote keys stay, because they depend only on the content. */
export async function resetSyncStates(runtime: Runtime): Promise<void> {
  await waitForState(runtime.libraryStore, ({ status }) => status === 'complete');
  runtime.syncStore.setState(runtime.syncStore.getInitialState());
  for (const { id } of listIdeas(runtime).filter((idea) => idea.syncState !== 'local')) {
    updateSyncFields(runtime, id, () => ({ syncState: 'local' }));
    await yieldToEventLoop();
  }
}
