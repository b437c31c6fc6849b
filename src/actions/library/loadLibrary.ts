import { indexIdea } from '@/src/domain/library/search';
import { yieldToEventLoop } from '@/src/domain/tasks/yieldToEventLoop';
import type { Runtime } from '@/src/state/runtime';
import { readFolderFile } from '@/src/storage/folderFile';

const PAGE_IDEA_COUNT = 10;

export type LibraryRuntime = Pick<Runtime, 'ideaRepository' | 'libraryStore'> & {
  services: Pick<Runtime['services'], 'fileSystem'>;
};

/** Reads ideas into the library. It skips those that are loaded, whose value can be newer. */
export function loadIdeas(runtime: LibraryRuntime, ideaIds: readonly string[]): void {
  const { ideaRepository, libraryStore } = runtime;
  const ideas = { ...libraryStore.getState().ideas };
  const unreadableIdeas = { ...libraryStore.getState().unreadableIdeas };
  const missingAudioFileIds = { ...libraryStore.getState().missingAudioFileIds };

  for (const ideaId of ideaIds.filter((id) => !ideas[id])) {
    try {
      const result = ideaRepository.loadIdea(ideaId);
      if (result.status === 'valid') {
        const missingIds = ideaRepository.findMissingAudioFileIds(result.value);
        if (missingIds.length > 0) missingAudioFileIds[ideaId] = missingIds;
        ideas[ideaId] = result.value;
        // Otherwise the first search would index the whole library within one frame.
        indexIdea(result.value);
      } else {
        unreadableIdeas[ideaId] = result.status;
      }
    } catch (error) {
      console.warn(`Reading the directory of idea ${ideaId} failed`, error);
      unreadableIdeas[ideaId] = 'invalid';
    }
  }
  libraryStore.setState({ ideas, unreadableIdeas, missingAudioFileIds });
}

/** Loads the folders and the newest ideas. Returns the ids of the other ideas, newest first. */
export function loadFirstPage(runtime: LibraryRuntime): string[] {
  runtime.libraryStore.setState({ folders: readFolderFile(runtime.services.fileSystem) });
  const pendingIds = runtime.ideaRepository.listIdeaIds();
  loadIdeas(runtime, pendingIds.splice(0, PAGE_IDEA_COUNT));
  return pendingIds;
}

/** Loads the newest page before it first yields, and each further page in a task of its own. */
export async function loadLibrary(runtime: LibraryRuntime): Promise<void> {
  const pendingIds = loadFirstPage(runtime);
  while (pendingIds.length > 0) {
    runtime.libraryStore.setState({ status: 'partial' });
    await yieldToEventLoop();
    loadIdeas(runtime, pendingIds.splice(0, PAGE_IDEA_COUNT));
  }
  runtime.libraryStore.setState({ status: 'complete' });
}
