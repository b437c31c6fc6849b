import type { ReactNode } from 'react';

import type { Idea } from '@/common/ideaSchema';
import { renameIdea } from '@/src/actions/library/ideaDetails';
import { useRuntime } from '@/src/hooks/useRuntime';

import { PromptDialog } from '../PromptDialog';

const MAX_NAME_LENGTH = 120;

type Props = { idea: Pick<Idea, 'id' | 'name'>; onClose: () => void };

export function RenameIdeaDialog({ idea, onClose }: Props): ReactNode {
  const runtime = useRuntime();
  return (
    <PromptDialog
      title="Rename Idea"
      fieldLabel="Idea name"
      initialText={idea.name}
      inputProps={{ maxLength: MAX_NAME_LENGTH }}
      confirmLabel="Save"
      onSubmit={(name) => renameIdea(runtime, idea.id, name)}
      onClose={onClose}
    />
  );
}
