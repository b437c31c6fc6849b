import type { ExportJob } from '@/common/exportJobSchema';
import type { TaskControl } from '@/src/domain/tasks/blockTask';
import { throwIfAborted } from '@/src/domain/tasks/throwIfAborted';
import { joinUri } from '@/src/services/FileSystem';
import type { Services } from '@/src/services/Services';
import { getFileSize } from '@/src/storage/files';
import { getIdeaDirectory, getStagingDirectory } from '@/src/storage/libraryLayout';

import { getExportFileName, getOutputDirectory, removeOldExports } from './exportFiles';
import { EXPORT_FORMATS } from './exportFormats';
import type { ExportOptions, ExportRequest } from './ExportRequest';

export type ExportInput = ExportOptions & Pick<ExportRequest, 'idea' | 'captureStill'>;
export type ExportedFile = { uri: string; fileName: string; byteCount: number };

/** Writes the job's file into the cache directory. If it rejects, no file of the job is left. */
export async function writeExport(
  services: Services,
  { id, kind, mastered, watermark }: ExportJob,
  input: ExportInput,
  control: TaskControl,
): Promise<ExportedFile> {
  const { fileSystem } = services;
  const format = EXPORT_FORMATS[kind];
  const directory = getIdeaDirectory(fileSystem, input.idea.id);
  const workDirectory = joinUri(getStagingDirectory(fileSystem), id);
  const outputDirectory = getOutputDirectory(fileSystem, id);
  const fileName = getExportFileName(input.idea, format.fileSuffix);
  const outputUri = joinUri(outputDirectory, fileName);
  const request = { ...input, mastered, watermark, directory, workDirectory, outputUri };

  // The app that received the previous export can still be reading it.
  removeOldExports(fileSystem, 1);
  try {
    fileSystem.createDirectory(workDirectory);
    fileSystem.createDirectory(outputDirectory);
    await format.writeFile(services, request, control);
    throwIfAborted(control.signal);
    return { uri: outputUri, fileName, byteCount: getFileSize(fileSystem, outputUri) };
  } catch (error) {
    fileSystem.remove(outputDirectory);
    throw error;
  } finally {
    fileSystem.remove(workDirectory);
  }
}
