import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { redoEdit, undoEdit } from '@/src/actions/editor/editIdea';
import { RoundButton } from '@/src/components/RoundButton';
import { useIsRecorderBusy } from '@/src/hooks/useIsRecorderBusy';
import { useRuntime } from '@/src/hooks/useRuntime';

import { EDITOR_ICONS } from './editorIcons';

const DIRECTIONS = {
  undo: { label: 'Undo', stackName: 'undoStack', applyStep: undoEdit },
  redo: { label: 'Redo', stackName: 'redoStack', applyStep: redoEdit },
} as const;

type Props = { direction: keyof typeof DIRECTIONS };

export function HistoryButton({ direction }: Props): ReactNode {
  const { label, stackName, applyStep } = DIRECTIONS[direction];
  const runtime = useRuntime();
  const hasStep = useStore(runtime.editorStore, (state) => state[stackName].length > 0);
  const isEnabled = !useIsRecorderBusy() && hasStep;
  return (
    <RoundButton
      accessibilityLabel={label}
      icon={EDITOR_ICONS[direction]}
      iconSize={22}
      variant="plain"
      color={isEnabled ? 'accent' : 'secondaryText'}
      disabled={!isEnabled}
      onPress={() => applyStep(runtime)}
    />
  );
}
