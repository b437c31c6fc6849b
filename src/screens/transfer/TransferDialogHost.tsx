import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { closeTransferDialog } from '@/src/actions/transfer/runTransfer';
import { Dialog } from '@/src/components/Dialog';
import { ProgressStatus } from '@/src/components/ProgressStatus';
import { TextButton } from '@/src/components/TextButton';
import { useRuntime } from '@/src/hooks/useRuntime';

import { RestoreSummaryDialog } from './RestoreSummaryDialog';

/** Shows the dialog of the current transfer, above any screen. */
export function TransferDialogHost(): ReactNode {
  const runtime = useRuntime();
  const dialog = useStore(runtime.transferStore, (state) => state.dialog);
  const closeDialog = (): void => closeTransferDialog(runtime);

  switch (dialog?.kind) {
    case undefined:
      return null;
    case 'progress':
      return (
        <Dialog
          title={dialog.title}
          message={dialog.message}
          buttons={[{ label: 'Cancel', variant: 'secondary', onPress: dialog.cancelTask }]}
          onClose={dialog.cancelTask}
        >
          <ProgressStatus
            accessibilityLabel={dialog.title}
            status="Keep Sixteens open"
            progress={dialog.progress}
          />
        </Dialog>
      );
    case 'question':
      return (
        <Dialog
          title={dialog.title}
          message={dialog.message}
          buttons={[
            { label: 'Cancel', variant: 'secondary', onPress: () => dialog.submitAnswer('cancel') },
            { label: dialog.confirmLabel, onPress: () => dialog.submitAnswer('confirm') },
          ]}
          onClose={() => dialog.submitAnswer('cancel')}
        >
          {dialog.alternativeLabel !== undefined && (
            <TextButton
              label={dialog.alternativeLabel}
              onPress={() => dialog.submitAnswer('alternative')}
            />
          )}
        </Dialog>
      );
    case 'failure':
      return (
        <Dialog
          title={dialog.title}
          message={dialog.message}
          buttons={[{ label: 'OK', onPress: closeDialog }]}
          onClose={closeDialog}
        />
      );
    case 'restoreSummary':
      return <RestoreSummaryDialog summary={dialog.summary} onClose={closeDialog} />;
  }
}
