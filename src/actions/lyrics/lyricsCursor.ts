import { seekTo } from '@/src/actions/audio/playback';
import { getOpenIdea } from '@/src/actions/editor/editIdea';
import { findLine } from '@/src/lyrics/lines';
import type { Runtime } from '@/src/state/runtime';

/** One line's blur comes before the next line's focus. The layout must not change between them. */
const BLUR_DELAY_MS = 80;

export function requestCaret(runtime: Runtime, lineId: string, offset: number): void {
  runtime.editorStore.setState({ selectedLineId: lineId, caretRequest: { lineId, offset } });
}

/** Keeps a caret that the input has not applied yet after the text that was typed meanwhile. */
export function shiftCaretRequest(runtime: Runtime, lineId: string, lengthChange: number): void {
  const { caretRequest } = runtime.editorStore.getState();
  if (caretRequest?.lineId !== lineId) return;
  requestCaret(runtime, lineId, Math.max(0, caretRequest.offset + lengthChange));
}

export function clearCaretRequest(runtime: Runtime): void {
  runtime.editorStore.setState({ caretRequest: null });
}

export function handleLineFocus(runtime: Runtime, lineId: string): void {
  runtime.editorStore.setState({
    selectedLineId: lineId,
    focusedLineId: lineId,
    lastMergeKey: null,
  });
}

export function handleLineBlur({ editorStore }: Runtime, lineId: string): void {
  const hasFocus = (): boolean => editorStore.getState().focusedLineId === lineId;
  if (!hasFocus()) return;
  setTimeout(() => {
    if (hasFocus()) editorStore.setState({ focusedLineId: null });
  }, BLUR_DELAY_MS);
}

/** Makes a line the current one. The keyboard follows if it is open. */
export function selectLine(runtime: Runtime, lineId: string): void {
  const line = findLine(getOpenIdea(runtime), lineId);
  if (!line) return;
  if (runtime.editorStore.getState().focusedLineId === null) {
    runtime.editorStore.setState({ selectedLineId: lineId });
  } else {
    requestCaret(runtime, lineId, line.text.length);
  }
}

/** Seeks to a line's stamp. The line becomes the current one, unless another is being typed. */
export function seekToLine(runtime: Runtime, lineId: string, stampSec: number): void {
  seekTo(runtime, stampSec);
  if (runtime.editorStore.getState().focusedLineId === null) selectLine(runtime, lineId);
}
