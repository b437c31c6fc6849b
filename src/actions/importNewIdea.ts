import type { Runtime } from '@/src/state/runtime';

import { requireIdeaCapacity } from './entitlementGates';
import { createIdeaFromImport, pickAndImportAudio } from './importAudio';

/** Opens the picker and saves its file as a new idea. Resolves to its id, or to null. */
export async function importNewIdea(runtime: Runtime): Promise<string | null> {
  if (!(await requireIdeaCapacity(runtime))) return null;
  return (await pickAndImportAudio(runtime)) && createIdeaFromImport(runtime);
}
