import type { AudioFile } from '@/common/arrangementSchemas';
import { createLocalId } from '@/src/domain/ids';
import { createStepControl, forEachBlock, type TaskControl } from '@/src/domain/tasks/blockTask';
import type { PickedFile } from '@/src/services/FilePicker';
import type { Services } from '@/src/services/Services';
import { AudioFileWriter } from '@/src/storage/AudioFileWriter';

import { decodeAudioFile } from './decodeAudioFile';
import { downmixRange } from './downmix';
import { measureImportGain } from './importGain';

export type ImportServices = Pick<Services, 'audioDecoder' | 'audioDsp' | 'fileSystem'>;

/** `gain` is the linear gain from the source to the stored audio. */
export type ImportedAudio = { audioFile: AudioFile; gain: number };

const PEAK_STEP_END = 0.1;

/**
 * Converts `file` to a stored audio file in `directory`, scaled down if it exceeds full scale.
 * After a rejection, `directory` can hold a partial file.
 */
export async function convertAudioFile(
  services: ImportServices,
  file: PickedFile,
  directory: string,
  control: TaskControl = {},
): Promise<ImportedAudio> {
  const { audioDsp } = services;
  const audio = await decodeAudioFile(services, file.uri);
  const { channels, sampleRate } = audio;
  const frameCount = channels[0]!.length;
  const peakControl = createStepControl(control, 0, PEAK_STEP_END);
  const gain = await measureImportGain(audioDsp, audio, peakControl);

  const writer = new AudioFileWriter(
    services,
    directory,
    { id: createLocalId(), channels: Math.min(channels.length, 2), source: 'import' },
    gain,
  );
  try {
    await forEachBlock(frameCount, createStepControl(control, PEAK_STEP_END, 1), (start, end) =>
      writer.appendSamples(downmixRange(audioDsp, channels, start, end), sampleRate),
    );
    return { audioFile: { ...writer.finalize(), originalName: file.name }, gain };
  } finally {
    writer.close();
  }
}
