import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

export type Selection = {
  /** Null unless the user is selecting ideas. */
  selectedIds: ReadonlySet<string> | null;
  setSelection: (ideaIds: readonly string[]) => void;
  toggleIdea: (ideaId: string) => void;
  endSelection: () => void;
};

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  const toggleIdea = useCallback((ideaId: string) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(ideaId)) ids.add(ideaId);
      return ids;
    });
  }, []);

  // Android's back gesture ends the selection instead of leaving the app.
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    selectedIds,
    setSelection: (ideaIds) => setSelectedIds(new Set(ideaIds)),
    toggleIdea,
    endSelection: () => setSelectedIds(null),
  };
}
