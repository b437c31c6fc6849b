import type { Idea } from '@/common/ideaSchema';
import { editIdea } from '@/src/actions/editor/editIdea';
import type { Runtime } from '@/src/state/runtime';

import { updateIdea } from './updateIdea';

export function renameIdea(runtime: Runtime, ideaId: string, name: string): void {
  updateIdea(runtime, ideaId, (idea) => ({ ...idea, name }));
}

export function addTags(runtime: Runtime, ideaId: string, tags: readonly string[]): void {
  if (tags.length === 0) return;
  updateIdea(runtime, ideaId, (idea) => ({ ...idea, tags: [...new Set([...idea.tags, ...tags])] }));
}

export function removeTag(runtime: Runtime, ideaId: string, removedTag: string): void {
  updateIdea(runtime, ideaId, (idea) => ({
    ...idea,
    tags: idea.tags.filter((tag) => tag !== removedTag),
  }));
}

/** In the open idea this is an undo step, because the undo history includes the tempo. */
export function setIdeaTempo(runtime: Runtime, ideaId: string, bpm: number): void {
  const setBpm = (idea: Idea): Idea => (idea.bpm === bpm ? idea : { ...idea, bpm });
  if (runtime.editorStore.getState().ideaId === ideaId) editIdea(runtime, setBpm);
  else updateIdea(runtime, ideaId, setBpm);
}

export function removePlaceAndWeather(runtime: Runtime, ideaId: string): void {
  const fields = { lat: null, lon: null, placeName: null, weather: null };
  updateIdea(runtime, ideaId, (idea) => ({ ...idea, ...fields }));
}
