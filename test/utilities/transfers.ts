import { createZipBackup } from '@/src/actions/transfer/createZipBackup';
import { pickAndOpenFile } from '@/src/actions/transfer/openFile';
import type { Answer } from '@/src/state/transferStore';

import { createFakeServices } from '../fakes/createFakeServices';
import { launchRuntime } from './launchRuntime';

/** Starts the app without screens, on real timers. Questions get `answers`, and then `confirm`. */
export async function launchPhone(services = createFakeServices(), answers: Answer[] = []) {
  const phone = await launchRuntime(services);
  jest.useRealTimers();
  phone.runtime.transferStore.subscribe(({ dialog }) => {
    if (dialog?.kind === 'question') dialog.submitAnswer(answers.shift() ?? 'confirm');
  });
  return phone;
}

export type Phone = Awaited<ReturnType<typeof launchPhone>>;

/** Picks the file with the feed's import button. Returns the dialog that is shown afterwards. */
export async function openBytes({ runtime, services }: Phone, bytes: Uint8Array, name = 'file') {
  services.filePicker.queueFile(name, bytes);
  await pickAndOpenFile(runtime, 'audio');
  return runtime.transferStore.getState().dialog as any;
}

export async function createBackupBytes({ runtime, services }: Phone) {
  await createZipBackup(runtime);
  return services.shareSheet.sharedFiles.at(-1)!.bytes;
}

/** Presses Cancel once a transfer's progress reaches `minProgress`. */
export function cancelAtProgress({ runtime }: Phone, minProgress: number) {
  runtime.transferStore.subscribe(({ dialog }) => {
    if (dialog?.kind === 'progress' && (dialog.progress ?? 0) >= minProgress) dialog.cancelTask();
  });
}
