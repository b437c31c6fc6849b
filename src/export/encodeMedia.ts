import { SAMPLE_RATE } from '@/common/limits';
import type { FrameRange } from '@/src/audio/playbackPath';
import type { TaskControl } from '@/src/domain/tasks/blockTask';
import { throwIfAborted } from '@/src/domain/tasks/throwIfAborted';
import type { DrawList, VideoTrackSettings } from '@/src/services/MediaEncoder';
import type { Services } from '@/src/services/Services';
import { writeAllOrNone } from '@/src/storage/writeAllOrNone';

import { MixReader } from './MixReader';

const AAC_BIT_RATE = 192_000;
/** Half a second, which is a whole number of video frames. */
const BATCH_AUDIO_FRAMES = SAMPLE_RATE / 2;

export type EncoderServices = Pick<Services, 'audioDsp' | 'fileSystem' | 'mediaEncoder'>;

type VideoTrack = { settings: VideoTrackSettings; buildFrame: (frameIndex: number) => DrawList };

export type EncodeRequest = {
  /** A file that `exportMix` wrote. */
  mixUri: string;
  outputUri: string;
  /** The part of the mix to encode. The default is all of it. */
  range?: FrameRange;
  video?: VideoTrack;
};

export function getEncodedByteCount(audioFrameCount: number, videoBitRate = 0): number {
  return Math.ceil(((AAC_BIT_RATE + videoBitRate) / 8) * (audioFrameCount / SAMPLE_RATE));
}

/** Returns the video frames that start within a range of audio frames. */
function buildFrames({ settings, buildFrame }: VideoTrack, range: FrameRange): DrawList[] {
  const startIndex = Math.ceil((range.startFrame * settings.frameRate) / SAMPLE_RATE);
  const endIndex = Math.ceil((range.endFrame * settings.frameRate) / SAMPLE_RATE);
  return Array.from({ length: endIndex - startIndex }, (_, index) =>
    buildFrame(startIndex + index),
  );
}

async function encodeBatches(
  { mediaEncoder }: EncoderServices,
  reader: MixReader,
  { outputUri, video }: EncodeRequest,
  { signal, onProgress }: TaskControl,
): Promise<void> {
  try {
    await mediaEncoder.startFile({
      outputUri,
      sampleRate: SAMPLE_RATE,
      audioBitRate: AAC_BIT_RATE,
      video: video?.settings ?? null,
    });
    for (let startFrame = 0; startFrame < reader.frameCount; startFrame += BATCH_AUDIO_FRAMES) {
      throwIfAborted(signal);
      const endFrame = Math.min(reader.frameCount, startFrame + BATCH_AUDIO_FRAMES);
      const range = { startFrame, endFrame };
      await mediaEncoder.appendBatch(reader.readPcm(range), video ? buildFrames(video, range) : []);
      onProgress?.(endFrame / reader.frameCount);
    }
    await mediaEncoder.finishFile();
  } finally {
    await mediaEncoder.releaseFile();
  }
}

/** Writes an M4A file, or with `video` an MP4 file. Rejects as `exportMix` does. */
export async function encodeMedia(
  services: EncoderServices,
  request: EncodeRequest,
  control: TaskControl,
): Promise<void> {
  const reader = new MixReader(services, request.mixUri, request.range);
  const requiredBytes = getEncodedByteCount(reader.frameCount, request.video?.settings.bitRate);
  try {
    await writeAllOrNone(services.fileSystem, [request.outputUri], requiredBytes, () =>
      encodeBatches(services, reader, request, control),
    );
  } finally {
    reader.close();
  }
}
