import type { Idea } from '@/common/ideaSchema';
import type { LibraryState, UnreadableReason } from '@/src/state/libraryStore';

export type IdeaStatus = 'missingAudio' | 'recovered';

export type FeedEntry =
  | { kind: 'idea'; id: string; idea: Idea; status: IdeaStatus | null }
  | { kind: 'unreadable'; id: string; reason: UnreadableReason };

function getIdeaStatus(library: LibraryState, ideaId: string): IdeaStatus | null {
  if (library.missingAudioFileIds[ideaId]) return 'missingAudio';
  return library.recoveredIdeaIds.includes(ideaId) ? 'recovered' : null;
}

/** Newest first. Ids sort by creation time, and an unreadable idea has nothing else to sort by. */
export function listFeedEntries(library: LibraryState): FeedEntry[] {
  const ideaEntries = Object.values(library.ideas)
    .filter((idea) => idea.id !== library.draftIdeaId && idea.deletedAt === null)
    .map<FeedEntry>((idea) => ({
      kind: 'idea',
      id: idea.id,
      idea,
      status: getIdeaStatus(library, idea.id),
    }));
  const unreadableEntries = Object.entries(library.unreadableIdeas).map<FeedEntry>(
    ([id, reason]) => ({ kind: 'unreadable', id, reason }),
  );
  return [...ideaEntries, ...unreadableEntries].sort((first, second) =>
    first.id < second.id ? 1 : -1,
  );
}
