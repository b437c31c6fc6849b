import type { Idea } from '@/common/ideaSchema';
import { createEmptyIdea } from '@/src/domain/idea';
import { createUniqueName, formatIdeaName } from '@/src/domain/library/naming';
import { listActiveIdeas } from '@/src/state/libraryStore';
import type { Runtime } from '@/src/state/runtime';

import { loadIdeas } from './loadLibrary';
import { tagIdeaWithPlace } from './placeTagging';
import { setIdeaInMemory } from './updateIdea';

/** Returns `idea` under a name that no other idea in the feed has. */
export function assignUniqueName(runtime: Runtime, idea: Idea): Idea {
  const otherNames = listActiveIdeas(runtime.libraryStore.getState())
    .filter(({ id }) => id !== idea.id)
    .map(({ name }) => name);
  return { ...idea, name: createUniqueName(idea.name, otherNames) };
}

/** Returns an empty, automatically named idea that is not in the library yet. */
export function buildNewIdea(runtime: Runtime, bpm: number): Idea {
  const createdAt = new Date();
  const idea = createEmptyIdea({
    name: formatIdeaName(createdAt),
    bpm,
    lyricsLanguage: runtime.settingsStore.getState().rhymeLanguage,
    createdAt,
  });
  const folderId = runtime.libraryStore.getState().selectedFolderId;
  return assignUniqueName(runtime, { ...idea, folderId });
}

export function discardDraftIdea(runtime: Runtime): void {
  const { ideas, draftIdeaId } = runtime.libraryStore.getState();
  if (draftIdeaId === null) return;
  const { [draftIdeaId]: _draft, ...storedIdeas } = ideas;
  runtime.libraryStore.setState({ ideas: storedIdeas, draftIdeaId: null });
}

/** Adds an idea that is saved once it has content, and returns its id. */
export function createDraftIdea(runtime: Runtime, bpm: number): string {
  discardDraftIdea(runtime);
  const idea = buildNewIdea(runtime, bpm);
  runtime.libraryStore.setState({ draftIdeaId: idea.id });
  setIdeaInMemory(runtime, idea);
  void tagIdeaWithPlace(runtime, idea.id);
  return idea.id;
}

/** Adds an idea whose media is in `stagedDirectory`. Throws, and adds nothing, if a write fails. */
export function addStagedIdea(runtime: Runtime, idea: Idea, stagedDirectory: string): void {
  runtime.ideaRepository.addStagedIdea(idea, stagedDirectory);
  loadIdeas(runtime, [idea.id]);
}
