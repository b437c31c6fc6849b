import { findIdea, updateIdea } from '@/src/actions/library/updateIdea';
import type { Runtime } from '@/src/state/runtime';
import { getIdeaDirectory } from '@/src/storage/libraryLayout';
import { removeAudioFile } from '@/src/storage/removeAudioFile';

/** Only undo brings back an import that no clip plays, so it is removed with the undo history. */
export function removeUnusedImports(runtime: Runtime, ideaId: string): void {
  const { fileSystem } = runtime.services;
  const idea = findIdea(runtime, ideaId);
  if (!idea) return;
  const usedIds = new Set([...idea.clips, ...idea.takes].map(({ audioFileId }) => audioFileId));
  const unusedFiles = idea.audioFiles.filter(
    ({ id, source }) => source === 'import' && !usedIds.has(id),
  );
  if (unusedFiles.length === 0) return;

  const audioFiles = idea.audioFiles.filter((audioFile) => !unusedFiles.includes(audioFile));
  // After a failed save, the stored manifest can still have clips that play these files.
  if (!updateIdea(runtime, ideaId, (current) => ({ ...current, audioFiles }))) return;
  for (const audioFile of unusedFiles) {
    removeAudioFile(fileSystem, getIdeaDirectory(fileSystem, ideaId), audioFile);
  }
}
