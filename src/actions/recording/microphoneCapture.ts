import type { MicrophoneListener } from '@/src/services/Microphone';
import type { Runtime } from '@/src/state/runtime';

/** Saves a running bubble take, then starts the microphone. Call `stopCapture` even if it rejects. */
export async function startCapture(runtime: Runtime, listener: MicrophoneListener): Promise<void> {
  const { bubble, microphone, wakeLock } = runtime.services;
  wakeLock.acquire();
  await bubble?.setSuspended(true);
  await runtime.audioHardware.acquire('record');
  await microphone.start(listener);
}

export function resumeBubble({ services }: Runtime): void {
  services.bubble
    ?.setSuspended(false)
    .catch((error: unknown) => console.warn('Resuming the bubble failed', error));
}

/** Delivers the last buffers, and releases what `startCapture` acquired. Never rejects. */
export async function stopCapture(runtime: Runtime): Promise<void> {
  await runtime.services.microphone
    .stop()
    .catch((error: unknown) => console.warn('Stopping the microphone failed', error));
  runtime.services.wakeLock.release();
  runtime.audioHardware.scheduleRelease();
  resumeBubble(runtime);
}
