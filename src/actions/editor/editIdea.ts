import type { Idea } from '@/common/ideaSchema';
import { getLoopFrames, isRecorderBusy } from '@/src/actions/audio/playback';
import { getIdea, setIdeaInMemory, updateIdea } from '@/src/actions/library/updateIdea';
import { restoreEditableFields } from '@/src/domain/arrangement/editableFields';
import { resolveSelection } from '@/src/domain/arrangement/selection';
import type { Runtime } from '@/src/state/runtime';

/** A pure change. Returning the argument itself means that nothing changed. */
export type IdeaEdit = (idea: Idea) => Idea;

const AUDIBLE_FIELDS = ['lanes', 'clips', 'masterGainDb', 'bpm', 'timeSignature'] as const;

export function getOpenIdea(runtime: Runtime): Idea {
  const { ideaId } = runtime.editorStore.getState();
  if (ideaId === null) throw new Error('editorStore.ideaId is null: no idea is open');
  return getIdea(runtime, ideaId);
}

function updateTransport(runtime: Runtime, idea: Idea, previous: Idea): void {
  const isRecording = isRecorderBusy(runtime);
  const isGestureActive = runtime.editorStore.getState().gestureBase !== null;
  // A take's long queue is too costly to render again for each step of a gesture.
  if (isRecording && isGestureActive) return;
  if (!isRecording && !isGestureActive) runtime.transport.setLoop(getLoopFrames(idea));
  if (AUDIBLE_FIELDS.some((field) => idea[field] !== previous[field])) {
    runtime.transport.refreshQueue();
  }
}

/** Brings the selection and the running transport in line with the open idea's new value. */
function propagateChange(runtime: Runtime, previous: Idea): void {
  const idea = getOpenIdea(runtime);
  runtime.editorStore.setState((selection) => resolveSelection(idea, selection));
  updateTransport(runtime, idea, previous);
}

/**
 * Shows and plays one step of a gesture, without saving. `edit` receives the idea as it was before
 * the gesture, so each step replaces the one before. End it with `commitGesture`.
 */
export function previewEdit(runtime: Runtime, edit: IdeaEdit): void {
  const previous = getOpenIdea(runtime);
  const gestureBase = runtime.editorStore.getState().gestureBase ?? previous;
  runtime.editorStore.setState({ gestureBase });
  setIdeaInMemory(runtime, edit(restoreEditableFields(previous, gestureBase)));
  propagateChange(runtime, previous);
}

function saveEdit(runtime: Runtime, before: Idea, after: Idea, mergeKey: string | null): void {
  runtime.editorStore.setState(({ undoStack, lastMergeKey }) => ({
    undoStack: mergeKey !== null && mergeKey === lastMergeKey ? undoStack : [...undoStack, before],
    redoStack: [],
    gestureBase: null,
    lastMergeKey: mergeKey,
  }));
  updateIdea(runtime, after.id, () => after);
  propagateChange(runtime, before);
}

/** Saves the gesture in progress, if there is one, as one undo step. */
export function commitGesture(runtime: Runtime): void {
  const { gestureBase } = runtime.editorStore.getState();
  if (gestureBase) saveEdit(runtime, gestureBase, getOpenIdea(runtime), null);
}

/** Edits and saves the open idea. Consecutive edits with one `mergeKey` are one undo step. */
export function editIdea(runtime: Runtime, edit: IdeaEdit, mergeKey: string | null = null): void {
  commitGesture(runtime);
  const before = getOpenIdea(runtime);
  const after = edit(before);
  if (after !== before) saveEdit(runtime, before, after, mergeKey);
}

/**
 * Like `editIdea`, but `edit` receives the idea as it was before the consecutive edits with
 * `mergeKey`, so whatever those trimmed comes back.
 */
export function replaceEdit(runtime: Runtime, edit: IdeaEdit, mergeKey: string): void {
  commitGesture(runtime);
  const { lastMergeKey, undoStack } = runtime.editorStore.getState();
  if (lastMergeKey !== mergeKey) return editIdea(runtime, edit, mergeKey);
  editIdea(runtime, (idea) => edit(restoreEditableFields(idea, undoStack.at(-1)!)), mergeKey);
}

type StackName = 'undoStack' | 'redoStack';

function restoreSnapshot(runtime: Runtime, source: StackName, target: StackName): void {
  commitGesture(runtime);
  const editor = runtime.editorStore.getState();
  const snapshot = editor[source].at(-1);
  if (!snapshot || isRecorderBusy(runtime)) return;
  const previous = getOpenIdea(runtime);
  runtime.editorStore.setState({
    [source]: editor[source].slice(0, -1),
    [target]: [...editor[target], previous],
    lastMergeKey: null,
  });
  updateIdea(runtime, previous.id, (idea) => restoreEditableFields(idea, snapshot));
  propagateChange(runtime, previous);
}

export function undoEdit(runtime: Runtime): void {
  restoreSnapshot(runtime, 'undoStack', 'redoStack');
}

export function redoEdit(runtime: Runtime): void {
  restoreSnapshot(runtime, 'redoStack', 'undoStack');
}
