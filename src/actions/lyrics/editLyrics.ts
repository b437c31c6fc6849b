import type { LyricLine } from '@/common/lyricsSchemas';
import { getPlayheadSec } from '@/src/actions/audio/playback';
import { editIdea, getOpenIdea } from '@/src/actions/editor/editIdea';
import { changeLine, joinLine, splitLine, type CaretEdit } from '@/src/lyrics/lineEdits';
import { findLine, getCurrentLine, getOrderedLines, hasText } from '@/src/lyrics/lines';
import { hasLineBreak } from '@/src/lyrics/parseLyrics';
import { appendLine, appendSection, createSection } from '@/src/lyrics/sectionEdits';
import type { SectionHeading } from '@/src/lyrics/sectionLabels';
import type { Runtime } from '@/src/state/runtime';

import { requestCaret, selectLine, shiftCaretRequest } from './lyricsCursor';

/** Android opens no keyboard for a window that is still beneath a closing menu. */
const MENU_CLOSE_DELAY_MS = 150;

/** A run of typing is one undo step, and a run of deleting is another. */
function getTypingMergeKey(fieldId: string, previousText: string, text: string): string {
  return `${fieldId}:${text.length < previousText.length ? 'delete' : 'insert'}`;
}

function getOpenCurrentLine(runtime: Runtime): LyricLine | undefined {
  return getCurrentLine(getOpenIdea(runtime), runtime.editorStore.getState().selectedLineId);
}

/** Selects the line that is current by default, so that it scrolls into view. */
export function selectCurrentLine(runtime: Runtime): void {
  runtime.editorStore.setState({ selectedLineId: getOpenCurrentLine(runtime)?.id ?? null });
}

function applyCaretEdit(runtime: Runtime, lineId: string, { idea, caretOffset }: CaretEdit): void {
  editIdea(runtime, () => idea);
  requestCaret(runtime, lineId, caretOffset);
}

export function getLineText(runtime: Runtime, lineId: string): string {
  return findLine(getOpenIdea(runtime), lineId)?.text ?? '';
}

/** Line breaks in `text`, from a return or a paste, make new lines and sections. */
export function setLineText(runtime: Runtime, lineId: string, text: string): void {
  const idea = getOpenIdea(runtime);
  const line = findLine(idea, lineId);
  if (!line) return;
  if (hasLineBreak(text)) return applyCaretEdit(runtime, lineId, splitLine(idea, line, text));
  const mergeKey = getTypingMergeKey(lineId, line.text, text);
  editIdea(runtime, () => changeLine(idea, line, { text }), mergeKey);
  shiftCaretRequest(runtime, lineId, text.length - line.text.length);
}

export function joinWithPreviousLine(runtime: Runtime, lineId: string): void {
  const idea = getOpenIdea(runtime);
  const line = findLine(idea, lineId);
  const edit = line && joinLine(idea, line);
  if (edit) applyCaretEdit(runtime, lineId, edit);
}

/** Adds `word` at the end of the current line. */
export function appendWord(runtime: Runtime, word: string): void {
  const line = getOpenCurrentLine(runtime);
  if (!line) return;
  const text = hasText(line) ? `${line.text.trimEnd()} ${word}` : word;
  editIdea(runtime, (idea) => changeLine(idea, line, { text }));
  selectLine(runtime, line.id);
}

/** Sets the current line's time to the playhead, and moves on to the next line that has text. */
export function stampCurrentLine(runtime: Runtime): void {
  const line = getOpenCurrentLine(runtime);
  if (!line) return;
  const stampSec = Math.round(Math.max(0, getPlayheadSec(runtime)) * 100) / 100;
  runtime.services.haptics.playImpact();
  const lines = getOrderedLines(getOpenIdea(runtime));
  const nextLine = lines.slice(lines.indexOf(line) + 1).find(hasText);
  editIdea(runtime, (idea) => changeLine(idea, line, { stampSec }));
  selectLine(runtime, (nextLine ?? line).id);
}

export function clearCurrentStamp(runtime: Runtime): void {
  const line = getOpenCurrentLine(runtime);
  if (line) editIdea(runtime, (idea) => changeLine(idea, line, { stampSec: null }));
}

function focusLastLine(runtime: Runtime, sectionId: string): void {
  const lines = getOrderedLines(getOpenIdea(runtime));
  const line = lines.findLast((candidate) => candidate.sectionId === sectionId);
  if (line) setTimeout(() => requestCaret(runtime, line.id, 0), MENU_CLOSE_DELAY_MS);
}

export function addLine(runtime: Runtime, sectionId: string): void {
  editIdea(runtime, (idea) => appendLine(idea, sectionId));
  focusLastLine(runtime, sectionId);
}

export function addSection(runtime: Runtime, heading: SectionHeading): void {
  const section = createSection(getOpenIdea(runtime).id, heading);
  editIdea(runtime, (idea) => appendSection(idea, section));
  focusLastLine(runtime, section.id);
}

export function setNoteBody(runtime: Runtime, body: string): void {
  const { note } = getOpenIdea(runtime);
  const mergeKey = getTypingMergeKey(`note:${body.split('\n').length}`, note.body, body);
  editIdea(runtime, (idea) => ({ ...idea, note: { ...note, body } }), mergeKey);
}
