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
  /** A new idea without content. It is not stored and not listed. */
  draftIdeaId: string | null;
  /** Ideas whose latest value is only in memory, because saving failed. */
  unsavedIdeaIds: readonly string[];
  /** Ideas that got a take back at this launch. */
  recoveredIdeaIds: readonly string[];
  unreadableIdeas: Readonly<Record<string, UnreadableReason>>;
  /** By idea id. An idea whose files are all present has no entry. */
  missingAudioFileIds: Readonly<Record<string, readonly string[]>>;
};

export function createLibraryStore(): StoreApi<LibraryState> {
  return createStore<LibraryState>(() => ({
    status: 'loading',
    ideas: {},
    folders: [],
    draftIdeaId: null,
    unsavedIdeaIds: [],
    recoveredIdeaIds: [],
    unreadableIdeas: {},
    missingAudioFileIds: {},
  }));
}

/** The loaded ideas that the feed lists: neither the draft nor those in Recently Deleted. */
export function listActiveIdeas({ ideas, draftIdeaId }: LibraryState): Idea[] {
  return Object.values(ideas).filter((idea) => idea.id !== draftIdeaId && idea.deletedAt === null);
}
