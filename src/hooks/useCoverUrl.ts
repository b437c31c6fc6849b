import type { Idea } from '@/common/ideaSchema';
import { joinUri } from '@/src/services/FileSystem';
import { getIdeaDirectory } from '@/src/storage/libraryLayout';

import { useRuntime } from './useRuntime';

/** The URL from which an image view loads the cover photo, or null if the idea has none. */
export function useCoverUrl({ id, coverUri }: Pick<Idea, 'id' | 'coverUri'>): string | null {
  const { fileSystem, photos } = useRuntime().services;
  if (coverUri === null) return null;
  return photos.getImageUrl(joinUri(getIdeaDirectory(fileSystem, id), coverUri));
}
