import type { Idea } from '@/common/ideaSchema';
import { assignUniqueName } from '@/src/actions/library/createIdea';
import { mergeFolders } from '@/src/actions/library/folders';
import { waitForLibrary } from '@/src/actions/library/waitForLibrary';
import { InvalidArchiveError } from '@/src/archive/InvalidArchiveError';
import { isSameIdea } from '@/src/archive/isSameIdea';
import { listIntactFileNames } from '@/src/archive/mediaFiles';
import type { RestorableIdea, RestoreItem, RestoreSource } from '@/src/archive/RestoreSource';
import { createUuid } from '@/src/domain/ids';
import { copyIdeaWithId } from '@/src/domain/library/ideaCopy';
import type { TaskControl } from '@/src/domain/tasks/blockTask';
import { forEachWeighted } from '@/src/domain/tasks/weightedSteps';
import { formatCount } from '@/src/domain/text/quantities';
import type { Runtime } from '@/src/state/runtime';
import type { RestoreOutcome, RestoreSummary } from '@/src/state/transferStore';
import { getIdeaDirectory } from '@/src/storage/libraryLayout';

import { addTransferredIdea } from './addTransferredIdea';
import { runTransfer, runTransferFlow, type TransferOptions } from './runTransfer';
import { describeTransferError } from './transferErrors';

const CANCELLED_MESSAGE = 'Restore the same backup again to get the rest.';

/** An idea that has lost a file on this phone does not stand for one that the backup has whole. */
function isInLibrary(runtime: Runtime, { idea, fileNames }: RestorableIdea): boolean {
  const { fileSystem } = runtime.services;
  return Object.values(runtime.libraryStore.getState().ideas).some((local) => {
    if (!isSameIdea(local, idea)) return false;
    const directory = getIdeaDirectory(fileSystem, local.id);
    const localFileNames = new Set(listIntactFileNames(fileSystem, directory, local));
    return fileNames.every((name) => localFileNames.has(name));
  });
}

function createCopy(runtime: Runtime, idea: Idea): Idea {
  return assignUniqueName(runtime, copyIdeaWithId(idea, createUuid(new Date(idea.createdAt))));
}

async function restoreItem(
  runtime: Runtime,
  item: RestoreItem,
  folderIds: Map<string, string>,
  control: TaskControl,
): Promise<RestoreOutcome> {
  const { fileSystem } = runtime.services;
  const restorable = await item.loadIdea();
  const { id, folderId, deletedAt } = restorable.idea;
  // The directory also exists for an idea that is unreadable, and so not in the store.
  const isIdTaken = fileSystem.exists(getIdeaDirectory(fileSystem, id));
  // Without the id check, a restored duplicate would stand for its original.
  if (isIdTaken && isInLibrary(runtime, restorable)) return 'skipped';

  const idea = {
    ...restorable.idea,
    folderId: (folderId && folderIds.get(folderId)) ?? null,
    // Its time in Recently Deleted starts again. Otherwise it could expire at once.
    deletedAt: deletedAt && new Date().toISOString(),
  };
  await addTransferredIdea(runtime, isIdTaken ? createCopy(runtime, idea) : idea, (directory) =>
    restorable.stageFiles(directory, control),
  );
  if (deletedAt !== null) return 'addedAsDeleted';
  return isIdTaken ? 'copied' : 'added';
}

/** Rethrows an error that does not concern one idea alone. */
function getFailureOutcome(item: RestoreItem, error: unknown): RestoreOutcome {
  if (!(error instanceof InvalidArchiveError)) throw error;
  console.warn(`Restoring ${item.name} failed`, error);
  return error.reason === 'newerFormat' ? 'newerFormat' : 'damaged';
}

async function restoreSource(
  runtime: Runtime,
  { folders, items }: RestoreSource,
  describeError: (error: unknown) => string,
  control: TaskControl,
): Promise<RestoreSummary> {
  await waitForLibrary(runtime);
  const previousFolderCount = runtime.libraryStore.getState().folders.length;
  const folderIds = mergeFolders(runtime, folders);
  const addedFolderCount = runtime.libraryStore.getState().folders.length - previousFolderCount;

  const results: RestoreSummary['results'] = [];
  async function runStep(item: RestoreItem, itemControl: TaskControl): Promise<void> {
    const outcome = await restoreItem(runtime, item, folderIds, itemControl).catch(
      (error: unknown) => getFailureOutcome(item, error),
    );
    results.push({ name: item.name, outcome });
  }

  const summary = { results, ideaCount: items.length, addedFolderCount };
  try {
    await forEachWeighted(items, (item) => item.byteCount, control, runStep);
    return { ...summary, stopMessage: null };
  } catch (error) {
    if (control.signal?.aborted) return { ...summary, stopMessage: CANCELLED_MESSAGE };
    console.warn('The restore stopped', error);
    return { ...summary, stopMessage: describeError(error) };
  }
}

/**
 * Adds the folders and ideas of `source` that the library lacks, then shows a summary. It never
 * overwrites: an idea that differs from the library's is added as a copy. No idea limit applies.
 */
export function restoreBackup(
  runtime: Runtime,
  source: RestoreSource,
  describeError = describeTransferError,
): Promise<void> {
  const options: TransferOptions = {
    title: 'Restoring backup',
    message: formatCount(source.items.length, 'idea'),
    describeFailure: (error) => ({ title: 'Restore failed', message: describeError(error) }),
  };
  return runTransferFlow(runtime, async () => {
    const summary = await runTransfer(runtime, options, (control) =>
      restoreSource(runtime, source, describeError, control),
    );
    if (summary) runtime.transferStore.setState({ dialog: { kind: 'restoreSummary', summary } });
  });
}
