import type { AudioFile } from '@/common/arrangementSchemas';
import { createLocalId } from '@/src/domain/ids';
import { joinUri, type FileSystem } from '@/src/services/FileSystem';

export function getIdeasDirectory(fileSystem: FileSystem): string {
  return joinUri(fileSystem.documentDirectory, 'ideas');
}

export function getIdeaDirectory(fileSystem: FileSystem, ideaId: string): string {
  return joinUri(getIdeasDirectory(fileSystem), ideaId);
}

/** Holds one journal for each take that is not in a manifest yet. */
export function getJournalsDirectory(fileSystem: FileSystem): string {
  return joinUri(fileSystem.documentDirectory, 'journals');
}

/** Holds files that are not part of the library yet. It is emptied at launch. */
export function getStagingDirectory(fileSystem: FileSystem): string {
  return joinUri(fileSystem.documentDirectory, 'staging');
}

/** Returns an unused URI in the staging directory. Nothing is created there. */
export function createStagingUri(fileSystem: FileSystem): string {
  return joinUri(getStagingDirectory(fileSystem), createLocalId());
}

export function getAudioFileName(audioFileId: string): string {
  return `${audioFileId}.wav`;
}

export function getAudioUri(directory: string, audioFile: Pick<AudioFile, 'localPath'>): string {
  return joinUri(directory, audioFile.localPath);
}

export function getPeaksUri(directory: string, audioFile: Pick<AudioFile, 'id'>): string {
  return joinUri(directory, `${audioFile.id}.peaks`);
}
