import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Idea } from '@/common/ideaSchema';
import { useRuntime } from '@/src/hooks/useRuntime';

/** Selects from the open idea. `EditorShell` renders its children only while there is one. */
export function useOpenIdea<Selection>(selector: (idea: Idea) => Selection): Selection {
  const { editorStore, libraryStore } = useRuntime();
  const navigation = useNavigation();
  const ideaId = useStore(editorStore, (state) => state.ideaId);
  // A hidden tab skips the steps of a gesture, and renders once when that is committed.
  const subscribeToIdea = useCallback(
    (onChange: () => void) =>
      libraryStore.subscribe(() => {
        if (editorStore.getState().gestureBase === null || navigation.isFocused()) onChange();
      }),
    [editorStore, libraryStore, navigation],
  );
  return useSyncExternalStore(subscribeToIdea, () => {
    const idea = ideaId === null ? undefined : libraryStore.getState().ideas[ideaId];
    if (!idea) throw new Error(`editorStore.ideaId (${ideaId}) is not in the library`);
    return selector(idea);
  });
}
