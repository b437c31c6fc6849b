import type { Idea } from '@/common/ideaSchema';
import { MIN_CLIP_DURATION_SEC } from '@/common/limits';
import { createLocalId } from '@/src/domain/ids';
import { canAddLane, insertLane } from '@/src/domain/lanes';
import { addTake } from '@/src/domain/takes';
import { toSeconds } from '@/src/domain/units';
import type { FileSystem } from '@/src/services/FileSystem';
import { describeAudioFile, type AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { getFileSize, withFile } from '@/src/storage/files';
import { loadPeaks } from '@/src/storage/loadPeaks';
import { getAudioFileName, getAudioUri, getIdeaDirectory, getPeaksUri } from '@/src/storage/paths';
import { countStoredFrames, finalizeWavFile } from '@/src/storage/wavFormat';

import { getJournalUri, type RecordingPlan, type TakeJournal } from './takeJournal';

function getRecordingUri(fileSystem: FileSystem, plan: RecordingPlan): string {
  const directory = getIdeaDirectory(fileSystem, plan.idea.id);
  return getAudioUri(directory, { localPath: getAudioFileName(plan.audioFileId) });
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

function discardRecording(fileSystem: FileSystem, plan: RecordingPlan): void {
  const directory = getIdeaDirectory(fileSystem, plan.idea.id);
  fileSystem.remove(getPeaksUri(directory, { id: plan.audioFileId }));
  fileSystem.remove(getRecordingUri(fileSystem, plan));
  if (fileSystem.listDirectory(directory).length === 0) fileSystem.remove(directory);
  fileSystem.remove(getJournalUri(fileSystem, plan));
}

/** A stored idea lacks the take's lane if its last save before the take failed. */
function restoreLane(idea: Idea, plan: RecordingPlan): Idea {
  const lane = plan.idea.lanes.find(({ id }) => id === plan.laneId);
  if (!lane || idea.lanes.some(({ id }) => id === lane.id)) return idea;
  return canAddLane(idea) ? insertLane(idea, lane) : plan.idea;
}

/**
 * Returns `idea` with the journal's take, both after a normal stop and after a kill. If the
 * recording is too short for a clip, removes it with its journal and returns null.
 */
export function completeTake(
  services: AudioStorageServices,
  idea: Idea,
  journal: TakeJournal,
): Idea | null {
  const { plan } = journal;
  const frameCount = repairRecording(services.fileSystem, plan);
  const inSec = Math.max(0, journal.inSec);
  const outSec = toSeconds(frameCount);
  if (outSec - inSec < MIN_CLIP_DURATION_SEC) {
    discardRecording(services.fileSystem, plan);
    return null;
  }

  const identity = { id: plan.audioFileId, channels: 1, source: 'recording' } as const;
  const peaks = loadPeaks(services, getIdeaDirectory(services.fileSystem, idea.id), {
    ...identity,
    localPath: getAudioFileName(identity.id),
  });
  const take = {
    id: createLocalId(),
    laneId: plan.laneId,
    audioFileId: plan.audioFileId,
    startSec: plan.startSec + (inSec - journal.inSec),
    inSec,
    outSec,
    gainDb: 0,
    recordedAt: plan.recordedAt,
  };
  return addTake(restoreLane(idea, plan), take, describeAudioFile(identity, frameCount, peaks));
}
