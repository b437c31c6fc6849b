import type { ReactNode } from 'react';

import { Dialog } from './Dialog';

export type ConfirmDialogProps = {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  canConfirm?: boolean;
  onConfirm: () => void;
  /** Called on cancel, and also before `onConfirm`. */
  onClose: () => void;
  children?: ReactNode;
};

export function ConfirmDialog({
  confirmLabel,
  isDestructive = false,
  canConfirm = true,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  function handleConfirm(): void {
    dialogProps.onClose();
    onConfirm();
  }

  return (
    <Dialog
      {...dialogProps}
      buttons={[
        { label: 'Cancel', variant: 'secondary', onPress: dialogProps.onClose },
        {
          label: confirmLabel,
          variant: isDestructive ? 'destructive' : 'filled',
          disabled: !canConfirm,
          onPress: handleConfirm,
        },
      ]}
    />
  );
}
