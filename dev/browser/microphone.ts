import type { Microphone, MicrophoneListener, PermissionStatus } from '@/src/services/Microphone';

import {
  hasInputDevice,
  openGeneratedInput,
  openInputDevice,
  type InputSource,
} from './inputSources';

/** Served from dev/public/, because Metro cannot bundle an AudioWorklet module. */
const PROCESSOR_URL = '/captureProcessor.js';

type CaptureMessage = { samples: Float32Array; isLast: boolean };
type Capture = { source: InputSource; node: AudioWorkletNode; lastBuffer: Promise<void> };

/** Captures the computer's microphone, or a generated voice if the computer has none. */
export class BrowserMicrophone implements Microphone {
  private capture: Capture | null = null;

  constructor(private readonly context: AudioContext) {}

  async getPermission(): Promise<PermissionStatus> {
    if (!(await hasInputDevice())) return 'granted';
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'prompt' ? 'undetermined' : state;
  }

  async requestPermission(): Promise<'granted' | 'denied'> {
    const status = await this.getPermission();
    if (status !== 'undetermined') return status;
    try {
      (await openInputDevice(this.context)).close();
      return 'granted';
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotAllowedError') return 'denied';
      throw error;
    }
  }

  async start(listener: MicrophoneListener): Promise<void> {
    const { context } = this;
    await context.audioWorklet.addModule(PROCESSOR_URL);
    const source = (await hasInputDevice())
      ? await openInputDevice(context, () => listener.onError(new Error('The input track ended')))
      : openGeneratedInput(context);
    const node = new AudioWorkletNode(context, 'capture', {
      channelCount: 1,
      channelCountMode: 'explicit',
      numberOfOutputs: 0,
    });
    const lastBuffer = new Promise<void>((resolve) => {
      node.port.onmessage = ({ data: { samples, isLast } }: MessageEvent<CaptureMessage>) => {
        if (samples.length > 0) listener.onBuffer({ samples, sampleRate: context.sampleRate });
        if (isLast) resolve();
      };
    });
    source.node.connect(node);
    this.capture = { source, node, lastBuffer };
  }

  async stop(): Promise<void> {
    if (!this.capture) return;
    const { source, node, lastBuffer } = this.capture;
    this.capture = null;
    node.port.postMessage('stop');
    await lastBuffer;
    node.port.close();
    source.node.disconnect();
    source.close();
  }

  /** Null while stopped: a browser reports the latency of an open input only. */
  getLatencySec(): number | null {
    return this.capture?.source.latencySec ?? null;
  }
}

export const deniedMicrophone: Microphone = {
  getPermission: async () => 'denied',
  requestPermission: async () => 'denied',
  start: () => Promise.reject(new Error('The microphone permission is denied')),
  stop: async () => {},
};
