import { format } from 'date-fns/format';

import type { Idea } from '@/common/ideaSchema';
import { waitForLibrary } from '@/src/actions/library/waitForLibrary';
import { reportError } from '@/src/actions/notices';
import {
  createBackupItem,
  MAX_PART_BYTES,
  planBackupParts,
  type BackupItem,
} from '@/src/archive/planBackup';
import type { TaskControl } from '@/src/domain/tasks/blockTask';
import { forEachWeighted } from '@/src/domain/tasks/weightedSteps';
import { formatNameList } from '@/src/domain/text/nameList';
import { formatCount } from '@/src/domain/text/quantities';
import { clampValue } from '@/src/domain/units';
import { getOutputDirectory, removeOldExports } from '@/src/export/exportFiles';
import { writeZip, ZIP_FILE_TYPE, type ZipEntry } from '@/src/export/zip/writeZip';
import { joinUri } from '@/src/services/FileSystem';
import { listStoredIdeas } from '@/src/state/libraryStore';
import type { Runtime } from '@/src/state/runtime';
import type { Answer, DialogText } from '@/src/state/transferStore';

import { askQuestion, runTransfer, runTransferFlow } from './runTransfer';
import { describeTransferError } from './transferErrors';

const TITLE = 'Making your backup';
/** One part exists at a time, so smaller parts let a nearly full phone make a backup. */
const PART_SHARE_OF_FREE_SPACE = 0.8;
const MIN_PART_BYTES = 200e6;

export type ZipBackupResult = {
  ideaCount: number;
  byteCount: number;
  partCount: number;
  lastPartUri: string;
  /** Ideas that are in the backup without some of their files. */
  incompleteNames: string[];
  /** Ideas that are over a limit or could not be read. */
  omittedNames: string[];
};

function describeFailure(error: unknown): DialogText {
  return { title: 'Backup failed', message: describeTransferError(error) };
}

async function planBackup(
  runtime: Runtime,
  signal: TaskControl['signal'],
): Promise<{ items: BackupItem[]; parts: ZipEntry[][]; omittedNames: string[] }> {
  const { fileSystem } = runtime.services;
  await waitForLibrary(runtime);
  const library = runtime.libraryStore.getState();
  const items: BackupItem[] = [];
  const omittedNames: string[] = [];
  function addItem(idea: Idea): void {
    try {
      items.push(createBackupItem(fileSystem, idea));
    } catch (error) {
      console.warn(`Backing up idea ${idea.id} failed`, error);
      omittedNames.push(idea.name);
    }
  }
  await forEachWeighted(listStoredIdeas(library), () => 1, { signal }, addItem);
  if (items.length === 0) throw new Error('no idea of the library can be backed up');

  removeOldExports(fileSystem, 0);
  const usableBytes = fileSystem.getAvailableBytes() * PART_SHARE_OF_FREE_SPACE;
  const maxPartBytes = clampValue(usableBytes, MIN_PART_BYTES, MAX_PART_BYTES);
  return { items, parts: planBackupParts(items, library.folders, maxPartBytes), omittedNames };
}

async function confirmOmissions(runtime: Runtime, omittedNames: string[]): Promise<boolean> {
  if (omittedNames.length === 0) return true;
  const answer = await askQuestion(runtime, {
    title: `Back up without ${formatCount(omittedNames.length, 'idea')}?`,
    message: `Too large or unreadable: ${formatNameList(omittedNames)}`,
    confirmLabel: 'Back up',
  });
  return answer === 'confirm';
}

/** Replaces the previous part. Resolves to the zip's URI, or to null if it was not written. */
function writePart(runtime: Runtime, entries: ZipEntry[], label?: string): Promise<string | null> {
  const { fileSystem } = runtime.services;
  return runTransfer(
    runtime,
    { title: TITLE, message: label, describeFailure },
    async (control) => {
      const directory = getOutputDirectory(fileSystem, 'backup');
      const suffix = label ? ` (${label})` : '';
      const uri = joinUri(
        directory,
        `Sixteens backup ${format(new Date(), 'yyyy-MM-dd')}${suffix}.zip`,
      );
      removeOldExports(fileSystem, 0);
      fileSystem.createDirectory(directory);
      await writeZip(fileSystem, uri, entries, control);
      return uri;
    },
  );
}

export function shareBackupPart(runtime: Runtime, uri: string): Promise<void> {
  return runtime.services.shareSheet.shareFile(uri, ZIP_FILE_TYPE).catch((error: unknown) => {
    reportError(runtime, "Sharing didn't open. Tap Share again to retry.", error);
  });
}

/** The share sheet does not tell whether the receiver has the file, so the user is asked. */
async function confirmPartSaved(runtime: Runtime, uri: string, label: string): Promise<boolean> {
  let answer: Answer;
  do {
    await shareBackupPart(runtime, uri);
    answer = await askQuestion(runtime, {
      title: `${label} is ready`,
      message: 'Go on once it has finished saving. The next part replaces it on this phone.',
      confirmLabel: 'Next part',
      alternativeLabel: 'Share again',
    });
  } while (answer === 'alternative');
  return answer === 'confirm';
}

/** Resolves to the URI of the last part, or to null if the backup stopped before that. */
async function writeParts(runtime: Runtime, parts: ZipEntry[][]): Promise<string | null> {
  let uri: string | null = null;
  for (const [index, entries] of parts.entries()) {
    const label = `Part ${index + 1} of ${parts.length}`;
    uri = await writePart(runtime, entries, parts.length > 1 ? label : undefined);
    if (uri === null) return null;
    if (index < parts.length - 1 && !(await confirmPartSaved(runtime, uri, label))) return null;
  }
  return uri;
}

/** Writes and shares the library as zips. Resolves to null if that fails or is cancelled. */
export function createZipBackup(runtime: Runtime): Promise<ZipBackupResult | null> {
  return runTransferFlow(runtime, async () => {
    const plan = await runTransfer(runtime, { title: TITLE, describeFailure }, ({ signal }) =>
      planBackup(runtime, signal),
    );
    if (!plan || !(await confirmOmissions(runtime, plan.omittedNames))) return null;
    const lastPartUri = await writeParts(runtime, plan.parts);
    if (!lastPartUri) return null;

    runtime.settingsStore.setState({ lastZipBackupAt: new Date().toISOString() });
    void shareBackupPart(runtime, lastPartUri);
    const { items, parts, omittedNames } = plan;
    return {
      ideaCount: items.length,
      byteCount: items.reduce((sum, item) => sum + item.byteCount, 0),
      partCount: parts.length,
      lastPartUri,
      incompleteNames: items.filter((item) => item.hasMissingFiles).map((item) => item.name),
      omittedNames,
    };
  });
}
