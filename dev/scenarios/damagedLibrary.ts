import type { Idea } from '@/common/ideaSchema';
import { FORMAT_VERSION, serializeManifest } from '@/common/manifest';
import { synthesizeVoice } from '@/dev/music/voice';
import { getIdeaDurationSec } from '@/src/domain/idea';
import { createJournal } from '@/src/recording/takeJournal';
import { joinUri, type FileSystem } from '@/src/services/FileSystem';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { writeText } from '@/src/storage/files';
import { getAudioUri, getIdeaDirectory } from '@/src/storage/libraryLayout';

import { DEMO_IDEAS } from './demoIdeas';
import type { IdeaDescription } from './IdeaDescription';
import { seedIdea, writeMonoAudioFile } from './seedIdea';

/** Leaves what a kill during a take leaves: audio and a journal that the manifest lacks. */
function seedInterruptedTake(services: AudioStorageServices, description: IdeaDescription): void {
  const idea = seedIdea(services, description);
  const samples = synthesizeVoice(description, { style: 'rap', bars: 2, seed: 10 });
  createJournal(services.fileSystem, {
    idea,
    laneId: idea.lanes[0]!.id,
    audioFileId: writeMonoAudioFile(services, idea.id, samples).id,
    source: 'recording',
    startSec: getIdeaDurationSec(idea),
    endSec: null,
    isLooping: false,
    recordedAt: new Date().toISOString(),
  });
}

/** Replaces the manifest of an idea that has been saved once. */
export function overwriteManifest(fileSystem: FileSystem, idea: Idea, text: string): void {
  writeText(fileSystem, joinUri(getIdeaDirectory(fileSystem, idea.id), 'idea.1.json'), text);
}

/** In feed order: a take to recover, a missing audio file, a damaged idea and a newer format. */
export function seedDamagedLibrary(services: AudioStorageServices): void {
  const { fileSystem } = services;
  seedInterruptedTake(services, DEMO_IDEAS.nightDrive);

  const incompleteIdea = seedIdea(services, DEMO_IDEAS.kitchenFreestyle);
  const directory = getIdeaDirectory(fileSystem, incompleteIdea.id);
  fileSystem.remove(getAudioUri(directory, incompleteIdea.audioFiles[0]!));

  const damagedIdea = seedIdea(services, DEMO_IDEAS.slowBurn);
  overwriteManifest(fileSystem, damagedIdea, serializeManifest(damagedIdea).slice(0, 200));

  const newerIdea = seedIdea(services, DEMO_IDEAS.stairwellMelody);
  const newerManifest = { formatVersion: FORMAT_VERSION + 1, idea: newerIdea };
  overwriteManifest(fileSystem, newerIdea, JSON.stringify(newerManifest));
}
