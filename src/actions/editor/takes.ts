import type { Clip, Take } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { isRecorderBusy, pausePlayback, seekTo } from '@/src/actions/audio/playback';
import { retryFailedSaves, updateIdea } from '@/src/actions/library/updateIdea';
import { recoverTakes } from '@/src/actions/recording/recoverTakes';
import { recordRange } from '@/src/actions/recording/startRecording';
import { findClip } from '@/src/domain/arrangement/clipEdits';
import { getClipEndSec } from '@/src/domain/arrangement/clips';
import { createLane, insertLane } from '@/src/domain/arrangement/lanes';
import { putTakeBack, removeTake, switchClipTake } from '@/src/domain/arrangement/takes';
import { getAudioFile } from '@/src/domain/idea';
import { createUniqueName } from '@/src/domain/library/naming';
import type { Runtime } from '@/src/state/runtime';
import { waitForState } from '@/src/state/waitForState';
import { getIdeaDirectory } from '@/src/storage/libraryLayout';
import { removeAudioFile } from '@/src/storage/removeAudioFile';

import { editIdea, getOpenIdea, replaceEdit, undoEdit } from './editIdea';
import { selectClip } from './editorSelection';

function getTake(idea: Idea, takeId: string): Take {
  const take = idea.takes.find(({ id }) => id === takeId);
  if (!take) throw new Error(`idea ${idea.id} has no take with id ${takeId}`);
  return take;
}

function getClip(idea: Idea, clipId: string): Clip {
  const clip = findClip(idea, clipId);
  if (!clip) throw new Error(`idea ${idea.id} has no clip with id ${clipId}`);
  return clip;
}

/** Makes a clip play another take. Consecutive picks are one undo step. */
export function pickTake(runtime: Runtime, clipId: string, takeId: string): void {
  replaceEdit(
    runtime,
    (idea) => switchClipTake(idea, getClip(idea, clipId), getTake(idea, takeId)),
    `pickTake:${clipId}`,
  );
}

/** Puts a take back where it was performed, selects its clip, and moves the playhead there. */
export function restoreTake(runtime: Runtime, takeId: string): void {
  const take = getTake(getOpenIdea(runtime), takeId);
  const { selectedLaneId } = runtime.editorStore.getState();
  editIdea(runtime, (idea) => putTakeBack(idea, take, selectedLaneId ?? idea.lanes[0]!.id));
  selectClip(runtime, getOpenIdea(runtime).clips.at(-1)!);
  seekTo(runtime, take.startSec);
}

/** Deletes an unused take and its audio. This cannot be undone. */
export function deleteTake(runtime: Runtime, takeId: string): void {
  if (isRecorderBusy(runtime)) return;
  if (runtime.playbackStore.getState().auditionedTakeId === takeId) pausePlayback(runtime);
  // This removes the take's journal, which would otherwise bring it back at the next launch.
  recoverTakes(runtime);

  const { fileSystem } = runtime.services;
  const idea = getOpenIdea(runtime);
  const take = getTake(idea, takeId);
  updateIdea(runtime, idea.id, (current) => removeTake(current, take));
  removeAudioFile(
    fileSystem,
    getIdeaDirectory(fileSystem, idea.id),
    getAudioFile(idea, take.audioFileId),
  );
  runtime.editorStore.setState({ lastMergeKey: null });
  retryFailedSaves(runtime);
}

/** Undoes the new lane of a double that ends without a take. `undoStack` ends with that step. */
async function discardUnusedDouble(
  runtime: Runtime,
  clip: Clip,
  undoStack: readonly Idea[],
): Promise<void> {
  await waitForState(runtime.recordingStore, ({ status }) => status === 'idle');
  if (runtime.editorStore.getState().undoStack !== undoStack) return;
  undoEdit(runtime);
  runtime.editorStore.setState({ redoStack: [] });
  selectClip(runtime, clip);
}

/** Adds a lane with the clip's preset below its lane, and records there over the clip's range. */
export async function recordDouble(runtime: Runtime, clipId: string): Promise<void> {
  if (isRecorderBusy(runtime)) return;
  const idea = getOpenIdea(runtime);
  const clip = getClip(idea, clipId);
  const sourceLane = idea.lanes.find(({ id }) => id === clip.laneId)!;
  const laneNames = idea.lanes.map(({ name }) => name);
  const lane = createLane(idea, {
    index: sourceLane.kind === 'beat' ? sourceLane.index : sourceLane.index + 1,
    name: createUniqueName(`${sourceLane.name} double`, laneNames),
    preset: sourceLane.preset,
    solo: sourceLane.solo,
  });
  editIdea(runtime, (current) => insertLane(current, lane));
  runtime.editorStore.setState({ selectedLaneId: lane.id, selectedClipId: null });
  const { undoStack } = runtime.editorStore.getState();
  await recordRange(runtime, {
    startSec: clip.startSec,
    endSec: getClipEndSec(clip),
    isLooping: false,
  });
  void discardUnusedDouble(runtime, clip, undoStack);
}
