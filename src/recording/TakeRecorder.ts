import { getBarDurationSec } from '@/src/domain/timing/tempo';
import { toFrames, toSeconds } from '@/src/domain/units';
import type { InputBuffer } from '@/src/services/Microphone';
import type { Services } from '@/src/services/Services';
import { AudioFileWriter } from '@/src/storage/AudioFileWriter';
import { getIdeaDirectory } from '@/src/storage/libraryLayout';

import { CaptureClock } from './CaptureClock';
import { InputMonitor } from './InputMonitor';
import {
  appendJournalEstimate,
  createJournal,
  type RecordingPlan,
  type TakeJournal,
} from './takeJournal';

type RecorderServices = Pick<Services, 'audioOutput' | 'audioDsp' | 'fileSystem'>;

/** Streams the microphone's buffers into a take's file, and journals where they belong. */
export class TakeRecorder {
  readonly inputMonitor = new InputMonitor();
  private readonly clock = new CaptureClock();
  private writer: AudioFileWriter | null = null;
  private isWritable = true;
  private startOutputTimeSec = Infinity;
  /** The position in the captured audio at which the file starts. */
  private fileStartSec = 0;
  private inSec = 0;

  constructor(
    private readonly services: RecorderServices,
    readonly plan: RecordingPlan,
  ) {
    createJournal(services.fileSystem, plan);
  }

  /** Sets the output time at which a sound performed at `plan.startSec` reaches the app. */
  setStartTime(outputTimeSec: number): void {
    this.startOutputTimeSec = outputTimeSec;
  }

  /** Throws if a write fails, and ignores later buffers, because a gap would shift them. */
  appendBuffer({ samples, sampleRate }: InputBuffer): void {
    const { audioOutput, audioDsp } = this.services;
    const bufferStartSec = this.clock.getCapturedSec();
    const durationSec = samples.length / sampleRate;
    this.clock.addBuffer(durationSec, audioOutput.getCurrentTimeSec());
    this.inputMonitor.addBuffer(audioDsp.measurePeak(samples), durationSec);

    const preRollSec = this.getTakeStartSec() - bufferStartSec;
    if (!this.isWritable || preRollSec > getBarDurationSec(this.plan.idea)) return;
    try {
      const writer = this.writer ?? this.openWriter(bufferStartSec);
      this.updateEstimate();
      writer.appendSamples([samples], sampleRate);
    } catch (error) {
      this.isWritable = false;
      throw error;
    }
  }

  /** Captured duration since `plan.startSec`. Negative during the count-in. */
  getRecordedSec(): number {
    if (this.clock.getCapturedSec() === 0) return -Infinity;
    return this.clock.getCapturedSec() - this.getTakeStartSec();
  }

  /** Detailed peaks of the file so far. `getJournal` says where they belong. */
  getPeaks(): Uint8Array {
    return this.writer?.getPeaks() ?? new Uint8Array(0);
  }

  getJournal(): TakeJournal {
    return { plan: this.plan, inSec: this.inSec };
  }

  /** Never throws: `completeTake` works from whatever has reached the file. */
  close(): void {
    try {
      if (this.isWritable) this.writer?.finalize();
    } catch (error) {
      console.warn(`Finalizing audio file ${this.plan.audioFileId} failed`, error);
    }
    this.isWritable = false;
    this.writer?.close();
  }

  private getTakeStartSec(): number {
    return this.clock.getCapturePositionSec(this.startOutputTimeSec);
  }

  private openWriter(fileStartSec: number): AudioFileWriter {
    const directory = getIdeaDirectory(this.services.fileSystem, this.plan.idea.id);
    this.fileStartSec = fileStartSec;
    this.writer = new AudioFileWriter(this.services, directory, {
      id: this.plan.audioFileId,
      channels: 1,
      source: 'recording',
    });
    return this.writer;
  }

  private updateEstimate(): void {
    const inSec = toSeconds(toFrames(this.getTakeStartSec() - this.fileStartSec));
    if (inSec === this.inSec) return;
    this.inSec = inSec;
    appendJournalEstimate(this.services.fileSystem, this.getJournal());
  }
}
