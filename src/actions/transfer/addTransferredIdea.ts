import type { Idea } from '@/common/ideaSchema';
import { addStagedIdea } from '@/src/actions/library/createIdea';
import type { Runtime } from '@/src/state/runtime';
import { createStagingUri } from '@/src/storage/libraryLayout';
import { loadPeaks } from '@/src/storage/loadPeaks';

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
