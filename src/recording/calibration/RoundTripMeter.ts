import { getMedian } from '@/src/domain/getMedian';
import { toFrames, toSeconds } from '@/src/domain/units';
import type { OutputStream } from '@/src/services/AudioOutput';
import type { InputBuffer } from '@/src/services/Microphone';
import type { Services } from '@/src/services/Services';

import { CaptureClock } from '../CaptureClock';
import { findClick } from './findClick';

export const CLICK_COUNT = 8;

const CLICK_FRAME_COUNT = 2048;
/** Bluetooth headphones drop the start of a stream. */
const LEAD_IN_SEC = 1;
const MAX_ROUND_TRIP_SEC = 0.65;
/** Each interval is this much longer than the last, so a late click cannot pass for the next. */
const INTERVAL_STEP_SEC = 0.012;
const AGREEMENT_TOLERANCE_SEC = 0.003;
const MIN_AGREEING_COUNT = 6;
/** -40 dBFS. It only selects the reason for a failure. */
const NOISY_LEVEL = 0.01;

export type MeasurementFailure = 'noisy' | 'tooQuiet' | 'inconsistent';

type CapturedBuffer = InputBuffer & { startSec: number };
/** `captureSec` is the click's position in the captured audio, or null if it was not found. */
type ClickResult = { outputTimeSec: number; captureSec: number | null; noiseLevel: number };

/** Copies the captured audio from `startSec` for `MAX_ROUND_TRIP_SEC`. */
function extractWindow(buffers: CapturedBuffer[], startSec: number): InputBuffer {
  const { sampleRate } = buffers.at(-1)!;
  const samples = new Float32Array(Math.round(MAX_ROUND_TRIP_SEC * sampleRate));
  for (const buffer of buffers) {
    const offset = Math.round((buffer.startSec - startSec) * sampleRate);
    if (buffer.sampleRate !== sampleRate || offset >= samples.length) continue;
    const overlap = buffer.samples.subarray(Math.max(0, -offset), samples.length - offset);
    samples.set(overlap, Math.max(0, offset));
  }
  return { samples, sampleRate };
}

/** Plays clicks and finds them in the microphone's signal, on the clock that positions a take. */
export class RoundTripMeter {
  private readonly clock = new CaptureClock();
  private readonly buffers: CapturedBuffer[] = [];
  private readonly clickTimesSec: number[] = [];
  private readonly results: ClickResult[] = [];
  private stream: OutputStream | null = null;

  constructor(private readonly services: Pick<Services, 'audioDsp' | 'audioOutput'>) {}

  playClicks(): void {
    const { audioDsp, audioOutput } = this.services;
    const block = {
      left: new Float32Array(CLICK_FRAME_COUNT),
      right: new Float32Array(CLICK_FRAME_COUNT),
    };
    audioDsp.addClick(block, 0, true);
    this.stream = audioOutput.createStream();
    let frame = toFrames(audioOutput.getCurrentTimeSec() + LEAD_IN_SEC);
    for (let index = 0; index < CLICK_COUNT; index++) {
      this.stream.scheduleBlock(block, frame, () => {});
      this.clickTimesSec.push(toSeconds(frame));
      frame += toFrames(MAX_ROUND_TRIP_SEC + index * INTERVAL_STEP_SEC);
    }
  }

  stopClicks(): void {
    this.stream?.stop(toFrames(this.services.audioOutput.getCurrentTimeSec()));
  }

  /** Returns whether the buffer completed the search for a click. */
  appendBuffer({ samples, sampleRate }: InputBuffer): boolean {
    const { audioDsp, audioOutput } = this.services;
    // The samples can be a view of the audio library's memory.
    this.buffers.push({
      samples: samples.slice(),
      sampleRate,
      startSec: this.clock.getCapturedSec(),
    });
    this.clock.addBuffer(samples.length / sampleRate, audioOutput.getCurrentTimeSec());

    const outputTimeSec = this.clickTimesSec[this.results.length];
    if (outputTimeSec === undefined) return false;
    const startSec = this.clock.getCapturePositionSec(outputTimeSec);
    if (this.clock.getCapturedSec() < startSec + MAX_ROUND_TRIP_SEC) return false;

    const { onsetSec, noiseLevel } = findClick(audioDsp, extractWindow(this.buffers, startSec));
    const captureSec = onsetSec === null ? null : startSec + onsetSec;
    this.results.push({ outputTimeSec, captureSec, noiseLevel });
    return true;
  }

  /** For each click that has been searched for, whether it was found. */
  getDetections(): boolean[] {
    return this.results.map(({ captureSec }) => captureSec !== null);
  }

  /** Returns the round trip in seconds, or why there is none. Call it after the last click. */
  getResult(): number | MeasurementFailure {
    const roundTripsSec = this.results.flatMap(({ outputTimeSec, captureSec }) =>
      captureSec === null ? [] : [captureSec - this.clock.getCapturePositionSec(outputTimeSec)],
    );
    const medianSec = getMedian(roundTripsSec);
    const agreeingCount = roundTripsSec.filter(
      (roundTripSec) => Math.abs(roundTripSec - medianSec) <= AGREEMENT_TOLERANCE_SEC,
    ).length;
    if (agreeingCount >= MIN_AGREEING_COUNT) return Math.max(0, medianSec);
    if (getMedian(this.results.map(({ noiseLevel }) => noiseLevel)) > NOISY_LEVEL) return 'noisy';
    return roundTripsSec.length < MIN_AGREEING_COUNT ? 'tooQuiet' : 'inconsistent';
  }
}
