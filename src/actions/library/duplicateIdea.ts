import { requireIdeaCapacity } from '@/src/actions/billing/entitlementGates';
import { reportError, showNotice } from '@/src/actions/notices';
import { createUuid } from '@/src/domain/ids';
import { copyIdeaWithId } from '@/src/domain/library/ideaCopy';
import { joinUri } from '@/src/services/FileSystem';
import type { Runtime } from '@/src/state/runtime';
import { copyIdeaMedia } from '@/src/storage/copyIdeaMedia';
import { getStagingDirectory } from '@/src/storage/libraryLayout';

import { addStagedIdea, assignUniqueName } from './createIdea';
import { getIdea } from './updateIdea';

/** Adds an independent copy with the same date, which the feed lists just before the original. */
export async function duplicateIdea(runtime: Runtime, ideaId: string): Promise<void> {
  if (!(await requireIdeaCapacity(runtime))) return;
  const { fileSystem } = runtime.services;
  const original = getIdea(runtime, ideaId);
  const copyId = createUuid(new Date(Date.parse(original.createdAt) + 1));
  const stagedDirectory = joinUri(getStagingDirectory(fileSystem), copyId);
  showNotice(runtime, 'Duplicating…');
  try {
    await copyIdeaMedia(fileSystem, original, stagedDirectory);
    // Another idea can have reached the limit during the copy.
    if (!(await requireIdeaCapacity(runtime))) return fileSystem.remove(stagedDirectory);
    const copy = assignUniqueName(runtime, copyIdeaWithId(original, copyId));
    addStagedIdea(runtime, copy, stagedDirectory);
    showNotice(runtime, `Saved as “${copy.name}”`);
  } catch (error) {
    fileSystem.remove(stagedDirectory);
    reportError(runtime, "This idea couldn't be duplicated. Free up space and try again.", error);
  }
}
