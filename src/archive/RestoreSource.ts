import type { Folder, Idea } from '@/common/ideaSchema';
import type { TaskControl } from '@/src/domain/tasks/blockTask';

export type RestorableIdea = {
  idea: Idea;
  /** The idea's audio and cover files that the backup has. */
  fileNames: string[];
  /** Writes those files into an existing directory. Called only for an idea that is added. */
  stageFiles(directory: string, control: TaskControl): Promise<void>;
};

export type RestoreItem = {
  name: string;
  /** The item's weight in the progress. */
  byteCount: number;
  loadIdea(): Promise<RestorableIdea>;
};

/**
 * A backup, wherever it is stored. An `InvalidArchiveError` from `loadIdea` or `stageFiles` skips
 * that idea. Any other error stops the restore.
 */
export type RestoreSource = { folders: Folder[]; items: RestoreItem[] };
