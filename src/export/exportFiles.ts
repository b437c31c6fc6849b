import type { Idea } from '@/common/ideaSchema';
import { sanitizeFileName } from '@/src/domain/text/fileNames';
import { formatBpmValue } from '@/src/domain/text/formatting';
import { joinUri, type FileSystem } from '@/src/services/FileSystem';

function getExportsDirectory(fileSystem: FileSystem): string {
  return joinUri(fileSystem.cacheDirectory, 'exports');
}

/** `suffix` ends with the extension. */
export function getExportFileName(idea: Pick<Idea, 'name' | 'bpm'>, suffix: string): string {
  return `${sanitizeFileName(idea.name)} ${formatBpmValue(idea.bpm)}bpm${suffix}`;
}

/** Each job has a directory of its own. Their names sort by time. */
export function getOutputDirectory(fileSystem: FileSystem, jobId: string): string {
  return joinUri(getExportsDirectory(fileSystem), `${Date.now()}-${jobId}`);
}

/** Removes all but the newest `keptCount` exports. */
export function removeOldExports(fileSystem: FileSystem, keptCount: number): void {
  const directory = getExportsDirectory(fileSystem);
  for (const name of fileSystem.listDirectory(directory).sort().reverse().slice(keptCount)) {
    fileSystem.remove(joinUri(directory, name));
  }
}
