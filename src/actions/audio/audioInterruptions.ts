import { failCalibration } from '@/src/actions/recording/calibration';
import { stopRecording } from '@/src/actions/recording/stopRecording';
import { isSameOutput } from '@/src/domain/audioRoutes';
import { combineSubscriptions, type Unsubscribe } from '@/src/services/Unsubscribe';
import type { Runtime } from '@/src/state/runtime';

import { refreshRoute } from './deviceStatus';
import { pausePlayback } from './playback';

function stopAudio(runtime: Runtime, reason: 'interrupted' | 'routeChanged'): void {
  pausePlayback(runtime);
  failCalibration(runtime, reason);
  void stopRecording(runtime, reason);
}

function stopOnOutputChange(runtime: Runtime): void {
  const previousRoute = runtime.deviceStore.getState().route;
  if (isSameOutput(previousRoute, refreshRoute(runtime))) return;
  // Activating the session can itself change the route, before anything plays.
  const isPlaying =
    runtime.transport.getPositionSec() !== null ||
    runtime.calibrationStore.getState().status === 'measuring';
  if (isPlaying) stopAudio(runtime, 'routeChanged');
}

/** Makes a call or a change of output stop the audio and save the take. Nothing resumes by itself. */
export function startInterruptionHandling(runtime: Runtime): Unsubscribe {
  const { audioSession } = runtime.services;
  return combineSubscriptions([
    audioSession.addRouteChangeListener(() => stopOnOutputChange(runtime)),
    audioSession.addInterruptionListener(() => stopAudio(runtime, 'interrupted')),
  ]);
}
