import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Idea } from '@/common/ideaSchema';
import { duplicateIdea } from '@/src/actions/library/duplicateIdea';
import { ICONS } from '@/src/components/icons';
import { DeleteIdeasDialog } from '@/src/components/library/DeleteIdeasDialog';
import { LIBRARY_ICONS } from '@/src/components/library/libraryIcons';
import { MoveToFolderSheet } from '@/src/components/library/MoveToFolderSheet';
import { RenameIdeaDialog } from '@/src/components/library/RenameIdeaDialog';
import { Row } from '@/src/components/Row';
import { Sheet } from '@/src/components/Sheet';
import { useRuntime } from '@/src/hooks/useRuntime';

import { listIdeaFacts } from './ideaItem';

type Props = { idea: Idea; onClose: () => void };

/** An idea's actions, and the dialog or sheet that follows one of them. */
export function IdeaMenu({ idea, onClose }: Props): ReactNode {
  const runtime = useRuntime();
  const [step, setStep] = useState<'menu' | 'rename' | 'move' | 'delete'>('menu');
  if (step === 'rename') return <RenameIdeaDialog idea={idea} onClose={onClose} />;
  if (step === 'move') return <MoveToFolderSheet ideas={[idea]} onClose={onClose} />;
  if (step === 'delete') return <DeleteIdeasDialog ideas={[idea]} onClose={onClose} />;

  function showScreen(screenName: 'details' | 'export'): void {
    onClose();
    router.navigate(`/${screenName}/${idea.id}`);
  }

  function handleDuplicate(): void {
    onClose();
    void duplicateIdea(runtime, idea.id);
  }

  return (
    <Sheet
      title={idea.name}
      subtitle={listIdeaFacts(idea).join(' · ')}
      contentStyle={styles.content}
      onClose={onClose}
    >
      <Row title="Idea Details" icon={ICONS.info} onPress={() => showScreen('details')} />
      <Row title="Rename" icon={ICONS.rename} onPress={() => setStep('rename')} />
      <Row title="Duplicate" icon={ICONS.duplicate} onPress={handleDuplicate} />
      <Row title="Move to Folder" icon={LIBRARY_ICONS.folder} onPress={() => setStep('move')} />
      <Row title="Export" icon={ICONS.share} onPress={() => showScreen('export')} />
      <Row title="Delete" icon={ICONS.delete} isDestructive onPress={() => setStep('delete')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 0 } });
