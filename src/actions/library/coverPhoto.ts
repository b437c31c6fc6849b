import { reportError } from '@/src/actions/notices';
import { createLocalId } from '@/src/domain/ids';
import { joinUri } from '@/src/services/FileSystem';
import type { PhotoSource } from '@/src/services/Photos';
import type { Runtime } from '@/src/state/runtime';
import { getIdeaDirectory } from '@/src/storage/libraryLayout';

import { getIdea, updateIdea } from './updateIdea';

/** The width of an exported video. */
const COVER_SIDE_PX = 1080;

function setCoverUri(runtime: Runtime, ideaId: string, coverUri: string | null): void {
  const { fileSystem } = runtime.services;
  const previousUri = getIdea(runtime, ideaId).coverUri;
  const isSaved = updateIdea(runtime, ideaId, (idea) => ({ ...idea, coverUri }));
  if (isSaved && previousUri !== null) {
    fileSystem.remove(joinUri(getIdeaDirectory(fileSystem, ideaId), previousUri));
  }
}

/** A draft has no directory for the photo until it is saved. */
function saveIfDraft(runtime: Runtime, ideaId: string): void {
  if (runtime.libraryStore.getState().draftIdeaId !== ideaId) return;
  runtime.ideaRepository.saveIdea(getIdea(runtime, ideaId));
  runtime.libraryStore.setState({ draftIdeaId: null });
}

/** Stores a scaled copy, without metadata, of the photo that the user picks or takes. */
export async function chooseCoverPhoto(
  runtime: Runtime,
  ideaId: string,
  source: PhotoSource,
): Promise<void> {
  const { fileSystem, photos } = runtime.services;
  try {
    const pickedUri = await photos.pickPhoto(source);
    if (pickedUri === null) return;
    const jpegUri = await photos
      .createSquareJpeg(pickedUri, COVER_SIDE_PX)
      .finally(() => fileSystem.remove(pickedUri));
    // Image caches and uploads identify a photo by its name, so each photo gets a new one.
    const coverUri = `cover-${createLocalId()}.jpg`;
    saveIfDraft(runtime, ideaId);
    fileSystem.move(jpegUri, joinUri(getIdeaDirectory(fileSystem, ideaId), coverUri));
    setCoverUri(runtime, ideaId, coverUri);
  } catch (error) {
    reportError(runtime, "That photo couldn't be used. Try another one.", error);
  }
}

export function removeCoverPhoto(runtime: Runtime, ideaId: string): void {
  setCoverUri(runtime, ideaId, null);
}
