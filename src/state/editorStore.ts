import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Idea } from '@/common/ideaSchema';
import type { CountInBars } from '@/src/domain/settings';

/** A clip action that stays open for adjustment. */
export type ClipTool = 'trim' | 'fade' | 'loop' | 'gain' | 'nudge' | 'takes';

/** The open idea. All of this is reset when it closes. */
export type EditorState = {
  ideaId: string | null;
  /** The lane that records. */
  selectedLaneId: string | null;
  selectedClipId: string | null;
  /** Applies only while a clip is selected. */
  activeTool: ClipTool | null;
  countInBars: CountInBars;
  isMetronomeOn: boolean;
  isSnapOn: boolean;
  /** A take then replaces audio only between the edges of the loop region. */
  isPunchInOn: boolean;
  /** Playback resumes when the scrub that paused it ends. */
  isPausedForScrub: boolean;
  selectedLineId: string | null;
  /** The lyric line that has the keyboard. */
  focusedLineId: string | null;
  /** Asks a lyric line to take the keyboard, with the caret at `offset`. */
  caretRequest: { lineId: string; offset: number } | null;
  undoStack: readonly Idea[];
  redoStack: readonly Idea[];
  /** The idea before the gesture that is in progress. */
  gestureBase: Idea | null;
  /** Consecutive edits with this key are one undo step. */
  lastMergeKey: string | null;
};

export function createEditorStore(): StoreApi<EditorState> {
  return createStore<EditorState>(() => ({
    ideaId: null,
    selectedLaneId: null,
    selectedClipId: null,
    activeTool: null,
    countInBars: 1,
    isMetronomeOn: false,
    isSnapOn: true,
    isPunchInOn: false,
    isPausedForScrub: false,
    selectedLineId: null,
    focusedLineId: null,
    caretRequest: null,
    undoStack: [],
    redoStack: [],
    gestureBase: null,
    lastMergeKey: null,
  }));
}
