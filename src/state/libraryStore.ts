import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Folder, Idea } from '@/common/ideaSchema';

export type UnreadableReason = 'invalid' | 'newerFormat';

export type LibraryState = {
  /** `partial`: the newest page is loaded and the older ideas are following. */
  status: 'loading' | 'partial' | 'complete';
  /** The current value of every loaded idea by id, including the draft. */
  ideas: Readonly<Record<string, Idea>>;
  /** In the order of creation. A `folderId` that matches none of them means no folder. */
  folders: readonly Folder[];
  /** The folder that the feed shows and that new ideas go into. Null for all ideas. */
  selectedFolderId: string | null;
  /** A new idea without content. It is not stored and not listed. */
  draftIdeaId: string | null;
  /** Ideas whose latest value is only in memory, because saving failed. */
  unsavedIdeaIds: readonly string[];
  /** Ideas that got a take back at this launch. */
  recoveredIdeaIds: readonly string[];
  /** The last launch at which the free limit blocked restoring from Recently Deleted. */
  restoreBlockedAt: string | null;
  unreadableIdeas: Readonly<Record<string, UnreadableReason>>;
  /** By idea id. An idea whose files are all present has no entry. */
  missingAudioFileIds: Readonly<Record<string, readonly string[]>>;
};

export function createLibraryStore(): StoreApi<LibraryState> {
  return createStore<LibraryState>(() => ({
    status: 'loading',
    ideas: {},
    folders: [],
    selectedFolderId: null,
    draftIdeaId: null,
    unsavedIdeaIds: [],
    recoveredIdeaIds: [],
    restoreBlockedAt: null,
    unreadableIdeas: {},
    missingAudioFileIds: {},
  }));
}

/** Every loaded idea except the draft, including those in Recently Deleted. */
export function listStoredIdeas({ ideas, draftIdeaId }: LibraryState): Idea[] {
  return Object.values(ideas).filter((idea) => idea.id !== draftIdeaId);
}

/** The ideas that the feed lists. */
export function listActiveIdeas(library: LibraryState): Idea[] {
  return listStoredIdeas(library).filter((idea) => idea.deletedAt === null);
}

export type DeletedIdea = Idea & { deletedAt: string };

/** The ideas in Recently Deleted, the last deleted first. */
export function listDeletedIdeas({ ideas }: LibraryState): DeletedIdea[] {
  return Object.values(ideas)
    .filter((idea): idea is DeletedIdea => idea.deletedAt !== null)
    .sort((first, second) => Date.parse(second.deletedAt) - Date.parse(first.deletedAt));
}

/** Returns the state without any reference to the ideas. */
export function omitIdeas(library: LibraryState, ideaIds: readonly string[]): LibraryState {
  const omittedIds = new Set(ideaIds);
  const isRetained = (ideaId: string): boolean => !omittedIds.has(ideaId);
  const filterRecord = <Value>(record: Readonly<Record<string, Value>>): Record<string, Value> =>
    Object.fromEntries(Object.entries(record).filter(([ideaId]) => isRetained(ideaId)));
  return {
    ...library,
    ideas: filterRecord(library.ideas),
    unsavedIdeaIds: library.unsavedIdeaIds.filter(isRetained),
    recoveredIdeaIds: library.recoveredIdeaIds.filter(isRetained),
    unreadableIdeas: filterRecord(library.unreadableIdeas),
    missingAudioFileIds: filterRecord(library.missingAudioFileIds),
  };
}
