import { requireIdeaCapacity } from '@/src/actions/billing/entitlementGates';
import { PACK_EXTENSION } from '@/src/archive/packFileType';
import { hasZipSignature } from '@/src/archive/readArchive';
import { findAudioStream } from '@/src/audio/import/findAudioStream';
import type { PickedFile } from '@/src/services/FilePicker';
import type { FileHandle } from '@/src/services/FileSystem';
import type { Runtime } from '@/src/state/runtime';
import { withFile } from '@/src/storage/files';

import { createIdeaFromImport, importPickedFile, pickFile } from './audioImport';
import { openArchive, type ArchiveKind } from './openArchive';
import { runTransferFlow } from './runTransfer';

type FileKind = ArchiveKind | 'audio';

function hasAudioSignature(file: FileHandle): boolean {
  try {
    return findAudioStream(file) !== null;
  } catch {
    // A damaged WAV or AIFF header, which the import reports.
    return true;
  }
}

/** The content decides. The name and `expectedKind` only pick the message for an unusable file. */
function detectFileKind(file: FileHandle, name: string, expectedKind: FileKind): FileKind {
  const assumedKind = name.toLowerCase().endsWith(`.${PACK_EXTENSION}`) ? 'pack' : expectedKind;
  if (hasZipSignature(file)) return assumedKind === 'backup' ? 'backup' : 'pack';
  return hasAudioSignature(file) ? 'audio' : assumedKind;
}

async function openAudioFile(runtime: Runtime, file: PickedFile): Promise<string | null> {
  if (!(await requireIdeaCapacity(runtime))) return null;
  return (await importPickedFile(runtime, file)) && createIdeaFromImport(runtime);
}

/**
 * Makes a new idea from a pack or an audio file, or restores a backup, then removes `file`.
 * Resolves to the id of the new idea, or to null if there is none to show.
 */
export async function openFile(
  runtime: Runtime,
  file: PickedFile,
  expectedKind: FileKind,
): Promise<string | null> {
  const { fileSystem } = runtime.services;
  try {
    const kind = withFile(fileSystem.openFile(file.uri, 'read'), (handle) =>
      detectFileKind(handle, file.name, expectedKind),
    );
    if (kind === 'audio') return await openAudioFile(runtime, file);
    return await openArchive(runtime, file.uri, kind);
  } finally {
    fileSystem.remove(file.uri);
  }
}

export function pickAndOpenFile(runtime: Runtime, expectedKind: FileKind): Promise<string | null> {
  return runTransferFlow(runtime, async () => {
    const file = await pickFile(runtime);
    return file && openFile(runtime, file, expectedKind);
  });
}
