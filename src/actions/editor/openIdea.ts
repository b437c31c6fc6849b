import { isRecorderBusy, pausePlayback } from '@/src/actions/audio/playback';
import { discardDraftIdea } from '@/src/actions/library/createIdea';
import { getIdea } from '@/src/actions/library/updateIdea';
import { stopRecording } from '@/src/actions/recording/stopRecording';
import type { CountInBars } from '@/src/domain/settings';
import type { Runtime } from '@/src/state/runtime';

import { commitGesture } from './editIdea';
import { removeUnusedImports } from './removeUnusedImports';

/** Stops the transport, saves a running take, and drops the idea if it is an empty draft. */
export async function closeIdea(runtime: Runtime, ideaId: string): Promise<void> {
  const { editorStore, playbackStore, recordingStore } = runtime;
  if (editorStore.getState().ideaId !== ideaId) return;
  if (isRecorderBusy(runtime)) await stopRecording(runtime);
  // A concurrent call can have closed the idea while the take was being saved.
  if (editorStore.getState().ideaId !== ideaId) return;

  commitGesture(runtime);
  pausePlayback(runtime);
  editorStore.setState(editorStore.getInitialState());
  playbackStore.setState(playbackStore.getInitialState());
  recordingStore.setState(recordingStore.getInitialState());
  if (runtime.libraryStore.getState().draftIdeaId === ideaId) discardDraftIdea(runtime);
  else removeUnusedImports(runtime, ideaId);
}

/** Makes a loaded idea the one that is edited and recorded into. Does nothing if it is already. */
export async function openIdea(runtime: Runtime, ideaId: string): Promise<void> {
  const openIdeaId = runtime.editorStore.getState().ideaId;
  if (openIdeaId === ideaId) return;
  if (openIdeaId !== null) await closeIdea(runtime, openIdeaId);

  const { lanes } = getIdea(runtime, ideaId);
  pausePlayback(runtime);
  runtime.playbackStore.setState({ ideaId, positionSec: 0 });
  runtime.editorStore.setState({
    ideaId,
    selectedLaneId: (lanes.find((lane) => lane.kind === 'vocal') ?? lanes[0]!).id,
    countInBars: runtime.settingsStore.getState().defaultCountInBars,
  });
}

export function setCountInBars(runtime: Runtime, countInBars: CountInBars): void {
  runtime.editorStore.setState({ countInBars });
}
