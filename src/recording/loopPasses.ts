import { SAMPLE_RATE } from '@/common/limits';
import { toFrames } from '@/src/domain/units';
import { joinUri, type FileHandle, type FileSystem } from '@/src/services/FileSystem';
import { withFile } from '@/src/storage/files';
import { getAudioFileName, getIdeaDirectory } from '@/src/storage/libraryLayout';
import {
  BYTES_PER_SAMPLE,
  createWavHeader,
  finalizeWavFile,
  readPcmChunks,
} from '@/src/storage/wavFormat';

import { getPassAudioFileId, getRecordingUri } from './recordingFile';
import type { RecordingPlan } from './takeJournal';

/** Audio that is kept on either side of a pass. */
const MARGIN_FRAMES = SAMPLE_RATE;

/** The frames of an audio file that one take covers. */
export type TakeRange = { audioFileId: string; inFrame: number; outFrame: number };

/** Infinity for a take without an end marker. */
export function getPassFrameCount(plan: RecordingPlan): number {
  return toFrames(plan.endSec ?? Infinity) - toFrames(plan.startSec);
}

/** An upper bound for the space that `splitPasses` needs after `recordedSec` of recording. */
export function estimateSplitBytes(plan: RecordingPlan, recordedSec: number): number {
  if (!plan.isLooping) return 0;
  const passFrameCount = getPassFrameCount(plan);
  const passCount = Math.ceil(toFrames(Math.max(0, recordedSec)) / passFrameCount);
  return passCount * (passFrameCount + 2 * MARGIN_FRAMES) * BYTES_PER_SAMPLE;
}

function copyFrames(
  source: FileHandle,
  target: FileHandle,
  startFrame: number,
  endFrame: number,
): void {
  target.write(0, createWavHeader(0, 1));
  for (const pcm of readPcmChunks(source, 1, startFrame, endFrame)) {
    target.write(target.getSize(), pcm);
  }
  finalizeWavFile(target, endFrame - startFrame, 1);
}

/**
 * Copies each pass of a loop recording into a file of its own. The first pass starts at
 * `firstFrame`. A last pass that fits into the margin of the one before it gets no file.
 */
export function splitPasses(
  fileSystem: FileSystem,
  plan: RecordingPlan,
  firstFrame: number,
  frameCount: number,
): TakeRange[] {
  const directory = getIdeaDirectory(fileSystem, plan.idea.id);
  const passFrameCount = getPassFrameCount(plan);
  const completeCount = Math.floor((frameCount - firstFrame) / passFrameCount);
  const hasPartialPass = (frameCount - firstFrame) % passFrameCount > MARGIN_FRAMES;

  return withFile(fileSystem.openFile(getRecordingUri(fileSystem, plan), 'read'), (source) =>
    Array.from({ length: completeCount + (hasPartialPass ? 1 : 0) }, (_, passIndex) => {
      const passStartFrame = firstFrame + passIndex * passFrameCount;
      const passEndFrame = Math.min(frameCount, passStartFrame + passFrameCount);
      const startFrame = Math.max(0, passStartFrame - MARGIN_FRAMES);
      const endFrame = Math.min(frameCount, passEndFrame + MARGIN_FRAMES);
      const audioFileId = getPassAudioFileId(plan, passIndex);
      const uri = joinUri(directory, getAudioFileName(audioFileId));
      withFile(fileSystem.createFile(uri), (target) =>
        copyFrames(source, target, startFrame, endFrame),
      );
      return {
        audioFileId,
        inFrame: passStartFrame - startFrame,
        outFrame: passEndFrame - startFrame,
      };
    }),
  );
}
