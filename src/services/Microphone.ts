/** `undetermined` means that the system has not asked the user yet, or will ask again. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** Mono samples. The rate and the length can differ from one buffer to the next. */
export type InputBuffer = { samples: Float32Array; sampleRate: number };

export type MicrophoneListener = {
  /** Must not throw: the audio library swallows exceptions. */
  onBuffer(buffer: InputBuffer): void;
  /** Capture has failed and delivers no more buffers. */
  onError(error: Error): void;
};

export interface Microphone {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Delivers gapless buffers of about 50 ms, without voice processing, until `stop`. */
  start(listener: MicrophoneListener): Promise<void>;
  /** Delivers the remaining buffers, then releases the microphone. Does nothing when stopped. */
  stop(): Promise<void>;
}
