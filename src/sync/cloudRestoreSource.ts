import { remoteIdeaSchema, type RemoteIdea } from '@/common/api/ideas';
import { parseRemoteKey, type FileDigest } from '@/common/api/media';
import { parseVersionedJson } from '@/common/manifest';
import { InvalidArchiveError } from '@/src/archive/InvalidArchiveError';
import type { RestoreItem } from '@/src/archive/RestoreSource';
import type { TaskControl } from '@/src/domain/tasks/blockTask';
import { forEachWeighted } from '@/src/domain/tasks/weightedSteps';
import { joinUri } from '@/src/services/FileSystem';
import { writeAllOrNone } from '@/src/storage/writeAllOrNone';

import { hasStatus } from './apiRequest';
import { downloadFile, type TransferContext } from './mediaTransfer';

export type RemoteFile = FileDigest & { name: string };

type StageFiles = (files: RemoteFile[], directory: string, control: TaskControl) => Promise<void>;

function listRemoteFiles({ idea, coverKey }: RemoteIdea): RemoteFile[] {
  const files = [...idea.audioFiles, { localPath: idea.coverUri, remoteKey: coverKey }];
  return files.flatMap(({ localPath, remoteKey }) => {
    const digest = parseRemoteKey(remoteKey);
    return localPath && digest ? [{ ...digest, name: localPath }] : [];
  });
}

function countBytes(files: RemoteFile[]): number {
  return files.reduce((sum, file) => sum + file.byteCount, 0);
}

/** Rejects with `InvalidArchiveError` if the server has lost or damaged one of the files. */
export function downloadFiles(
  context: TransferContext,
  files: RemoteFile[],
  directory: string,
  control: TaskControl,
): Promise<void> {
  async function downloadVerified(file: RemoteFile, { onProgress }: TaskControl): Promise<void> {
    const uri = joinUri(directory, file.name);
    const isIntact = await downloadFile(context, file, uri, onProgress).catch((error: unknown) => {
      if (hasStatus(error, 404, 416)) return false;
      throw error;
    });
    if (!isIntact) throw new InvalidArchiveError(`${file.name} is missing or has a wrong MD5`);
  }

  const uris = files.map(({ name }) => joinUri(directory, name));
  return writeAllOrNone(context.fileSystem, uris, countBytes(files), () =>
    forEachWeighted(files, (file) => file.byteCount, control, downloadVerified),
  );
}

/** An unreadable `document` fails only its own item, so the rest of the backup is restored. */
export function createRestoreItem(document: unknown, stageFiles: StageFiles): RestoreItem {
  const result = parseVersionedJson(JSON.stringify(document), remoteIdeaSchema);
  if (result.status !== 'valid') {
    const reason = result.status === 'newerFormat' ? 'newerFormat' : 'damaged';
    const error = new InvalidArchiveError(`the document's status is ${result.status}`, reason);
    return { name: 'Unknown idea', byteCount: 0, loadIdea: () => Promise.reject(error) };
  }

  const { idea } = result.value;
  const files = listRemoteFiles(result.value);
  return {
    name: idea.name,
    byteCount: countBytes(files),
    loadIdea: async () => ({
      idea: { ...idea, syncState: 'local' },
      fileNames: files.map((file) => file.name),
      stageFiles: (directory, control) => stageFiles(files, directory, control),
    }),
  };
}
