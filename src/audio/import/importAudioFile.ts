import type { AudioFile } from '@/common/arrangementSchemas';
import { createStepControl, forEachBlock, type TaskControl } from '@/src/domain/blockTask';
import { createLocalId } from '@/src/domain/ids';
import type { PickedFile } from '@/src/services/FilePicker';
import type { Services } from '@/src/services/Services';
import { AudioFileWriter } from '@/src/storage/AudioFileWriter';

import { decodeAudioFile } from './decodeAudioFile';
import { downmixChannels } from './downmix';

export type ImportServices = Pick<Services, 'audioDecoder' | 'audioDsp' | 'fileSystem'>;

const PEAK_STEP_END = 0.1;

/**
 * Converts `file` to a stored audio file in `directory`, scaled down if it exceeds full scale.
 * After a rejection, `directory` can hold a partial file.
 */
export async function importAudioFile(
  services: ImportServices,
  file: PickedFile,
  directory: string,
  control: TaskControl = {},
): Promise<AudioFile> {
  const { audioDsp } = services;
  const { channels, sampleRate } = await decodeAudioFile(services, file.uri);
  const frameCount = channels[0]!.length;
  const getBlock = (startFrame: number, endFrame: number): Float32Array[] => {
    const block = channels.map((samples) => samples.subarray(startFrame, endFrame));
    return downmixChannels(audioDsp, block);
  };

  let peak = 0;
  await forEachBlock(frameCount, createStepControl(control, 0, PEAK_STEP_END), (start, end) => {
    peak = Math.max(peak, ...getBlock(start, end).map((samples) => audioDsp.measurePeak(samples)));
  });

  const writer = new AudioFileWriter(
    services,
    directory,
    { id: createLocalId(), channels: Math.min(channels.length, 2), source: 'import' },
    1 / Math.max(1, peak),
  );
  try {
    await forEachBlock(frameCount, createStepControl(control, PEAK_STEP_END, 1), (start, end) =>
      writer.appendSamples(getBlock(start, end), sampleRate),
    );
    return { ...writer.finalize(), originalName: file.name };
  } finally {
    writer.close();
  }
}
