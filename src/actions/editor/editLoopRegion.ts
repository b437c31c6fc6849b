import type { LoopRegion } from '@/common/arrangementSchemas';
import { getPlayheadSec, seekTo } from '@/src/actions/audio/playback';
import { getClipRange } from '@/src/domain/arrangement/clipRanges';
import { getDefaultLoopRange } from '@/src/domain/arrangement/loopRegion';
import { containsPosition, isSameRange, type TimeRange } from '@/src/domain/timing/timeRanges';
import type { Runtime } from '@/src/state/runtime';

import { editIdea, getOpenIdea } from './editIdea';
import { getSelectedClip } from './editorSelection';

function replaceLoopRegion(runtime: Runtime, loopRegion: LoopRegion): void {
  editIdea(runtime, (idea) => ({ ...idea, loopRegion }));
}

/** An idea's first region covers the selected clip, or else the bars at the playhead. */
function getInitialRange(runtime: Runtime): TimeRange {
  const clip = getSelectedClip(runtime);
  if (clip) return getClipRange(clip);
  return getDefaultLoopRange(getOpenIdea(runtime), getPlayheadSec(runtime));
}

/** Moves a playhead that is outside the region to its start, unless playback is heading there. */
function revealLoopRegion(runtime: Runtime): void {
  const { loopRegion } = getOpenIdea(runtime);
  const playheadSec = getPlayheadSec(runtime);
  if (!loopRegion || containsPosition(loopRegion, playheadSec)) return;
  const { isPlaying } = runtime.playbackStore.getState();
  if (!isPlaying || playheadSec >= loopRegion.endSec) seekTo(runtime, loopRegion.startSec);
}

export function toggleLoop(runtime: Runtime): void {
  const { loopRegion } = getOpenIdea(runtime);
  const range = loopRegion ?? getInitialRange(runtime);
  replaceLoopRegion(runtime, { ...range, enabled: !loopRegion?.enabled });
  if (!loopRegion?.enabled) revealLoopRegion(runtime);
}

/** Moves the region. An idea's first region starts with looping on. */
export function setLoopRange(runtime: Runtime, range: TimeRange): void {
  const { loopRegion } = getOpenIdea(runtime);
  if (loopRegion && isSameRange(loopRegion, range)) return;
  replaceLoopRegion(runtime, { ...range, enabled: loopRegion?.enabled ?? true });
}

/** Inside the region this switches looping. Elsewhere it loops the bars at `positionSec`. */
export function toggleLoopAt(runtime: Runtime, positionSec: number): void {
  const idea = getOpenIdea(runtime);
  if (idea.loopRegion && containsPosition(idea.loopRegion, positionSec)) toggleLoop(runtime);
  else replaceLoopRegion(runtime, { ...getDefaultLoopRange(idea, positionSec), enabled: true });
}

/** The punch markers are the loop region's edges, so an idea without a region gets one. */
export function togglePunchIn(runtime: Runtime): void {
  const { loopRegion } = getOpenIdea(runtime);
  const isPunchInOn = !loopRegion || !runtime.editorStore.getState().isPunchInOn;
  if (!loopRegion) replaceLoopRegion(runtime, { ...getInitialRange(runtime), enabled: false });
  runtime.editorStore.setState({ isPunchInOn });
  if (isPunchInOn) revealLoopRegion(runtime);
}
