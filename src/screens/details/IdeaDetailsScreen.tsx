import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { duplicateIdea } from '@/src/actions/library/duplicateIdea';
import { Icon } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import { DeleteIdeasDialog } from '@/src/components/library/DeleteIdeasDialog';
import { LIBRARY_ICONS } from '@/src/components/library/libraryIcons';
import { MoveToFolderSheet } from '@/src/components/library/MoveToFolderSheet';
import { RenameIdeaDialog } from '@/src/components/library/RenameIdeaDialog';
import { TagSummary } from '@/src/components/library/TagSummary';
import { RoundButton } from '@/src/components/RoundButton';
import { Row } from '@/src/components/Row';
import { RowGroup } from '@/src/components/RowGroup';
import { SaveFailedBanner } from '@/src/components/SaveFailedBanner';
import { Screen } from '@/src/components/Screen';
import { ScreenHeader } from '@/src/components/ScreenHeader';
import { formatBpm } from '@/src/domain/text/formatting';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useRuntime } from '@/src/hooks/useRuntime';
import { EDITOR_ICONS } from '@/src/screens/editor/editorIcons';
import { UnavailableIdea } from '@/src/screens/editor/UnavailableIdea';
import { READABLE_WIDTH, SCREEN_MARGIN } from '@/src/theme/metrics';

import { IdeaHeading } from './IdeaHeading';
import { IdeaTempoSheet } from './IdeaTempoSheet';
import { PlaceAndWeather } from './PlaceAndWeather';
import { TagsSheet } from './TagsSheet';

type OverlayName = 'rename' | 'tags' | 'folder' | 'tempo' | 'delete';

export function IdeaDetailsScreen(): ReactNode {
  const runtime = useRuntime();
  const goBack = useGoBack();
  const runAction = useExclusiveAction();
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN;
  const { id: ideaId } = useLocalSearchParams<{ id: string }>();
  const { ideas, folders, draftIdeaId } = useStore(runtime.libraryStore);
  const [overlay, setOverlay] = useState<OverlayName | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  if (!Object.hasOwn(ideas, ideaId)) return <UnavailableIdea ideaId={ideaId} isOpening={false} />;
  const idea = ideas[ideaId]!;

  return (
    <Screen background="groupedBackground" hasBottomInset={false}>
      <ScreenHeader
        title="Idea Details"
        leading={
          <RoundButton
            accessibilityLabel="Close details"
            icon={ICONS.close}
            size="small"
            onPress={goBack}
          />
        }
      />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <SaveFailedBanner />
        <IdeaHeading idea={idea} onRename={() => setOverlay('rename')} />
        <RowGroup>
          <Row
            title="Tags"
            icon={{ ios: 'number', android: 'tag' }}
            accessory={
              <>
                <TagSummary tags={idea.tags} style={styles.tags} />
                <Icon icon={ICONS.add} size={20} color="accent" />
              </>
            }
            onPress={() => setOverlay('tags')}
          />
          <Row
            title="Folder"
            icon={LIBRARY_ICONS.folder}
            value={folders.find(({ id }) => id === idea.folderId)?.name ?? 'None'}
            hasChevron
            onPress={() => setOverlay('folder')}
          />
          <Row
            title="Tempo"
            icon={EDITOR_ICONS.metronome}
            value={`${formatBpm(idea.bpm)} · ${idea.timeSignature}`}
            hasChevron
            onPress={() => setOverlay('tempo')}
          />
        </RowGroup>
        <PlaceAndWeather idea={idea} />
        <RowGroup>
          <Row
            title="Duplicate"
            icon={ICONS.duplicate}
            disabled={ideaId === draftIdeaId}
            onPress={() => runAction(() => duplicateIdea(runtime, ideaId))}
          />
          <Row
            title="Delete Idea"
            icon={ICONS.delete}
            isDestructive
            onPress={() => setOverlay('delete')}
          />
        </RowGroup>
      </ScrollView>
      {overlay === 'rename' && <RenameIdeaDialog idea={idea} onClose={closeOverlay} />}
      {overlay === 'tags' && <TagsSheet idea={idea} onClose={closeOverlay} />}
      {overlay === 'folder' && <MoveToFolderSheet ideas={[idea]} onClose={closeOverlay} />}
      {overlay === 'tempo' && <IdeaTempoSheet idea={idea} onClose={closeOverlay} />}
      {overlay === 'delete' && (
        // Going to the feed also closes an editor that has this idea open beneath this screen.
        <DeleteIdeasDialog
          ideas={[idea]}
          onDeleted={() => router.dismissTo('/')}
          onClose={closeOverlay}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    gap: 18,
    width: '100%',
    maxWidth: READABLE_WIDTH,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 6,
  },
  tags: { maxWidth: '46%' },
});
