import type { Idea } from '@/common/ideaSchema';
import { addStagedIdea } from '@/src/actions/library/createIdea';
import { createUniqueName } from '@/src/domain/library/naming';
import { listActiveIdeas } from '@/src/state/libraryStore';
import type { Runtime } from '@/src/state/runtime';
import { createStagingUri } from '@/src/storage/libraryLayout';
import { loadPeaks } from '@/src/storage/loadPeaks';

/** Returns `idea` under a name that no idea in the feed has. */
export function assignUniqueName(runtime: Runtime, idea: Idea): Idea {
  const names = listActiveIdeas(runtime.libraryStore.getState()).map(({ name }) => name);
  return { ...idea, name: createUniqueName(idea.name, names) };
}

/** Adds an idea whose media `stageFiles` writes. A rejection leaves nothing on disk. */
export async function addTransferredIdea(
  runtime: Runtime,
  idea: Idea,
  stageFiles: (directory: string) => Promise<void>,
): Promise<void> {
  const { fileSystem } = runtime.services;
  const directory = createStagingUri(fileSystem);
  fileSystem.createDirectory(directory);
  try {
    await stageFiles(directory);
    // Peaks files do not travel. Computing them now keeps the editor from stalling when it opens.
    for (const audioFile of idea.audioFiles) loadPeaks(runtime.services, directory, audioFile);
    addStagedIdea(runtime, idea, directory);
  } finally {
    fileSystem.remove(directory);
  }
}
