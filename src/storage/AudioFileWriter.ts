import type { AudioFile } from '@/common/arrangementSchemas';
import { SAMPLE_RATE } from '@/common/limits';
import { toSeconds } from '@/src/domain/units';
import { createOverviewPeaks } from '@/src/domain/waveforms/peaks';
import type { Resampler } from '@/src/services/AudioDsp';
import { joinUri, type FileHandle } from '@/src/services/FileSystem';
import type { Services } from '@/src/services/Services';

import { writeBytes } from './files';
import { getAudioFileName, getPeaksUri } from './libraryLayout';
import { PeakAccumulator } from './PeakAccumulator';
import {
  BYTES_PER_SAMPLE,
  createWavHeader,
  finalizeWavFile,
  getFrameByteOffset,
} from './wavFormat';

export type AudioStorageServices = Pick<Services, 'fileSystem' | 'audioDsp'>;

type AudioFileIdentity = Pick<AudioFile, 'id' | 'channels' | 'source'>;

export function describeAudioFile(
  identity: AudioFileIdentity,
  frameCount: number,
  peaks: Uint8Array,
): AudioFile {
  return {
    ...identity,
    localPath: getAudioFileName(identity.id),
    durationSec: toSeconds(frameCount),
    sampleRate: SAMPLE_RATE,
    peaks: createOverviewPeaks(peaks),
    originalName: null,
    bpm: null,
    firstBeatSec: null,
    remoteKey: null,
  };
}

/** Streams samples at any rate into a stored audio file and its peaks file. */
export class AudioFileWriter {
  private readonly file: FileHandle;
  private readonly peakAccumulator: PeakAccumulator;
  private resamplers: Resampler[] = [];
  private sourceRate: number | null = null;
  private frameCount = 0;

  constructor(
    private readonly services: AudioStorageServices,
    private readonly directory: string,
    private readonly identity: AudioFileIdentity,
    private readonly gain = 1,
  ) {
    this.peakAccumulator = new PeakAccumulator(services.audioDsp, identity.channels);
    services.fileSystem.createDirectory(directory);
    const uri = joinUri(directory, getAudioFileName(identity.id));
    writeBytes(services.fileSystem, uri, createWavHeader(0, identity.channels));
    this.file = services.fileSystem.openFile(uri, 'readWrite');
  }

  /** `sampleRate` can differ from that of the previous call. */
  appendSamples(channels: Float32Array[], sampleRate: number): void {
    if (sampleRate !== this.sourceRate) {
      this.flushResamplers();
      const { audioDsp } = this.services;
      this.resamplers = channels.map(() => audioDsp.createResampler(sampleRate, SAMPLE_RATE));
      this.sourceRate = sampleRate;
    }
    this.writeFrames(
      this.resamplers.map((resampler, index) => resampler.process(channels[index]!)),
    );
  }

  /** Detailed peaks of the frames written so far. */
  getPeaks(): Uint8Array {
    return this.peakAccumulator.getPeaks();
  }

  /** Completes both files. Call `close` afterwards, also if this throws. */
  finalize(): AudioFile {
    this.flushResamplers();
    finalizeWavFile(this.file, this.frameCount, this.identity.channels);
    const peaks = this.getPeaks();
    writeBytes(this.services.fileSystem, getPeaksUri(this.directory, this.identity), peaks);
    return describeAudioFile(this.identity, this.frameCount, peaks);
  }

  close(): void {
    this.disposeResamplers();
    this.file.close();
  }

  private writeFrames(channels: Float32Array[]): void {
    const pcm = this.services.audioDsp.encodePcm(channels, this.gain);
    this.file.write(getFrameByteOffset(this.frameCount, channels.length), pcm);
    this.frameCount += pcm.length / (channels.length * BYTES_PER_SAMPLE);
    this.peakAccumulator.appendPcm(pcm);
  }

  private flushResamplers(): void {
    if (this.resamplers.length === 0) return;
    const channels = this.resamplers.map((resampler) => resampler.flush());
    this.disposeResamplers();
    this.writeFrames(channels);
  }

  private disposeResamplers(): void {
    this.resamplers.forEach((resampler) => resampler.dispose());
    this.resamplers = [];
  }
}
