import type { Lane } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { getPlayheadSec } from '@/src/actions/audio/playback';
import { editIdea, getOpenIdea } from '@/src/actions/editor/editIdea';
import { addStagedIdea, buildNewIdea } from '@/src/actions/library/createIdea';
import { tagIdeaWithPlace } from '@/src/actions/library/placeTagging';
import { reportError, showNotice } from '@/src/actions/notices';
import { ImportError } from '@/src/audio/import/ImportError';
import { stageAudio, type StagedAudio } from '@/src/audio/import/stageAudio';
import { addAudioToLane, addBeat, adoptTempo } from '@/src/domain/arrangement/beat';
import { DEFAULT_BPM } from '@/src/domain/timing/tempo';
import type { PickedFile } from '@/src/services/FilePicker';
import { joinUri } from '@/src/services/FileSystem';
import type { Runtime } from '@/src/state/runtime';
import { hasFreeSpace } from '@/src/storage/files';
import { getIdeaDirectory } from '@/src/storage/libraryLayout';

/** Cancels the import, and removes its staged files and the picker's copy. */
export function discardImport(runtime: Runtime): void {
  const { fileSystem } = runtime.services;
  const state = runtime.importStore.getState();
  if (state.status === 'idle') return;
  runtime.importStore.setState({ status: 'idle' }, true);
  if (state.status === 'importing') state.controller.abort();
  if (state.status === 'ready') fileSystem.remove(state.staged.directory);
  fileSystem.remove(state.file.uri);
}

function describeFailure(runtime: Runtime, error: unknown): string {
  if (error instanceof ImportError) return error.message;
  console.warn('Importing audio failed', error);
  const reason = hasFreeSpace(runtime.services.fileSystem) ? 'unexpected' : 'storageFull';
  return new ImportError(reason).message;
}

function failImport(runtime: Runtime, file: PickedFile, error: unknown): void {
  const message = describeFailure(runtime, error);
  discardImport(runtime);
  runtime.importStore.setState({ status: 'failed', file, message }, true);
}

async function runImport(
  runtime: Runtime,
  file: PickedFile,
  controller: AbortController,
): Promise<StagedAudio | null> {
  const { signal } = controller;
  const setProgress = (progress: number | null): void => {
    if (signal.aborted) return;
    runtime.importStore.setState({ status: 'importing', file, progress, controller }, true);
  };

  setProgress(null);
  try {
    const staged = await stageAudio(runtime.services, file, { signal, onProgress: setProgress });
    if (signal.aborted) {
      runtime.services.fileSystem.remove(staged.directory);
      return null;
    }
    runtime.importStore.setState({ status: 'ready', file, staged }, true);
    return staged;
  } catch (error) {
    if (!signal.aborted) failImport(runtime, file, error);
    return null;
  }
}

/** Stages `file` in place of any other import. Resolves to null if it fails or is discarded. */
export function importPickedFile(runtime: Runtime, file: PickedFile): Promise<StagedAudio | null> {
  discardImport(runtime);
  const controller = new AbortController();
  // The decoder cannot be interrupted, so a discarded import cleans up without its caller waiting.
  const cancellation = new Promise<null>((resolve) =>
    controller.signal.addEventListener('abort', () => resolve(null)),
  );
  return Promise.race([runImport(runtime, file, controller), cancellation]);
}

/** Opens the picker. Resolves to null if the user cancels or the picker fails. */
export function pickFile(runtime: Runtime): Promise<PickedFile | null> {
  return runtime.services.filePicker.pickFile().catch((error: unknown) => {
    reportError(runtime, "That file couldn't be opened. Download it and try again.", error);
    return null;
  });
}

/** Opens the picker and imports its file. A cancelled picker keeps the current import. */
export async function pickAndImportAudio(runtime: Runtime): Promise<StagedAudio | null> {
  const file = await pickFile(runtime);
  return file && importPickedFile(runtime, file);
}

/**
 * Saves a new idea with the ready import as its beat, at `bpm` or else at the detected tempo.
 * Returns its id, or null if no import is ready or saving failed.
 */
export function createIdeaFromImport(runtime: Runtime, bpm?: number): string | null {
  const state = runtime.importStore.getState();
  if (state.status !== 'ready') return null;
  const { staged } = state;
  const emptyIdea = buildNewIdea(runtime, bpm ?? staged.detectedBpm ?? DEFAULT_BPM);
  const idea = addBeat(emptyIdea, staged.audioFile, staged.soundRange);
  try {
    addStagedIdea(runtime, idea, staged.directory);
  } catch (error) {
    failImport(runtime, state.file, error);
    return null;
  }
  discardImport(runtime);
  void tagIdeaWithPlace(runtime, idea.id);
  return idea.id;
}

function moveStagedFiles(runtime: Runtime, staged: StagedAudio, ideaId: string): void {
  const { fileSystem } = runtime.services;
  const ideaDirectory = getIdeaDirectory(fileSystem, ideaId);
  fileSystem.createDirectory(ideaDirectory);
  for (const name of fileSystem.listDirectory(staged.directory)) {
    fileSystem.move(joinUri(staged.directory, name), joinUri(ideaDirectory, name));
  }
}

/** Opens the picker. The import is cancelled if the idea closes or loses a lane meanwhile. */
async function importIntoOpenIdea(
  runtime: Runtime,
  addAudio: (idea: Idea, staged: StagedAudio) => Idea,
): Promise<void> {
  const { id: ideaId, lanes } = getOpenIdea(runtime);
  const staged = await pickAndImportAudio(runtime);
  const state = runtime.importStore.getState();
  if (!staged || state.status !== 'ready') return;

  const isIdeaOpen = runtime.editorStore.getState().ideaId === ideaId;
  const hasLane = ({ id }: Lane): boolean =>
    getOpenIdea(runtime).lanes.some((lane) => lane.id === id);
  if (!isIdeaOpen || !lanes.every(hasLane)) {
    discardImport(runtime);
    showNotice(runtime, 'Import cancelled');
    return;
  }
  try {
    moveStagedFiles(runtime, staged, ideaId);
  } catch (error) {
    failImport(runtime, state.file, error);
    return;
  }
  editIdea(runtime, (idea) => addAudio(idea, staged));
  discardImport(runtime);
}

/** Opens the picker, and puts its file on a lane of the open idea at the playhead. */
export function importAudioOntoLane(runtime: Runtime, laneId: string): Promise<void> {
  const playheadSec = Math.max(0, getPlayheadSec(runtime));
  return importIntoOpenIdea(runtime, (idea, staged) =>
    addAudioToLane(idea, staged, laneId, playheadSec),
  );
}

/** Opens the picker, and makes its file the open idea's beat. */
export function importBeat(runtime: Runtime): Promise<void> {
  return importIntoOpenIdea(runtime, (idea, { audioFile, soundRange }) =>
    addBeat(adoptTempo(idea, audioFile), audioFile, soundRange),
  );
}
