import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

/** True from the press on Record until the take is saved. */
export function useIsRecorderBusy(): boolean {
  return useStore(useRuntime().recordingStore, (state) => state.status !== 'idle');
}
