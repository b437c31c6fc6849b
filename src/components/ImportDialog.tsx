import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { discardImport } from '@/src/actions/transfer/audioImport';
import { useRuntime } from '@/src/hooks/useRuntime';

import { Dialog } from './Dialog';
import { ImportProgress } from './ImportProgress';

/** Shows the progress or the failure of the current import, while its screen has the focus. */
export function ImportDialog(): ReactNode {
  const runtime = useRuntime();
  const state = useStore(runtime.importStore);
  const isFocused = useIsFocused();
  if (!isFocused || state.status === 'idle' || state.status === 'ready') return null;

  const closeDialog = (): void => discardImport(runtime);
  if (state.status === 'failed') {
    return (
      <Dialog
        title="Import failed"
        message={state.message}
        buttons={[{ label: 'OK', onPress: closeDialog }]}
        onClose={closeDialog}
      />
    );
  }
  return (
    <Dialog
      title="Importing audio"
      message={state.file.name}
      buttons={[{ label: 'Cancel', variant: 'secondary', onPress: closeDialog }]}
      onClose={closeDialog}
    >
      <ImportProgress progress={state.progress} />
    </Dialog>
  );
}
