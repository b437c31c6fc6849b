import type { Take } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { getIdea } from '@/src/actions/library/updateIdea';
import { reportError } from '@/src/actions/notices';
import type { FrameRange } from '@/src/audio/playbackPath';
import { getMixEndFrame } from '@/src/audio/render/mixEnd';
import type { PlaybackRequest } from '@/src/audio/Transport';
import { isolateTake } from '@/src/domain/arrangement/takes';
import { getIdeaDurationSec } from '@/src/domain/idea';
import { getRouteLatency } from '@/src/domain/timing/vocalTiming';
import { toFrames } from '@/src/domain/units';
import type { Runtime } from '@/src/state/runtime';
import { getIdeaDirectory } from '@/src/storage/libraryLayout';

import { refreshRoute } from './deviceStatus';

export function isRecorderBusy(runtime: Runtime): boolean {
  return runtime.recordingStore.getState().status !== 'idle';
}

/** Whether a take or a calibration has the microphone. */
export function isMicrophoneBusy(runtime: Runtime): boolean {
  return isRecorderBusy(runtime) || runtime.calibrationStore.getState().status !== 'idle';
}

export function getLoopFrames({ loopRegion }: Pick<Idea, 'loopRegion'>): FrameRange | null {
  if (!loopRegion?.enabled) return null;
  return { startFrame: toFrames(loopRegion.startSec), endFrame: toFrames(loopRegion.endSec) };
}

/** The loop region is a tool of the editor. The feed plays an idea from start to end. */
export function getActiveLoopFrames(runtime: Runtime, idea: Idea): FrameRange | null {
  return runtime.editorStore.getState().ideaId === idea.id ? getLoopFrames(idea) : null;
}

/** The playhead, whether the transport runs or not. Negative during a count-in before 0:00. */
export function getPlayheadSec(runtime: Runtime): number {
  const { positionSec, auditionedTakeId } = runtime.playbackStore.getState();
  if (auditionedTakeId !== null) return positionSec;
  return runtime.transport.getPositionSec() ?? positionSec;
}

function stopPlaybackAt(runtime: Runtime, positionSec: number): void {
  runtime.transport.stop();
  runtime.audioHardware.scheduleRelease();
  runtime.playbackStore.setState({ isPlaying: false, positionSec, auditionedTakeId: null });
}

export function pausePlayback(runtime: Runtime): void {
  const { isPlaying, auditionedTakeId } = runtime.playbackStore.getState();
  if (isPlaying || auditionedTakeId !== null) stopPlaybackAt(runtime, getPlayheadSec(runtime));
}

function handlePlaybackError(runtime: Runtime, error: unknown): void {
  pausePlayback(runtime);
  reportError(runtime, "Can't play right now. If you're on a call, try again after it.", error);
}

function createPlaybackRequest(
  runtime: Runtime,
  getCurrentIdea: () => Idea,
  startSec: number,
): PlaybackRequest {
  const latency = getRouteLatency(runtime.settingsStore.getState(), refreshRoute(runtime));
  return {
    directory: getIdeaDirectory(runtime.services.fileSystem, getCurrentIdea().id),
    path: { startFrame: toFrames(startSec), loop: getActiveLoopFrames(runtime, getCurrentIdea()) },
    outputLatencySec: latency.outputSec,
    isRecording: false,
    getIdea: getCurrentIdea,
    getEndFrame: () =>
      Math.max(toFrames(getIdeaDurationSec(getCurrentIdea())), getMixEndFrame(getCurrentIdea())),
    isClickAudible: () => runtime.editorStore.getState().isMetronomeOn,
    onEnded: () => stopPlaybackAt(runtime, getIdeaDurationSec(getCurrentIdea())),
    onError: (error) => handlePlaybackError(runtime, error),
  };
}

function startTransport(runtime: Runtime, ideaId: string): void {
  const { positionSec } = runtime.playbackStore.getState();
  runtime.transport.play(
    createPlaybackRequest(runtime, () => getIdea(runtime, ideaId), positionSec),
  );
}

/** Plays from the playhead, or from 0:00 if that is at the end or belongs to another idea. */
export async function startPlayback(runtime: Runtime, ideaId: string): Promise<void> {
  if (isMicrophoneBusy(runtime)) return;
  pausePlayback(runtime);
  const idea = getIdea(runtime, ideaId);
  const endFrame = Math.max(
    toFrames(getIdeaDurationSec(idea)),
    getActiveLoopFrames(runtime, idea)?.endFrame ?? 0,
  );
  const previous = runtime.playbackStore.getState();
  const canResume = previous.ideaId === ideaId && toFrames(previous.positionSec) < endFrame;
  const positionSec = canResume ? previous.positionSec : 0;
  runtime.playbackStore.setState({ ideaId, isPlaying: true, positionSec });
  try {
    await runtime.audioHardware.acquire('playback');
    const current = runtime.playbackStore.getState();
    if (current.isPlaying && current.ideaId === ideaId) startTransport(runtime, ideaId);
  } catch (error) {
    handlePlaybackError(runtime, error);
  }
}

/** Plays one take on its own, without the mix. */
export async function auditionTake(runtime: Runtime, ideaId: string, take: Take): Promise<void> {
  if (isMicrophoneBusy(runtime)) return;
  pausePlayback(runtime);
  runtime.playbackStore.setState({ auditionedTakeId: take.id });
  try {
    await runtime.audioHardware.acquire('playback');
    if (runtime.playbackStore.getState().auditionedTakeId !== take.id) return;
    const idea = isolateTake(getIdea(runtime, ideaId), take);
    runtime.transport.play({
      ...createPlaybackRequest(runtime, () => idea, 0),
      isClickAudible: () => false,
      onEnded: () => pausePlayback(runtime),
    });
  } catch (error) {
    handlePlaybackError(runtime, error);
  }
}

/** Moves the playhead. Playback continues from there. Does nothing while recording. */
export function seekTo(runtime: Runtime, positionSec: number): void {
  const { ideaId, isPlaying } = runtime.playbackStore.getState();
  if (ideaId === null || isRecorderBusy(runtime)) return;
  const isRunning = isPlaying && runtime.transport.getPositionSec() !== null;
  if (isRunning) runtime.transport.stop();
  runtime.playbackStore.setState({ positionSec: Math.max(0, positionSec) });
  if (isRunning) startTransport(runtime, ideaId);
}

export function toggleMetronome(runtime: Runtime): void {
  runtime.editorStore.setState(({ isMetronomeOn }) => ({ isMetronomeOn: !isMetronomeOn }));
  runtime.transport.refreshQueue();
}
