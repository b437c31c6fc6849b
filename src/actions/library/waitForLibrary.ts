import type { Runtime } from '@/src/state/runtime';
import { waitForState } from '@/src/state/waitForState';

/** Resolves once every idea is loaded. */
export function waitForLibrary(runtime: Runtime): Promise<void> {
  return waitForState(runtime.libraryStore, ({ status }) => status === 'complete');
}
