import type { Clip, Take } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { getPlayheadSec, seekTo, startPlayback } from '@/src/actions/audio/playback';
import { showNotice } from '@/src/actions/notices';
import {
  changeClip,
  createClipCopy,
  deleteClip,
  findClip,
  findSplitSec,
  splitClip,
  type ClipChanges,
} from '@/src/domain/arrangement/clipEdits';
import { getClipRange, putClip } from '@/src/domain/arrangement/clipRanges';
import { trimClip } from '@/src/domain/arrangement/clipTrim';
import { getBeatDurationSec } from '@/src/domain/timing/tempo';
import { containsPosition, type RangeEdge } from '@/src/domain/timing/timeRanges';
import type { Runtime } from '@/src/state/runtime';

import { editIdea, getOpenIdea, previewEdit, replaceEdit, type IdeaEdit } from './editIdea';
import { selectClip } from './editorSelection';
import { pickTake } from './takes';

/** A gesture can end after its clip has gone, and then changes nothing. */
function createClipEdit(clipId: string, edit: (idea: Idea, clip: Clip) => Idea): IdeaEdit {
  return (idea) => {
    const clip = findClip(idea, clipId);
    return clip ? edit(idea, clip) : idea;
  };
}

function createChange(clipId: string, changes: ClipChanges): IdeaEdit {
  return createClipEdit(clipId, (idea, clip) => changeClip(idea, clip, changes));
}

export function updateClip(runtime: Runtime, clipId: string, changes: ClipChanges): void {
  editIdea(runtime, createChange(clipId, changes));
}

/** Does nothing if there is no lane at `laneIndex`. */
export function moveClipToLane(
  runtime: Runtime,
  clipId: string,
  laneIndex: number,
  startSec: number,
): void {
  const lane = getOpenIdea(runtime).lanes[laneIndex];
  if (lane) updateClip(runtime, clipId, { laneId: lane.id, startSec });
}

/** One step of a slider. End it with `commitGesture`. */
export function previewClip(runtime: Runtime, clipId: string, changes: ClipChanges): void {
  previewEdit(runtime, createChange(clipId, changes));
}

/** Consecutive nudges of one clip are one undo step. */
export function nudgeClip(runtime: Runtime, clipId: string, offsetSec: number): void {
  const clip = findClip(getOpenIdea(runtime), clipId);
  if (!clip) return;
  const edit = createChange(clipId, { startSec: clip.startSec + offsetSec });
  replaceEdit(runtime, edit, `nudge:${clipId}`);
}

export function removeClip(runtime: Runtime, clipId: string): void {
  editIdea(runtime, createClipEdit(clipId, deleteClip));
}

export function splitClipAtPlayhead(runtime: Runtime, clip: Clip): void {
  const splitSec = findSplitSec(clip, getPlayheadSec(runtime));
  if (splitSec === null) showNotice(runtime, 'Move the playhead into the clip to split it.');
  else editIdea(runtime, (idea) => splitClip(idea, clip, splitSec));
}

/** Selects the copy, so that repeating this lays copies end to end. */
export function duplicateClip(runtime: Runtime, clip: Clip): void {
  const { isSnapOn } = runtime.editorStore.getState();
  const copy = createClipCopy(clip, isSnapOn ? getBeatDurationSec(getOpenIdea(runtime)) : null);
  editIdea(runtime, (idea) => putClip(idea, copy));
  selectClip(runtime, copy);
  if (!runtime.playbackStore.getState().isPlaying) seekTo(runtime, copy.startSec);
}

export function trimClipEdge(
  runtime: Runtime,
  clipId: string,
  edge: RangeEdge,
  positionSec: number,
): void {
  const clip = findClip(getOpenIdea(runtime), clipId);
  if (!clip) return;
  const playheadSec = getPlayheadSec(runtime);
  const { idea, shiftSec } = trimClip(getOpenIdea(runtime), clip, edge, positionSec);
  editIdea(runtime, () => idea);
  if (shiftSec === 0) return;
  seekTo(runtime, playheadSec + shiftSec);
  showNotice(runtime, 'Everything moved later to make room for the pickup.');
}

export function trimClipToPlayhead(runtime: Runtime, clip: Clip, edge: RangeEdge): void {
  const cutSec = findSplitSec({ ...clip, loopCount: 1 }, getPlayheadSec(runtime));
  if (cutSec === null) showNotice(runtime, 'Move the playhead between the handles first.');
  else trimClipEdge(runtime, clip.id, edge, cutSec);
}

/** Makes the clip play `take`, and plays from the clip's start unless it is being heard already. */
export function playTakeInClip(runtime: Runtime, clip: Clip, take: Take): void {
  if (take.audioFileId !== clip.audioFileId) pickTake(runtime, clip.id, take.id);
  const { isPlaying } = runtime.playbackStore.getState();
  if (isPlaying && containsPosition(getClipRange(clip), getPlayheadSec(runtime))) return;
  seekTo(runtime, clip.startSec);
  if (!isPlaying) void startPlayback(runtime, getOpenIdea(runtime).id);
}
