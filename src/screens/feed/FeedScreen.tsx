import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createIdeaFromImport, pickAndImportAudio } from '@/src/actions/importAudio';
import { recordNewIdea } from '@/src/actions/recordNewIdea';
import { EmptyState } from '@/src/components/EmptyState';
import { ImportDialog } from '@/src/components/ImportDialog';
import { LanesIllustration } from '@/src/components/LanesIllustration';
import { Screen } from '@/src/components/Screen';
import { DEFAULT_BPM } from '@/src/domain/tempo';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useStoreWhileFocused } from '@/src/hooks/useStoreWhileFocused';

import { FEED_ACTIONS_HEIGHT, FeedActions } from './FeedActions';
import { listFeedEntries, type FeedEntry } from './feedEntries';
import { FeedHeader } from './FeedHeader';
import { FeedSkeleton } from './FeedSkeleton';
import { getColumnCount, gridStyles } from './gridLayout';
import { IdeaCard } from './IdeaCard';
import { UnreadableIdeaCard } from './UnreadableIdeaCard';

function showEditor(ideaId: string): void {
  router.navigate(`/idea/${ideaId}`);
}

export function FeedScreen(): ReactNode {
  const runtime = useRuntime();
  const runAction = useExclusiveAction();
  const library = useStoreWhileFocused(runtime.libraryStore);
  const entries = useMemo(() => listFeedEntries(library), [library]);
  const listRef = useRef<FlashListRef<FeedEntry>>(null);
  const columnCount = getColumnCount(useWindowDimensions().width);
  const paddingBottom = FEED_ACTIONS_HEIGHT + useSafeAreaInsets().bottom;
  const contentStyle = { ...gridStyles.grid, paddingBottom };

  const handleOpen = useCallback(
    (ideaId: string) => runAction(() => showEditor(ideaId)),
    [runAction],
  );

  async function importIdea(): Promise<void> {
    const ideaId = (await pickAndImportAudio(runtime)) && createIdeaFromImport(runtime);
    if (ideaId) showEditor(ideaId);
  }

  async function recordIdea(): Promise<void> {
    const ideaId = await recordNewIdea(runtime, { bpm: DEFAULT_BPM, countInBars: 0 });
    if (ideaId) showEditor(ideaId);
    // The new card, or the banner for a denied microphone, is at the top.
    listRef.current?.scrollToTop({ animated: true });
  }

  return (
    <Screen hasBottomInset={false}>
      {entries.length > 0 ? (
        <FlashList
          ref={listRef}
          data={entries}
          numColumns={columnCount}
          keyExtractor={(entry) => entry.id}
          getItemType={(entry) => entry.kind}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentStyle}
          ListHeaderComponent={FeedHeader}
          renderItem={({ item }) =>
            item.kind === 'idea' ? (
              <IdeaCard idea={item.idea} status={item.status} onOpen={handleOpen} />
            ) : (
              <UnreadableIdeaCard reason={item.reason} />
            )
          }
        />
      ) : (
        <ScrollView contentContainerStyle={[contentStyle, styles.placeholder]}>
          <FeedHeader />
          {library.status === 'complete' ? (
            <EmptyState
              illustration={<LanesIllustration width={228} />}
              title="No ideas yet — tap + to record"
              message="Load a beat or go a cappella. Every take is saved on this phone."
            />
          ) : (
            <FeedSkeleton columnCount={columnCount} />
          )}
        </ScrollView>
      )}
      <FeedActions
        onImport={() => runAction(importIdea)}
        onNewIdea={() => runAction(() => router.navigate('/new-idea'))}
        onRecord={() => runAction(recordIdea)}
      />
      <ImportDialog />
    </Screen>
  );
}

const styles = StyleSheet.create({ placeholder: { flexGrow: 1 } });
