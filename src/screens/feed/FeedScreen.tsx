import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { pausePlayback } from '@/src/actions/audio/playback';
import { requireIdeaCapacity } from '@/src/actions/billing/entitlementGates';
import { recordNewIdea } from '@/src/actions/recording/recordNewIdea';
import { pickAndOpenFile } from '@/src/actions/transfer/openFile';
import { ImportDialog } from '@/src/components/ImportDialog';
import { Screen } from '@/src/components/Screen';
import { DEFAULT_BPM } from '@/src/domain/timing/tempo';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { usePauseOnBlur } from '@/src/hooks/usePauseOnBlur';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useStoreWhileFocused } from '@/src/hooks/useStoreWhileFocused';

import { FeedActions } from './FeedActions';
import { listFeedEntries, type FeedEntry } from './feedEntries';
import { FeedList } from './FeedList';
import { FeedToolbar } from './FeedToolbar';
import { IdeaMenu } from './IdeaMenu';
import { SelectionActions } from './SelectionActions';
import { SelectionToolbar } from './SelectionToolbar';
import { useSelection } from './useSelection';

export function FeedScreen(): ReactNode {
  const runtime = useRuntime();
  const runAction = useExclusiveAction();
  const library = useStoreWhileFocused(runtime.libraryStore);
  const isGrid = useStore(runtime.settingsStore, (settings) => settings.feedLayout === 'grid');
  const listRef = useRef<FlashListRef<FeedEntry>>(null);
  const [query, setQuery] = useState('');
  const [menuIdeaId, setMenuIdeaId] = useState<string | null>(null);
  const selection = useSelection();
  usePauseOnBlur();

  const entries = useMemo(() => listFeedEntries(library, query), [library, query]);
  const listedIdeas = entries.flatMap((entry) => (entry.kind === 'idea' ? entry.idea : []));
  // A selected idea that a filter hides is neither moved nor deleted.
  const selectedIdeas = listedIdeas.filter((idea) => selection.selectedIds?.has(idea.id));
  const isSelecting = selection.selectedIds !== null;
  const menuIdea = menuIdeaId === null ? undefined : library.ideas[menuIdeaId];

  const openIdea = useCallback(
    (ideaId: string) => runAction(() => router.navigate(`/idea/${ideaId}`)),
    [runAction],
  );
  const openMenu = useCallback((ideaId: string) => {
    Keyboard.dismiss();
    setMenuIdeaId(ideaId);
  }, []);

  function startSelection(): void {
    pausePlayback(runtime);
    selection.setSelection([]);
  }

  function showNewIdea(ideaId: string): void {
    // The search would hide the new idea when the user comes back.
    setQuery('');
    router.navigate(`/idea/${ideaId}`);
  }

  async function showNewIdeaForm(): Promise<void> {
    if (!(await requireIdeaCapacity(runtime))) return;
    setQuery('');
    router.navigate('/new-idea');
  }

  async function importIdea(): Promise<void> {
    const ideaId = await pickAndOpenFile(runtime, 'audio');
    if (ideaId) showNewIdea(ideaId);
  }

  async function recordIdea(): Promise<void> {
    const ideaId = await recordNewIdea(runtime, { bpm: DEFAULT_BPM, countInBars: 0 });
    if (ideaId) showNewIdea(ideaId);
    // The new card, or the banner for a denied microphone, is at the top.
    listRef.current?.scrollToTop({ animated: true });
  }

  return (
    <Screen hasBottomInset={false}>
      {isSelecting ? (
        <SelectionToolbar
          listedIdeas={listedIdeas}
          selectedCount={selectedIdeas.length}
          selection={selection}
        />
      ) : (
        <FeedToolbar isGrid={isGrid} canSelect={listedIdeas.length > 0} onSelect={startSelection} />
      )}
      <FeedList
        ref={listRef}
        library={library}
        entries={entries}
        isGrid={isGrid}
        selectedIds={selection.selectedIds}
        query={query}
        onChangeQuery={setQuery}
        onPress={isSelecting ? selection.toggleIdea : openIdea}
        onOpenMenu={openMenu}
      />
      {isSelecting ? (
        <SelectionActions ideas={selectedIdeas} onDone={selection.endSelection} />
      ) : (
        <FeedActions
          onImport={() => runAction(importIdea)}
          onNewIdea={() => runAction(showNewIdeaForm)}
          onRecord={() => runAction(recordIdea)}
        />
      )}
      {menuIdea && <IdeaMenu idea={menuIdea} onClose={() => setMenuIdeaId(null)} />}
      <ImportDialog />
    </Screen>
  );
}
