import type { Idea } from '@/common/ideaSchema';
import { createEmptyIdea } from '@/src/domain/idea';
import { createUniqueName, formatIdeaName } from '@/src/domain/library/naming';
import type { Runtime } from '@/src/state/runtime';

import { loadIdeas } from './loadLibrary';
import { tagIdeaWithPlace } from './placeTagging';
import { setIdeaInMemory } from './updateIdea';

/** The result also differs from the names in Recently Deleted. */
export function createUniqueIdeaName(runtime: Runtime, name: string): string {
  const names = Object.values(runtime.libraryStore.getState().ideas).map((idea) => idea.name);
  return createUniqueName(name, names);
}

/** Returns an empty, automatically named idea that is not in the library yet. */
export function buildNewIdea(runtime: Runtime, bpm: number): Idea {
  const createdAt = new Date();
  const idea = createEmptyIdea({
    name: createUniqueIdeaName(runtime, formatIdeaName(createdAt)),
    bpm,
    lyricsLanguage: runtime.settingsStore.getState().rhymeLanguage,
    createdAt,
  });
  return { ...idea, folderId: runtime.libraryStore.getState().selectedFolderId };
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
