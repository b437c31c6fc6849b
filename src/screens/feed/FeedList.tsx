import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useRuntime } from '@/src/hooks/useRuntime';
import type { LibraryState } from '@/src/state/libraryStore';
import { MOTION_DURATION_MS } from '@/src/theme/metrics';

import { FEED_ACTIONS_HEIGHT } from './FeedActions';
import type { FeedEntry } from './feedEntries';
import { FeedHeader } from './FeedHeader';
import { FeedPlaceholder } from './FeedPlaceholder';
import { FeedSkeleton } from './FeedSkeleton';
import { getColumnCount, gridStyles } from './gridLayout';
import { IdeaCard } from './IdeaCard';
import type { IdeaItemProps } from './ideaItem';
import { IdeaRow } from './IdeaRow';
import type { QueryProps } from './SearchField';
import { UnreadableIdeaItem } from './UnreadableIdeaItem';

type Props = QueryProps &
  Pick<IdeaItemProps, 'onPress' | 'onOpenMenu'> & {
    ref: RefObject<FlashListRef<FeedEntry> | null>;
    library: LibraryState;
    entries: FeedEntry[];
    isGrid: boolean;
    selectedIds: ReadonlySet<string> | null;
  };

export function FeedList(props: Props): ReactNode {
  const { ref, library, entries, isGrid, selectedIds, query, onChangeQuery, ...handlers } = props;
  const { editorStore, playbackStore } = useRuntime();
  const playbackIdeaId = useStore(playbackStore, (playback) => playback.ideaId);
  const isEditorOpen = useStore(editorStore, (editor) => editor.ideaId !== null);
  const playheadIdeaId = isEditorOpen || selectedIds !== null ? null : playbackIdeaId;
  const gridColumnCount = getColumnCount(useWindowDimensions().width);
  const columnCount = isGrid ? gridColumnCount : 1;
  const paddingBottom = FEED_ACTIONS_HEIGHT + useSafeAreaInsets().bottom;
  const IdeaItem = isGrid ? IdeaCard : IdeaRow;

  // A row that opens near the bottom would have its controls under the floating buttons.
  const scrollOffset = useRef(0);
  const revealPlayer = useEffectEvent((ideaId: string | null) => {
    const list = ref.current;
    const index = entries.findIndex((entry) => entry.id === ideaId);
    const layout = isGrid || index < 0 ? undefined : list?.getLayout(index);
    if (!list || !layout) return;
    const rowBottom = list.getFirstItemOffset() + layout.y + layout.height;
    const offset = rowBottom + paddingBottom - list.getWindowSize().height;
    if (offset > scrollOffset.current) list.scrollToOffset({ offset, animated: true });
  });
  useEffect(() => {
    // The list cannot scroll far enough until it has measured the open row.
    const timer = setTimeout(() => revealPlayer(playheadIdeaId), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [playheadIdeaId]);

  function renderEntry({ item }: { item: FeedEntry }): ReactElement {
    if (item.kind === 'unreadable') {
      // The key keeps a recycled cell from applying an open confirmation to another idea.
      return (
        <UnreadableIdeaItem key={item.id} ideaId={item.id} reason={item.reason} isInGrid={isGrid} />
      );
    }
    return (
      <IdeaItem
        idea={item.idea}
        status={item.status}
        hasPlayhead={item.id === playheadIdeaId}
        isSelected={selectedIds?.has(item.id) ?? null}
        {...handlers}
      />
    );
  }

  return (
    <FlashList
      key={columnCount}
      ref={ref}
      data={entries}
      numColumns={columnCount}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => entry.kind}
      renderItem={renderEntry}
      maintainVisibleContentPosition={{ disabled: true }}
      onLoad={() => (scrollOffset.current = 0)}
      onScroll={(event) => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...(isGrid && gridStyles.grid), paddingBottom }}
      ListHeaderComponent={
        <FeedHeader
          library={library}
          query={query}
          onChangeQuery={onChangeQuery}
          style={isGrid && gridStyles.fullWidth}
        />
      }
      ListEmptyComponent={
        library.status === 'complete' ? (
          <FeedPlaceholder query={query} isInFolder={library.selectedFolderId !== null} />
        ) : (
          <FeedSkeleton columnCount={columnCount} />
        )
      }
    />
  );
}
