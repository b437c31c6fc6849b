import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  CanvasSource,
  Mp4OutputFormat,
  Output,
  Quality,
} from 'mediabunny';

import type { DrawList, EncoderSettings, MediaEncoder } from '@/src/services/MediaEncoder';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { writeBytes } from '@/src/storage/files';

import { CanvasRasterizer } from './CanvasRasterizer';

type OpenFile = {
  settings: EncoderSettings;
  output: Output<Mp4OutputFormat, BufferTarget>;
  audio: { source: AudioSampleSource; nextFrame: number };
  video?: { source: CanvasSource; rasterizer: CanvasRasterizer; nextFrame: number };
};

/** Encodes H.264 with WebCodecs, and AAC with FFmpeg's encoder, which Chromium lacks. */
export class BrowserMediaEncoder implements MediaEncoder {
  private file: OpenFile | null = null;

  constructor(private readonly services: AudioStorageServices) {
    registerAacEncoder();
  }

  async startFile(settings: EncoderSettings): Promise<void> {
    const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
    const audioQuality = new Quality({ bitrate: settings.audioBitRate });
    const audioSource = new AudioSampleSource({ codec: 'aac', quality: audioQuality });
    this.file = { settings, output, audio: { source: audioSource, nextFrame: 0 } };
    if (settings.video) {
      const rasterizer = new CanvasRasterizer(this.services.fileSystem, settings.video);
      const quality = new Quality({ bitrate: settings.video.bitRate });
      const source = new CanvasSource(rasterizer.canvas, { codec: 'avc', quality });
      output.addVideoTrack(source, { frameRate: settings.video.frameRate });
      this.file.video = { source, rasterizer, nextFrame: 0 };
    }
    output.addAudioTrack(audioSource);
    await output.start();
  }

  async appendBatch(pcm: Uint8Array, frames: DrawList[]): Promise<void> {
    await this.appendAudio(pcm);
    const { settings, video } = this.getFile();
    if (!video || !settings.video) return;
    const frameSec = 1 / settings.video.frameRate;
    for (const frame of frames) {
      await video.rasterizer.drawFrame(frame);
      await video.source.add(video.nextFrame++ * frameSec, frameSec);
    }
  }

  async finishFile(): Promise<void> {
    const { settings, output } = this.getFile();
    await output.finalize();
    writeBytes(this.services.fileSystem, settings.outputUri, new Uint8Array(output.target.buffer!));
  }

  async releaseFile(): Promise<void> {
    if (this.file?.output.state === 'started') await this.file.output.cancel();
    this.file = null;
  }

  private async appendAudio(pcm: Uint8Array): Promise<void> {
    const { settings, audio } = this.getFile();
    // Decoding stereo as one channel keeps the samples interleaved.
    const [samples] = this.services.audioDsp.decodePcm(pcm, 1);
    const sample = new AudioSample({
      data: samples!,
      format: 'f32',
      numberOfChannels: 2,
      sampleRate: settings.sampleRate,
      timestamp: audio.nextFrame / settings.sampleRate,
    });
    audio.nextFrame += sample.numberOfFrames;
    await audio.source.add(sample).finally(() => sample.close());
  }

  private getFile(): OpenFile {
    if (!this.file) throw new Error('startFile was not called');
    return this.file;
  }
}
