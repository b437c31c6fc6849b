import { useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';
import { TextField } from './TextField';

type Props = Omit<ConfirmDialogProps, 'canConfirm' | 'onConfirm' | 'children'> & {
  /** The accessibility label and the placeholder of the field. */
  fieldLabel: string;
  initialText?: string;
  inputProps?: TextInputProps;
  /** Receives the trimmed text. By default, any text that is not empty is valid. */
  isValid?: (text: string) => boolean;
  /** Receives the trimmed text. */
  onSubmit: (text: string) => void;
};

/** A dialog that asks for one line of text. */
export function PromptDialog({
  fieldLabel,
  initialText = '',
  inputProps,
  isValid = (text) => text !== '',
  onSubmit,
  ...dialogProps
}: Props): ReactNode {
  const [text, setText] = useState(initialText);
  const trimmedText = text.trim();
  const canSubmit = isValid(trimmedText);

  function handleReturnKey(): void {
    if (!canSubmit) return;
    dialogProps.onClose();
    onSubmit(trimmedText);
  }

  return (
    <ConfirmDialog {...dialogProps} canConfirm={canSubmit} onConfirm={() => onSubmit(trimmedText)}>
      <TextField
        accessibilityLabel={fieldLabel}
        placeholder={fieldLabel}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleReturnKey}
        {...inputProps}
      />
    </ConfirmDialog>
  );
}
