import type { AudioFile, Take } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { MIN_CLIP_DURATION_SEC } from '@/common/limits';
import { measureLoudness } from '@/src/audio/loudness';
import { getAutomaticGainDb } from '@/src/domain/arrangement/takeGain';
import { getTakeEndSec, putTakeBack } from '@/src/domain/arrangement/takes';
import { createLocalId } from '@/src/domain/ids';
import { toFrames, toSeconds } from '@/src/domain/units';
import type { FileSystem } from '@/src/services/FileSystem';
import { describeAudioFile, type AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { getFileSize } from '@/src/storage/files';
import { getAudioFileName, getAudioUri, getIdeaDirectory } from '@/src/storage/libraryLayout';
import { loadPeaks } from '@/src/storage/loadPeaks';
import { countStoredFrames } from '@/src/storage/wavFormat';

import { repeatBeatForFirstTake } from './backingMix';
import { estimateSplitBytes, getPassFrameCount, splitPasses, type TakeRange } from './loopPasses';
import { repairRecording } from './recordingFile';
import type { RecordingPlan, TakeJournal } from './takeJournal';

function findTakeRanges(fileSystem: FileSystem, { plan, inSec }: TakeJournal): TakeRange[] {
  const frameCount = repairRecording(fileSystem, plan);
  const inFrame = toFrames(inSec);
  const outFrame = Math.min(frameCount, inFrame + getPassFrameCount(plan));
  if (outFrame - Math.max(0, inFrame) < toFrames(MIN_CLIP_DURATION_SEC)) return [];

  // Without space for the copies, all passes stay in one take, where trimming reveals them.
  const splitBytes = estimateSplitBytes(plan, toSeconds(frameCount - inFrame));
  const shouldSplit =
    plan.isLooping && outFrame < frameCount && splitBytes < fileSystem.getAvailableBytes();
  if (shouldSplit) return splitPasses(fileSystem, plan, inFrame, frameCount);
  return [{ audioFileId: plan.audioFileId, inFrame, outFrame }];
}

function describeTakeFile(
  services: AudioStorageServices,
  plan: RecordingPlan,
  id: string,
): AudioFile {
  const directory = getIdeaDirectory(services.fileSystem, plan.idea.id);
  const file = { id, channels: 1, source: plan.source, localPath: getAudioFileName(id) } as const;
  const fileBytes = getFileSize(services.fileSystem, getAudioUri(directory, file));
  const frameCount = countStoredFrames(fileBytes, file.channels);
  return describeAudioFile(file, frameCount, loadPeaks(services, directory, file));
}

function createTake(plan: RecordingPlan, range: TakeRange): Take {
  // If capture began after the planned start, the take starts that much later.
  const lateFrames = Math.max(0, -range.inFrame);
  return {
    id: createLocalId(),
    laneId: plan.laneId,
    audioFileId: range.audioFileId,
    startSec: toSeconds(toFrames(plan.startSec) + lateFrames),
    inSec: toSeconds(range.inFrame + lateFrames),
    outSec: toSeconds(range.outFrame),
    gainDb: 0,
    recordedAt: plan.recordedAt,
  };
}

/**
 * Returns `idea` with the journal's takes, both after a normal stop and after a kill, or null if
 * the recording is too short for a clip. Of a loop recording, the last complete pass plays.
 */
export function completeTake(
  services: AudioStorageServices,
  idea: Idea,
  journal: TakeJournal,
): Idea | null {
  const { plan } = journal;
  const ranges = findTakeRanges(services.fileSystem, journal);
  if (ranges.length === 0) return null;

  const audioFiles = ranges.map((range) => describeTakeFile(services, plan, range.audioFileId));
  const takes = ranges.map((range) => createTake(plan, range));
  const playedTake = takes.reduce((longest, take) =>
    toFrames(getTakeEndSec(take)) >= toFrames(getTakeEndSec(longest)) ? take : longest,
  );
  const directory = getIdeaDirectory(services.fileSystem, idea.id);
  const passLevels = takes.map((take, index) =>
    measureLoudness(services, directory, audioFiles[index]!, take),
  );
  const gainDb = getAutomaticGainDb(idea, plan, passLevels);
  const ideaWithTakes = {
    ...repeatBeatForFirstTake(idea, plan, getTakeEndSec(playedTake)),
    audioFiles: [...idea.audioFiles, ...audioFiles],
    takes: [...idea.takes, ...takes.map((take) => ({ ...take, gainDb }))],
  };
  return putTakeBack(ideaWithTakes, { ...playedTake, gainDb }, idea.lanes[0]!.id);
}
