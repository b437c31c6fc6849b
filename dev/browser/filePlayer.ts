import type { FilePlayer } from '@/src/services/FilePlayer';
import type { FileSystem } from '@/src/services/FileSystem';
import { readBytes } from '@/src/storage/files';

export function createBrowserFilePlayer(fileSystem: FileSystem): FilePlayer {
  const audio = new Audio();

  return {
    async play(uri, onEnded) {
      URL.revokeObjectURL(audio.src);
      audio.src = URL.createObjectURL(new Blob([readBytes(fileSystem, uri).slice()]));
      audio.onended = onEnded;
      try {
        await audio.play();
      } catch (error) {
        // `stop` or another `play` aborts a start that is still pending.
        if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
      }
    },
    stop: () => audio.pause(),
  };
}
