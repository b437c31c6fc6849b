import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { StoreApi } from 'zustand/vanilla';

/** Like `useStore`, but a screen beneath another keeps its last state and does not render. */
export function useStoreWhileFocused<State>(store: StoreApi<State>): State {
  const [state, setState] = useState(store.getState);
  useFocusEffect(
    useCallback(() => {
      setState(store.getState());
      return store.subscribe((nextState) => setState(nextState));
    }, [store]),
  );
  return state;
}
