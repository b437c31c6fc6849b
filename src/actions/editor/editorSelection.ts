import type { Clip } from '@/common/arrangementSchemas';
import { isRecorderBusy } from '@/src/actions/audio/playback';
import { findClip } from '@/src/domain/arrangement/clipEdits';
import { resolveSelection } from '@/src/domain/arrangement/selection';
import type { ClipTool } from '@/src/state/editorStore';
import type { Runtime } from '@/src/state/runtime';

import { getOpenIdea } from './editIdea';

export function getSelectedClip(runtime: Runtime): Clip | undefined {
  return findClip(getOpenIdea(runtime), runtime.editorStore.getState().selectedClipId);
}

export function clearClipSelection(runtime: Runtime): void {
  runtime.editorStore.setState({ selectedClipId: null, activeTool: null });
}

/** Chooses the lane that records. Does nothing while recording. */
export function selectLane(runtime: Runtime, laneId: string): void {
  if (isRecorderBusy(runtime)) return;
  runtime.editorStore.setState({ selectedLaneId: laneId, selectedClipId: null, activeTool: null });
}

/** Selects the clip. An open tool moves on to it. Does nothing while recording. */
export function selectClip(runtime: Runtime, clip: Clip): void {
  if (isRecorderBusy(runtime)) return;
  runtime.editorStore.setState(({ selectedClipId, selectedLaneId, activeTool }) => ({
    ...resolveSelection(getOpenIdea(runtime), { selectedClipId: clip.id, selectedLaneId }),
    activeTool: selectedClipId === null ? null : activeTool,
  }));
}

export function setActiveTool(runtime: Runtime, activeTool: ClipTool | null): void {
  runtime.editorStore.setState({ activeTool });
}

export function toggleSnap(runtime: Runtime): void {
  runtime.editorStore.setState(({ isSnapOn }) => ({ isSnapOn: !isSnapOn }));
}
