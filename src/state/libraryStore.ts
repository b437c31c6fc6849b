import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Idea } from '@/common/ideaSchema';

export type UnreadableReason = 'invalid' | 'newerFormat';

export type LibraryState = {
  /** `partial`: the newest page is loaded and the older ideas are following. */
  status: 'loading' | 'partial' | 'complete';
  /** The current value of every loaded idea by id, including the draft. */
  ideas: Readonly<Record<string, Idea>>;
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
    draftIdeaId: null,
    unsavedIdeaIds: [],
    recoveredIdeaIds: [],
    unreadableIdeas: {},
    missingAudioFileIds: {},
  }));
}
