import { createStepControl, forEachBlock, type TaskControl } from '@/src/domain/tasks/blockTask';
import { toLinearGain } from '@/src/domain/units';
import { LIMITER_LOOKAHEAD_FRAMES, type AudioDsp } from '@/src/services/AudioDsp';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';

import {
  MAX_MASTERING_GAIN_DB,
  searchMasteringSettings,
  type MasteringSettings,
} from './masteringGain';
import type { MixLengthGetter } from './mixLength';
import { MixSpool } from './MixSpool';
import { writeWavFile, type BlockWriter } from './outputFiles';
import { renderRange, type MixSource } from './renderRange';

const MIX_STEP_END = 0.7;

type PassSettings = MasteringSettings & { ceilingDbtp: number; frameCount: number };

/** The number of passes is not known beforehand, so each takes half of the remaining progress. */
function createPassControl(control: TaskControl, passIndex: number): TaskControl {
  const remainingProgress = (1 - MIX_STEP_END) / 2 ** passIndex;
  return createStepControl(control, 1 - remainingProgress, 1 - remainingProgress / 2);
}

/** Writes the spooled mix through a gain and the limiter, and returns the result's loudness. */
async function writeLimitedMix(
  audioDsp: AudioDsp,
  spool: MixSpool,
  { gainDb, releaseMs, hasClipper, marginDb, ceilingDbtp, frameCount }: PassSettings,
  control: TaskControl,
  appendBlock: BlockWriter,
): Promise<number> {
  const meter = audioDsp.createLoudnessMeter();
  const limiter = audioDsp.createLimiter({
    inputGain: toLinearGain(gainDb),
    ceiling: toLinearGain(ceilingDbtp - marginDb),
    isTruePeak: true,
    releaseMs,
    hasClipper,
  });
  try {
    const aheadFrames = LIMITER_LOOKAHEAD_FRAMES;
    limiter.write(spool.readBlock(0, aheadFrames));
    await forEachBlock(frameCount, control, (startFrame, endFrame) => {
      limiter.write(spool.readBlock(startFrame + aheadFrames, endFrame + aheadFrames));
      const block = limiter.read(endFrame - startFrame);
      meter.write(block);
      appendBlock(block, 1);
    });
    return meter.finish();
  } finally {
    meter.dispose();
    limiter.dispose();
  }
}

/** Mixes once without a limiter, then rewrites `outputUri` until it has the target loudness. */
export async function writeMasteredMix(
  services: AudioStorageServices,
  { outputUri, ceilingDbtp, ...source }: MixSource & { outputUri: string; ceilingDbtp: number },
  getFrameCount: MixLengthGetter,
  control: TaskControl,
): Promise<void> {
  const { audioDsp, fileSystem } = services;
  const endFrame = getFrameCount(MAX_MASTERING_GAIN_DB) + LIMITER_LOOKAHEAD_FRAMES;
  const spool = new MixSpool(fileSystem);
  const meter = audioDsp.createLoudnessMeter();
  try {
    const range = { startFrame: 0, endFrame };
    const mixControl = createStepControl(control, 0, MIX_STEP_END);
    await renderRange(services, source, range, mixControl, (block, startFrame) => {
      meter.write(block);
      spool.writeBlock(block, startFrame);
    });

    let passCount = 0;
    await searchMasteringSettings(meter.finish(), (candidate) => {
      const settings = { ...candidate, ceilingDbtp, frameCount: getFrameCount(candidate.gainDb) };
      const passControl = createPassControl(control, passCount++);
      return writeWavFile(services, outputUri, settings.frameCount, (appendBlock) =>
        writeLimitedMix(audioDsp, spool, settings, passControl, appendBlock),
      );
    });
    control.onProgress?.(1);
  } finally {
    meter.dispose();
    spool.dispose();
  }
}
