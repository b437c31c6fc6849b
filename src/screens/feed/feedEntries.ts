import type { Idea } from '@/common/ideaSchema';
import { searchIdeas } from '@/src/domain/library/search';
import {
  listActiveIdeas,
  type LibraryState,
  type UnreadableReason,
} from '@/src/state/libraryStore';

export type IdeaStatus = 'missingAudio' | 'recovered';

export type FeedEntry =
  | { kind: 'idea'; id: string; idea: Idea; status: IdeaStatus | null }
  | { kind: 'unreadable'; id: string; reason: UnreadableReason };

function getIdeaStatus(library: LibraryState, ideaId: string): IdeaStatus | null {
  if (library.missingAudioFileIds[ideaId]) return 'missingAudio';
  return library.recoveredIdeaIds.includes(ideaId) ? 'recovered' : null;
}

/**
 * The entries of the selected folder that match `query`, newest first. Ids sort by creation time,
 * and an unreadable idea has nothing else to sort or to filter by.
 */
export function listFeedEntries(library: LibraryState, query = ''): FeedEntry[] {
  const { selectedFolderId } = library;
  const folderIdeas = listActiveIdeas(library).filter(
    (idea) => selectedFolderId === null || idea.folderId === selectedFolderId,
  );
  const entries = searchIdeas(folderIdeas, query).map<FeedEntry>((idea) => ({
    kind: 'idea',
    id: idea.id,
    idea,
    status: getIdeaStatus(library, idea.id),
  }));
  if (selectedFolderId === null && query.trim() === '') {
    for (const [id, reason] of Object.entries(library.unreadableIdeas)) {
      entries.push({ kind: 'unreadable', id, reason });
    }
  }
  return entries.sort((first, second) => (first.id < second.id ? 1 : -1));
}
