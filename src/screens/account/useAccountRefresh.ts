import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { refreshAccount } from '@/src/actions/cloud/account';
import { useRuntime } from '@/src/hooks/useRuntime';
import { listQueuedIdeas } from '@/src/state/syncStore';

/** Keeps `usedBytes` current: it refreshes on focus, and each time the upload queue runs empty. */
export function useAccountRefresh(): void {
  const runtime = useRuntime();
  useFocusEffect(
    useCallback(() => {
      void refreshAccount(runtime);
      return runtime.libraryStore.subscribe((library, previous) => {
        const isQueueEmpty = listQueuedIdeas(library).length === 0;
        if (isQueueEmpty && listQueuedIdeas(previous).length > 0) void refreshAccount(runtime);
      });
    }, [runtime]),
  );
}
