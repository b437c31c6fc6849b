import { createContext, useContext } from 'react';

import type { Runtime } from '@/src/state/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

/** Subscribe to its stores with zustand's `useStore(runtime.libraryStore, selector)`. */
export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}
