import { useStore } from 'zustand';

import { useRuntime } from '@/src/hooks/useRuntime';

/** True while a lyric line has the keyboard. */
export function useIsTyping(): boolean {
  return useStore(useRuntime().editorStore, (state) => state.focusedLineId !== null);
}
