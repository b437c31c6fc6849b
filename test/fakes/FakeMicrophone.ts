import type {
  InputBuffer,
  Microphone,
  MicrophoneListener,
  PermissionStatus,
} from '@/src/services/Microphone';

import { createSineSignal, type Signal } from '../utilities/signals';

const BUFFER_FRAME_COUNT = 2048;

/** A microphone that samples `signal` on the output's clock. */
export class FakeMicrophone implements Microphone {
  permission: PermissionStatus = 'undetermined';
  /** What the user answers to the system prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  sampleRate = 44_100;
  signal: Signal = createSineSignal(220, 0.25);
  /** Returns how long after its capture the next buffer is delivered. */
  getDeliveryDelaySec = () => 0;

  private listener: MicrophoneListener | null = null;
  private capturedUntilSec = 0;
  private pendingBuffers: { buffer: InputBuffer; deliveryTimeSec: number }[] = [];

  constructor(private readonly getTimeSec: () => number) {}

  get isCapturing() {
    return this.listener !== null;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async start(listener: MicrophoneListener) {
    if (this.listener) throw new Error('start was called while the microphone is capturing');
    if (this.permission !== 'granted') throw new Error(`permission is ${this.permission}`);
    this.listener = listener;
    this.capturedUntilSec = this.getTimeSec();
  }

  async stop() {
    if (!this.listener) return;
    this.captureBuffers();
    const frameCount = Math.round((this.getTimeSec() - this.capturedUntilSec) * this.sampleRate);
    if (frameCount > 0) this.captureBuffer(frameCount);
    this.deliverCallbacks(Infinity);
    this.listener = null;
  }

  emitError(error: Error) {
    this.listener?.onError(error);
  }

  captureBuffers() {
    if (!this.listener) return;
    while (
      this.capturedUntilSec + BUFFER_FRAME_COUNT / this.sampleRate <=
      this.getTimeSec() + 1e-9
    ) {
      this.captureBuffer(BUFFER_FRAME_COUNT);
    }
  }

  deliverCallbacks(timeSec = this.getTimeSec()) {
    while (this.pendingBuffers[0]?.deliveryTimeSec <= timeSec + 1e-9) {
      this.listener?.onBuffer(this.pendingBuffers.shift()!.buffer);
    }
  }

  private captureBuffer(frameCount: number) {
    const { sampleRate, signal, capturedUntilSec } = this;
    const samples = new Float32Array(frameCount).map((_, index) =>
      signal(capturedUntilSec + index / sampleRate),
    );
    this.capturedUntilSec += frameCount / sampleRate;
    const deliveryTimeSec = this.capturedUntilSec + this.getDeliveryDelaySec();
    this.pendingBuffers.push({ buffer: { samples, sampleRate }, deliveryTimeSec });
  }
}
