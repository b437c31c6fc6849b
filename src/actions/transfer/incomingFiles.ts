import { isRecorderBusy } from '@/src/actions/audio/playback';
import { waitForLibrary } from '@/src/actions/library/waitForLibrary';
import { reportError, showNotice } from '@/src/actions/notices';
import type { PickedFile } from '@/src/services/FilePicker';
import type { IncomingFile } from '@/src/services/IncomingFiles';
import type { Runtime } from '@/src/state/runtime';

import { openFile } from './openFile';
import { runTransfer, runTransferFlow, type TransferOptions } from './runTransfer';

const COPY_OPTIONS: TransferOptions = {
  title: 'Opening file',
  describeFailure: () => ({
    title: "This file can't be opened",
    message: 'Save it to this phone, check your free storage, and open it again.',
  }),
};

export function queueIncomingFile(runtime: Runtime, file: IncomingFile): void {
  runtime.transferStore.setState((state) => ({ incomingFiles: [...state.incomingFiles, file] }));
  if (isRecorderBusy(runtime)) showNotice(runtime, 'Your file opens after this take');
}

/** The system's copy cannot be interrupted, so after an abort it is removed once it ends. */
function copyUnlessAborted(
  runtime: Runtime,
  incomingFile: IncomingFile,
  signal: AbortSignal,
): Promise<PickedFile | null> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => resolve(null));
    incomingFile
      .copyToCache()
      .then((file) =>
        signal.aborted ? runtime.services.fileSystem.remove(file.uri) : resolve(file),
      )
      .catch(reject);
  });
}

/** Opens the oldest queued file. Resolves to the id of its new idea, or to null. */
export function openNextIncomingFile(runtime: Runtime): Promise<string | null> {
  return runTransferFlow(runtime, async () => {
    const [incomingFile, ...incomingFiles] = runtime.transferStore.getState().incomingFiles;
    if (!incomingFile) return null;
    runtime.transferStore.setState({ incomingFiles });
    const file = await runTransfer(runtime, COPY_OPTIONS, async ({ signal }) => {
      // The dialog covers this wait, so that no take can start before the file opens.
      await waitForLibrary(runtime);
      return signal.aborted ? null : copyUnlessAborted(runtime, incomingFile, signal);
    });
    return file && openFile(runtime, file, 'audio');
  }).catch((error: unknown) => {
    reportError(runtime, "That file couldn't be opened. Try again.", error);
    return null;
  });
}
