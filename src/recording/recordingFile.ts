import type { Idea } from '@/common/ideaSchema';
import type { FileSystem } from '@/src/services/FileSystem';
import { getFileSize, withFile } from '@/src/storage/files';
import { getAudioFileName, getAudioUri, getIdeaDirectory } from '@/src/storage/libraryLayout';
import { removeAudioFile } from '@/src/storage/removeAudioFile';
import { countStoredFrames, finalizeWavFile } from '@/src/storage/wavFormat';

import { getJournalUri, type RecordingPlan } from './takeJournal';

// A recording is the mono file that the microphone streams into. It becomes one take's audio
// file, or, after a loop recording, it is copied into one file for each pass.

export function getRecordingUri(fileSystem: FileSystem, plan: RecordingPlan): string {
  const directory = getIdeaDirectory(fileSystem, plan.idea.id);
  return getAudioUri(directory, { localPath: getAudioFileName(plan.audioFileId) });
}

export function getPassAudioFileId(plan: RecordingPlan, passIndex: number): string {
  return `${plan.audioFileId}-${passIndex}`;
}

/** Whether `idea` has the recording or any of its passes. */
export function includesRecording(idea: Idea, plan: RecordingPlan): boolean {
  return idea.audioFiles.some(({ id }) => id.startsWith(plan.audioFileId));
}

/** Makes the header match the audio that reached the file, and returns its frame count. */
export function repairRecording(fileSystem: FileSystem, plan: RecordingPlan): number {
  const uri = getRecordingUri(fileSystem, plan);
  if (!fileSystem.exists(uri)) return 0;
  const frameCount = countStoredFrames(getFileSize(fileSystem, uri), 1);
  try {
    withFile(fileSystem.openFile(uri, 'readWrite'), (file) => finalizeWavFile(file, frameCount, 1));
  } catch (error) {
    // The app does not read the header, so the take plays. The next launch repairs it again.
    console.warn(`Repairing the header of ${uri} failed`, error);
  }
  return frameCount;
}

/** Removes the journal, and also the recording unless it is one of the audio files of `idea`. */
export function cleanUpRecording(fileSystem: FileSystem, plan: RecordingPlan, idea: Idea): void {
  const { audioFileId } = plan;
  if (idea.audioFiles.some(({ id }) => id === audioFileId)) {
    repairRecording(fileSystem, plan);
  } else {
    const directory = getIdeaDirectory(fileSystem, idea.id);
    removeAudioFile(fileSystem, directory, {
      id: audioFileId,
      localPath: getAudioFileName(audioFileId),
    });
    if (fileSystem.listDirectory(directory).length === 0) fileSystem.remove(directory);
  }
  fileSystem.remove(getJournalUri(fileSystem, plan));
}
