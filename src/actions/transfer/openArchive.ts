import { format } from 'date-fns/format';

import { requireIdeaCapacity } from '@/src/actions/billing/entitlementGates';
import { assignUniqueName } from '@/src/actions/library/createIdea';
import { waitForLibrary } from '@/src/actions/library/waitForLibrary';
import { extractMedia } from '@/src/archive/extractMedia';
import { InvalidArchiveError } from '@/src/archive/InvalidArchiveError';
import type { BackupManifest, PackManifest } from '@/src/archive/manifests';
import { listMediaFiles } from '@/src/archive/mediaFiles';
import { createPackIdea } from '@/src/archive/packIdea';
import { withArchive, type ZipDirectory } from '@/src/archive/readArchive';
import { validateIdea } from '@/src/archive/validateIdea';
import { createZipRestoreSource } from '@/src/archive/zipRestoreSource';
import { formatCount } from '@/src/domain/text/quantities';
import type { Runtime } from '@/src/state/runtime';
import type { DialogText } from '@/src/state/transferStore';

import { addTransferredIdea } from './addTransferredIdea';
import { restoreBackup } from './restoreBackup';
import { askQuestion, runTransfer, showTransferFailure } from './runTransfer';
import { describeTransferError } from './transferErrors';

export type ArchiveKind = 'pack' | 'backup';

function describeArchiveFailure(kind: ArchiveKind, error: unknown): DialogText {
  const isNewer = error instanceof InvalidArchiveError && error.reason === 'newerFormat';
  return {
    title: isNewer ? 'Update Sixteens to open this' : `This ${kind} can't be opened`,
    message: describeTransferError(error),
  };
}

async function openPack(
  runtime: Runtime,
  root: ZipDirectory,
  manifest: PackManifest,
): Promise<string | null> {
  validateIdea(manifest.idea);
  await waitForLibrary(runtime);
  if (!(await requireIdeaCapacity(runtime))) {
    const message = 'A pack opens as a new idea. Delete an idea or get Pro, then open it again.';
    const dialog = { kind: 'failure', title: 'Idea limit reached', message } as const;
    runtime.transferStore.setState({ dialog });
    return null;
  }

  const folderId = runtime.libraryStore.getState().selectedFolderId;
  const idea = assignUniqueName(runtime, { ...createPackIdea(manifest.idea, true), folderId });
  const options = {
    title: 'Opening pack',
    message: manifest.idea.name,
    describeFailure: (error: unknown) => describeArchiveFailure('pack', error),
  };
  return runTransfer(runtime, options, async (control) => {
    await addTransferredIdea(runtime, idea, (directory) =>
      extractMedia(runtime.services.fileSystem, root, listMediaFiles(idea), directory, control),
    );
    return idea.id;
  });
}

async function openBackup(
  runtime: Runtime,
  root: ZipDirectory,
  manifest: BackupManifest,
): Promise<void> {
  const { ideas, createdAt, partNumber, partCount } = manifest;
  const contents = `${formatCount(ideas.length, 'idea')} from ${format(createdAt, 'd MMM yyyy')}`;
  const answer = await askQuestion(runtime, {
    title: partCount > 1 ? `Restore part ${partNumber} of ${partCount}?` : 'Restore this backup?',
    message: `${contents}. Nothing on this phone is replaced.`,
    confirmLabel: 'Restore',
  });
  if (answer !== 'confirm') return;
  await restoreBackup(runtime, createZipRestoreSource(runtime.services.fileSystem, root, manifest));
}

/**
 * Opens a pack or restores a backup, whichever the file is. `expectedKind` only words the failure
 * for a file too damaged to tell. Resolves to the id of a pack's new idea, or else to null.
 */
export async function openArchive(
  runtime: Runtime,
  uri: string,
  expectedKind: ArchiveKind,
): Promise<string | null> {
  try {
    return await withArchive(runtime.services, uri, async (root, manifest) => {
      if (manifest.kind === 'pack') return openPack(runtime, root, manifest);
      await openBackup(runtime, root, manifest);
      return null;
    });
  } catch (error) {
    showTransferFailure(runtime, describeArchiveFailure(expectedKind, error), error);
    return null;
  }
}
