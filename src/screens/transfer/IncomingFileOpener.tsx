import { router, usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { openNextIncomingFile } from '@/src/actions/transfer/incomingFiles';
import { useIsRecorderBusy } from '@/src/hooks/useIsRecorderBusy';
import { useRuntime } from '@/src/hooks/useRuntime';

/**
 * Opens files from other apps as the feed's import button does. A file waits for a running take,
 * export or transfer to end.
 */
export function IncomingFileOpener(): ReactNode {
  const runtime = useRuntime();
  const { exportStore, importStore, transferStore } = runtime;
  const isOnFeed = usePathname() === '/';
  const isRecording = useIsRecorderBusy();
  const isExporting = useStore(exportStore, (state) => state.controller !== null);
  const hasImport = useStore(importStore, (state) => state.status !== 'idle');
  const nextFile = useStore(transferStore, ({ dialog, activeFlowCount, incomingFiles }) =>
    dialog === null && activeFlowCount === 0 ? incomingFiles[0] : undefined,
  );

  useEffect(() => {
    if (!nextFile || isRecording || isExporting) return;
    if (!isOnFeed) {
      router.dismissTo('/');
    } else if (!hasImport) {
      void openNextIncomingFile(runtime).then((ideaId) => {
        const { activeFlowCount, incomingFiles } = transferStore.getState();
        const isLastFile = activeFlowCount === 0 && incomingFiles.length === 0;
        if (ideaId && isLastFile) router.navigate(`/idea/${ideaId}`);
      });
    }
  }, [runtime, transferStore, nextFile, isRecording, isExporting, isOnFeed, hasImport]);

  return null;
}
