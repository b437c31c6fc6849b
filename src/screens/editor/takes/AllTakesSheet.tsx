import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Take } from '@/common/arrangementSchemas';
import { pausePlayback } from '@/src/actions/audio/playback';
import { deleteTake, restoreTake } from '@/src/actions/editor/takes';
import { ConfirmDialog } from '@/src/components/ConfirmDialog';
import { EmptyState } from '@/src/components/EmptyState';
import { Sheet } from '@/src/components/Sheet';
import { useRuntime } from '@/src/hooks/useRuntime';

import { EDITOR_ICONS } from '../editorIcons';
import { useOpenIdea } from '../useOpenIdea';
import { getTakeName } from './takeName';
import { TakeRow } from './TakeRow';

type Props = { onClose: () => void };

/** Every take of the idea, newest first, also those whose clip or lane is gone. */
export function AllTakesSheet({ onClose }: Props): ReactNode {
  const runtime = useRuntime();
  const idea = useOpenIdea((openIdea) => openIdea);
  const [takeToDelete, setTakeToDelete] = useState<Take | null>(null);

  function closeSheet(): void {
    if (runtime.playbackStore.getState().auditionedTakeId !== null) pausePlayback(runtime);
    onClose();
  }

  function handleRestore(take: Take): void {
    closeSheet();
    restoreTake(runtime, take.id);
  }

  return (
    <>
      <Sheet title="All Takes" onClose={closeSheet} contentStyle={styles.content}>
        {idea.takes.length === 0 && (
          <EmptyState
            icon={EDITOR_ICONS.takes}
            title="No takes yet"
            message="Everything you record in this idea is kept here, even if you record over it."
          />
        )}
        {[...idea.takes].reverse().map((take) => (
          <TakeRow
            key={take.id}
            idea={idea}
            take={take}
            onRestore={() => handleRestore(take)}
            onDelete={() => setTakeToDelete(take)}
          />
        ))}
      </Sheet>
      {takeToDelete && (
        <ConfirmDialog
          title="Delete this take for good?"
          message={`“${getTakeName(idea, takeToDelete)}” can't be brought back.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteTake(runtime, takeToDelete.id)}
          onClose={() => setTakeToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 0 } });
