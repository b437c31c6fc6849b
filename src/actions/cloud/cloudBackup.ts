import type { Idea } from '@/common/ideaSchema';
import { waitForLibrary } from '@/src/actions/library/waitForLibrary';
import { showNotice } from '@/src/actions/notices';
import { restoreBackup } from '@/src/actions/transfer/restoreBackup';
import { runTransfer, runTransferFlow } from '@/src/actions/transfer/runTransfer';
import { describeTransferError } from '@/src/actions/transfer/transferErrors';
import type { RestoreSource } from '@/src/archive/RestoreSource';
import type { TaskControl } from '@/src/domain/tasks/blockTask';
import { forEachWeighted } from '@/src/domain/tasks/weightedSteps';
import { listStoredIdeas } from '@/src/state/libraryStore';
import type { Runtime } from '@/src/state/runtime';
import { hasStatus, isApiError, logApiFailure, type Connection } from '@/src/sync/apiRequest';
import { createRestoreItem, downloadFiles, type RemoteFile } from '@/src/sync/cloudRestoreSource';
import { fetchBackupFolders, fetchBackupVersions, putBackupFolders } from '@/src/sync/ideaApi';
import { fetchLatestDocuments } from '@/src/sync/latestDocuments';

import { listDeletedVersions, sendDeletions } from './remoteDeletions';
import { sendIdea } from './sendIdea';
import { runWithSession } from './session';

export type CloudBackupResult = {
  uploadedCount: number;
  /** Ideas of which another phone has backed up a later version. That version stays. */
  outdatedNames: string[];
  /** Ideas that could not be read or that the server refused. */
  failures: { name: string; message: string }[];
};

function describeError(error: unknown): string {
  return isApiError(error) ? error.message : describeTransferError(error);
}

/** Resolves to null if the task fails or is cancelled. */
function runCloudTransfer<Result>(
  runtime: Runtime,
  { title, failureTitle }: { title: string; failureTitle: string },
  task: (runtime: Runtime, connection: Connection, control: TaskControl) => Promise<Result>,
): Promise<Result | null> {
  return runTransfer(
    runtime,
    { title, describeFailure: (error) => ({ title: failureTitle, message: describeError(error) }) },
    (control) =>
      runWithSession(runtime, async (session) => {
        const connection = { ...session, signal: control.signal };
        await waitForLibrary(runtime);
        await sendDeletions(runtime, connection, 'backup');
        return task(runtime, connection, control);
      }),
  );
}

/** Seconds of audio that are not uploaded yet, plus one for the document. */
function estimateUploadWeight({ audioFiles }: Idea): number {
  const newFiles = audioFiles.filter((file) => file.remoteKey === null);
  return newFiles.reduce((sum, file) => sum + file.durationSec * file.channels, 1);
}

async function uploadLibrary(
  runtime: Runtime,
  connection: Connection,
  control: TaskControl,
): Promise<CloudBackupResult> {
  const library = runtime.libraryStore.getState();
  // The server keeps a deleted folder until its ideas have been sent without it.
  const remoteFolders = await putBackupFolders(connection, library.folders);
  const deletedFolderIds = new Set<string | null>(remoteFolders.map(({ id }) => id));
  for (const { id } of library.folders) deletedFolderIds.delete(id);

  const versions = await fetchBackupVersions(connection);
  const remoteTimesMs = new Map(versions.map(({ id, updatedAt }) => [id, Date.parse(updatedAt)]));
  const getLeadMs = ({ id, updatedAt }: Idea): number =>
    Date.parse(updatedAt) - (remoteTimesMs.get(id) ?? -Infinity);
  const ideas = listStoredIdeas(library);
  const dueIdeas = ideas.filter(
    (idea) => getLeadMs(idea) > 0 || (getLeadMs(idea) === 0 && deletedFolderIds.has(idea.folderId)),
  );

  const failures: CloudBackupResult['failures'] = [];
  await forEachWeighted(dueIdeas, estimateUploadWeight, control, (idea, { onProgress }) =>
    sendIdea(runtime, connection, 'backup', idea, onProgress).catch((error: unknown) => {
      const concernsAllIdeas = isApiError(error) && !hasStatus(error, 400, 413, 422);
      if (concernsAllIdeas || control.signal?.aborted) throw error;
      logApiFailure(error);
      failures.push({ name: idea.name, message: describeError(error) });
    }),
  );
  if (deletedFolderIds.size > 0) await putBackupFolders(connection, library.folders);

  if (failures.length === 0) {
    runtime.accountStore.setState({ lastBackupAt: new Date().toISOString() });
  }
  const outdatedNames = ideas.filter((idea) => getLeadMs(idea) < 0).map((idea) => idea.name);
  return { uploadedCount: dueIdeas.length - failures.length, outdatedNames, failures };
}

/** Uploads what the cloud backup lacks. Resolves to null if that fails or is cancelled. */
export function createCloudBackup(runtime: Runtime): Promise<CloudBackupResult | null> {
  const titles = { title: 'Backing up to the cloud', failureTitle: 'Backup failed' };
  return runTransferFlow(runtime, () => runCloudTransfer(runtime, titles, uploadLibrary));
}

async function fetchRestoreSource(
  runtime: Runtime,
  connection: Connection,
): Promise<RestoreSource> {
  function stageFiles(files: RemoteFile[], directory: string, control: TaskControl): Promise<void> {
    return runWithSession(runtime, (session) => {
      const context = { ...runtime.services, connection: { ...session, signal: control.signal } };
      return downloadFiles(context, files, directory, control);
    });
  }

  const documents = await fetchLatestDocuments(connection, listDeletedVersions(runtime));
  const items = documents.map((document) => createRestoreItem(document, stageFiles));
  return { folders: await fetchBackupFolders(connection), items };
}

/** Adds the backed-up and the synced ideas, and the folders, by the rule of `restoreBackup`. */
export function restoreCloudBackup(runtime: Runtime): Promise<void> {
  const titles = { title: 'Finding your backup', failureTitle: 'Restore failed' };
  return runTransferFlow(runtime, async () => {
    const source = await runCloudTransfer(runtime, titles, fetchRestoreSource);
    if (source?.items.length === 0) showNotice(runtime, 'This account has no cloud backup yet');
    else if (source) await restoreBackup(runtime, source, describeError);
  });
}
