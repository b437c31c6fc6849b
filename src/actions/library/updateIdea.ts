import type { Idea } from '@/common/ideaSchema';
import { hasContent } from '@/src/domain/idea';
import type { Runtime } from '@/src/state/runtime';

export function findIdea(runtime: Runtime, ideaId: string): Idea | undefined {
  return runtime.libraryStore.getState().ideas[ideaId];
}

export function getIdea(runtime: Runtime, ideaId: string): Idea {
  const idea = findIdea(runtime, ideaId);
  if (!idea) throw new Error(`the library has no idea with id ${ideaId}`);
  return idea;
}

/** Makes `idea` the current value without saving it. */
export function setIdeaInMemory(runtime: Runtime, idea: Idea): void {
  runtime.libraryStore.setState(({ ideas }) => ({ ideas: { ...ideas, [idea.id]: idea } }));
}

/** Returns whether the idea was saved. If not, it is listed in `unsavedIdeaIds`. */
function saveIdea(runtime: Runtime, idea: Idea): boolean {
  const { unsavedIdeaIds } = runtime.libraryStore.getState();
  const otherIds = unsavedIdeaIds.filter((id) => id !== idea.id);
  try {
    runtime.ideaRepository.saveIdea(idea);
  } catch (error) {
    console.warn(`Saving idea ${idea.id} failed`, error);
    runtime.libraryStore.setState({ unsavedIdeaIds: [...otherIds, idea.id] });
    return false;
  }
  if (unsavedIdeaIds.includes(idea.id)) runtime.libraryStore.setState({ unsavedIdeaIds: otherIds });
  return true;
}

/**
 * Applies `update` to the idea's current value and saves the result, so changes from concurrent
 * tasks never overwrite each other. A draft is saved once it has content. Returns false if the
 * save failed; the change is then kept in memory.
 */
export function updateIdea(
  runtime: Runtime,
  ideaId: string,
  update: (idea: Idea) => Idea,
  editTimeMs = Date.now(),
): boolean {
  const previous = getIdea(runtime, ideaId);
  // The server orders versions by updatedAt, so it grows even if the phone's clock goes back.
  const updatedAtMs = Math.max(editTimeMs, Date.parse(previous.updatedAt) + 1);
  const idea: Idea = {
    ...update(previous),
    updatedAt: new Date(updatedAtMs).toISOString(),
    syncState: runtime.accountStore.getState().syncChoice === 'on' ? 'pending' : 'local',
  };
  setIdeaInMemory(runtime, idea);
  if (runtime.libraryStore.getState().draftIdeaId === ideaId) {
    if (!hasContent(idea)) return true;
    runtime.libraryStore.setState({ draftIdeaId: null });
  }
  return saveIdea(runtime, idea);
}

export function retryFailedSaves(runtime: Runtime): void {
  for (const ideaId of runtime.libraryStore.getState().unsavedIdeaIds) {
    saveIdea(runtime, getIdea(runtime, ideaId));
  }
}

/**
 * Saves `syncState` and remote keys. That is not a new version of the idea, so `updatedAt` stays.
 * Does nothing if the idea has been deleted for good.
 */
export function updateSyncFields(
  runtime: Runtime,
  ideaId: string,
  getFields: (idea: Idea) => Partial<Pick<Idea, 'syncState' | 'audioFiles'>>,
): void {
  const previous = findIdea(runtime, ideaId);
  if (!previous) return;
  const idea = { ...previous, ...getFields(previous) };
  setIdeaInMemory(runtime, idea);
  saveIdea(runtime, idea);
}
