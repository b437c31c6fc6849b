import { pausePlayback } from '@/src/actions/audio/playback';
import { reportError } from '@/src/actions/notices';
import type { PickedFile } from '@/src/services/FilePicker';
import type { Runtime } from '@/src/state/runtime';

/**
 * Plays the file of the current import until it ends, the import fails or is discarded, or the
 * returned function is called. `onStopped` runs once, in each of those cases.
 */
export function auditionImport(
  runtime: Runtime,
  file: PickedFile,
  onStopped: () => void,
): () => void {
  const { filePlayer } = runtime.services;
  let isStopped = false;

  const unsubscribe = runtime.importStore.subscribe(({ status }) => {
    if (status === 'idle' || status === 'failed') stopAudition();
  });

  function stopAudition(): void {
    if (isStopped) return;
    isStopped = true;
    unsubscribe();
    filePlayer.stop();
    runtime.audioHardware.scheduleRelease();
    onStopped();
  }

  async function playFile(): Promise<void> {
    pausePlayback(runtime);
    await runtime.audioHardware.acquire('playback');
    if (!isStopped) await filePlayer.play(file.uri, stopAudition);
  }

  playFile().catch((error: unknown) => {
    if (!isStopped) reportError(runtime, "The beat can't be played right now. Try again.", error);
    stopAudition();
  });
  return stopAudition;
}
