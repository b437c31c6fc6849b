import { useStore } from 'zustand';

import type { Idea } from '@/common/ideaSchema';
import { useRuntime } from '@/src/hooks/useRuntime';

/** Selects from the open idea. `EditorShell` renders its children only while there is one. */
export function useOpenIdea<Selection>(selector: (idea: Idea) => Selection): Selection {
  const runtime = useRuntime();
  const ideaId = useStore(runtime.editorStore, (state) => state.ideaId);
  return useStore(runtime.libraryStore, ({ ideas }) => {
    const idea = ideaId === null ? undefined : ideas[ideaId];
    if (!idea) throw new Error(`editorStore.ideaId (${ideaId}) is not in the library`);
    return selector(idea);
  });
}
