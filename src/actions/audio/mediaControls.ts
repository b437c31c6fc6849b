import { shallow } from 'zustand/vanilla/shallow';

import { findIdea } from '@/src/actions/library/updateIdea';
import { stopRecording } from '@/src/actions/recording/stopRecording';
import { NowPlayingPublisher } from '@/src/audio/NowPlayingPublisher';
import { getIdeaDurationSec } from '@/src/domain/idea';
import type { MediaCommand, NowPlaying } from '@/src/services/MediaControls';
import { combineSubscriptions, type Unsubscribe } from '@/src/services/Unsubscribe';
import type { Runtime } from '@/src/state/runtime';

import {
  getActiveLoopFrames,
  getPlayheadSec,
  isRecorderBusy,
  pausePlayback,
  seekTo,
  startPlayback,
} from './playback';

type TransportSummary = Omit<NowPlaying, 'positionSec'>;

function summarizeTransport(runtime: Runtime): TransportSummary | null {
  const { ideaId, isPlaying } = runtime.playbackStore.getState();
  const idea = ideaId === null ? undefined : findIdea(runtime, ideaId);
  if (!idea || idea.deletedAt !== null) return null;
  // The recorder exists only once the microphone permission is granted.
  if (runtime.recordingStore.getState().recorder) {
    return { title: idea.name, status: 'recording', durationSec: 0 };
  }
  // The system's progress bar cannot follow a loop.
  const durationSec = getActiveLoopFrames(runtime, idea) ? 0 : getIdeaDurationSec(idea);
  return { title: idea.name, status: isPlaying ? 'playing' : 'paused', durationSec };
}

async function resumePlayback(runtime: Runtime): Promise<void> {
  const { ideaId, isPlaying } = runtime.playbackStore.getState();
  if (ideaId !== null && !isPlaying) await startPlayback(runtime, ideaId);
}

/** During a recording, it saves the take and plays its last `intervalSec`. */
async function jumpBack(runtime: Runtime, intervalSec: number): Promise<void> {
  const positionSec = getPlayheadSec(runtime) - intervalSec;
  if (!isRecorderBusy(runtime)) return seekTo(runtime, positionSec);
  await stopRecording(runtime);
  seekTo(runtime, positionSec);
  await resumePlayback(runtime);
}

async function runCommand(
  runtime: Runtime,
  publisher: NowPlayingPublisher,
  command: MediaCommand,
): Promise<void> {
  // iOS keeps sending headphone and car commands after the controls are hidden.
  if (!publisher.isShown()) return;
  switch (command.kind) {
    case 'play':
      return resumePlayback(runtime);
    case 'pause':
      pausePlayback(runtime);
      return stopRecording(runtime);
    case 'jumpBack':
      return jumpBack(runtime, command.intervalSec);
    case 'seek':
      return seekTo(runtime, command.positionSec);
    case 'dismiss':
      // Hiding ends Android's foreground service, which running audio needs.
      if (summarizeTransport(runtime)?.status === 'paused') publisher.publish(null);
  }
}

/** Shows the controls from the first playback or take of an idea until that idea is closed. */
export function startMediaControls(runtime: Runtime): Unsubscribe {
  const { mediaControls } = runtime.services;
  const publisher = new NowPlayingPublisher(mediaControls);
  let summary: TransportSummary | null = null;

  function publishTransport(): void {
    summary = summarizeTransport(runtime);
    const isRunning = summary !== null && summary.status !== 'paused';
    if (!isRunning && !publisher.isShown()) return;
    publisher.publish(summary && { ...summary, positionSec: Math.max(0, getPlayheadSec(runtime)) });
  }

  function publishIfChanged(): void {
    if (!shallow(summary, summarizeTransport(runtime))) publishTransport();
  }

  // A kill during a take leaves its notice behind on iOS.
  publisher.publish(null);
  const unsubscribe = combineSubscriptions([
    runtime.playbackStore.subscribe(publishTransport),
    runtime.recordingStore.subscribe(publishIfChanged),
    runtime.libraryStore.subscribe(publishIfChanged),
    mediaControls.addCommandListener((command) => void runCommand(runtime, publisher, command)),
  ]);
  return () => {
    unsubscribe();
    // On Android, JavaScript outlives the closed app and would keep playing without controls.
    pausePlayback(runtime);
    publisher.publish(null);
  };
}
