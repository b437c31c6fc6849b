import { isIncomingFileUrl } from '@/src/services/IncomingFiles';

type SystemLink = { path: string; initial: boolean };

/**
 * A file's URL is not a route. The `IncomingFiles` service queues the file, and returning null
 * keeps the current screen, where a take can be running.
 */
export function redirectSystemPath({ path, initial }: SystemLink): string | null {
  if (!isIncomingFileUrl(path)) return path;
  return initial ? '/' : null;
}
