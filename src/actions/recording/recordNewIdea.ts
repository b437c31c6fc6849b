import { requestMicrophonePermission } from '@/src/actions/audio/deviceStatus';
import { isRecorderBusy } from '@/src/actions/audio/playback';
import { requireIdeaCapacity } from '@/src/actions/billing/entitlementGates';
import { openIdea } from '@/src/actions/editor/openIdea';
import { createDraftIdea } from '@/src/actions/library/createIdea';
import { createIdeaFromImport, discardImport } from '@/src/actions/transfer/audioImport';
import type { CountInBars } from '@/src/domain/settings';
import type { Runtime } from '@/src/state/runtime';

import { startRecording } from './startRecording';

/** `countInBars` applies to the first take only. */
type RecordingOptions = { bpm: number; countInBars: CountInBars };

/**
 * Opens a new idea, with the ready import as its beat if there is one, and starts recording.
 * Resolves to its id without waiting for the microphone to start, or to null if no idea was made.
 */
export async function recordNewIdea(
  runtime: Runtime,
  { bpm, countInBars }: RecordingOptions,
): Promise<string | null> {
  if (!(await requireIdeaCapacity(runtime)) || isRecorderBusy(runtime)) return null;
  runtime.services.haptics.playImpact();
  if (!(await requestMicrophonePermission(runtime))) return null;

  const hasBeat = runtime.importStore.getState().status === 'ready';
  const ideaId = hasBeat ? createIdeaFromImport(runtime, bpm) : createDraftIdea(runtime, bpm);
  if (ideaId === null) return null;
  // A failed import would otherwise be reported again in the editor.
  discardImport(runtime);

  await openIdea(runtime, ideaId);
  void startRecording(runtime, countInBars);
  return ideaId;
}
