import type { ReactNode } from 'react';

import type { Idea } from '@/common/ideaSchema';
import { deleteIdeas } from '@/src/actions/library/deleteIdeas';
import { RETENTION_DAYS } from '@/src/domain/library/retention';
import { useRuntime } from '@/src/hooks/useRuntime';

import { ConfirmDialog } from '../ConfirmDialog';

type Props = { ideas: readonly Idea[]; onDeleted?: () => void; onClose: () => void };

export function DeleteIdeasDialog({ ideas, onDeleted, onClose }: Props): ReactNode {
  const runtime = useRuntime();
  const ideaIds = ideas.map((idea) => idea.id);
  const isSingle = ideas.length === 1;

  function handleConfirm(): void {
    deleteIdeas(runtime, ideaIds);
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      title={isSingle ? `Delete “${ideas[0]!.name}”?` : `Delete ${ideas.length} ideas?`}
      message={`You can restore ${isSingle ? 'it' : 'them'} from Recently Deleted for ${RETENTION_DAYS} days.`}
      confirmLabel={isSingle ? 'Delete' : `Delete ${ideas.length}`}
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
