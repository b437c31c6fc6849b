import type { Idea } from '@/common/ideaSchema';
import { createLocalId } from '@/src/domain/ids';
import { joinUri, type FileSystem } from '@/src/services/FileSystem';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { getIdeaDirectory } from '@/src/storage/libraryLayout';

import { completeTake } from './completeTake';
import { cleanUpRecording, getRecordingUri } from './recordingFile';
import { createJournal, type RecordingPlan } from './takeJournal';

const TAKE_NAME_PATTERN = /^\d{1,13}\.take$/;

/** A file that the bubble wrote, and that the app has not imported yet. */
export type PendingTake = { name: string; recordedAt: Date };

export function getPendingTakeDirectory(fileSystem: FileSystem): string {
  return joinUri(fileSystem.documentDirectory, 'bubble-takes');
}

/** Oldest first. */
export function listPendingTakes(fileSystem: FileSystem): PendingTake[] {
  return fileSystem
    .listDirectory(getPendingTakeDirectory(fileSystem))
    .filter((name) => TAKE_NAME_PATTERN.test(name))
    .sort()
    .map((name) => ({ name, recordedAt: new Date(Number.parseInt(name, 10)) }));
}

/**
 * Returns the empty `idea` with the take on its first lane, or null if the take is too short.
 * One rename turns the pending take into a journaled one, so after a kill it is either imported
 * or recovered, and never both.
 */
export function importPendingTake(
  services: AudioStorageServices,
  { name, recordedAt }: PendingTake,
  idea: Idea,
): Idea | null {
  const { fileSystem } = services;
  const plan: RecordingPlan = {
    idea,
    laneId: idea.lanes[0]!.id,
    audioFileId: createLocalId(),
    source: 'bubble',
    startSec: 0,
    endSec: null,
    isLooping: false,
    recordedAt: recordedAt.toISOString(),
  };
  createJournal(fileSystem, plan);
  fileSystem.createDirectory(getIdeaDirectory(fileSystem, idea.id));
  const pendingUri = joinUri(getPendingTakeDirectory(fileSystem), name);
  fileSystem.move(pendingUri, getRecordingUri(fileSystem, plan));

  const ideaWithTake = completeTake(services, idea, { plan, inSec: 0 });
  if (!ideaWithTake) cleanUpRecording(fileSystem, plan, idea);
  return ideaWithTake;
}
