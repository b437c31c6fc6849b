import { reportError } from '@/src/actions/notices';
import type { AudioRoute } from '@/src/services/AudioSession';
import type { Runtime } from '@/src/state/runtime';

export function refreshRoute(runtime: Runtime): AudioRoute {
  const route = runtime.services.audioSession.getRoute();
  runtime.deviceStore.setState({ route });
  return route;
}

export async function refreshMicrophonePermission(runtime: Runtime): Promise<void> {
  const microphonePermission = await runtime.services.microphone.getPermission();
  // Android reports a first refusal as undetermined, which must not hide the banner.
  if (microphonePermission !== 'undetermined')
    runtime.deviceStore.setState({ microphonePermission });
}

/** Returns whether the app may record. */
export async function requestMicrophonePermission(runtime: Runtime): Promise<boolean> {
  const microphonePermission = await runtime.services.microphone.requestPermission();
  runtime.deviceStore.setState({ microphonePermission });
  return microphonePermission === 'granted';
}

export function openAppSettings(runtime: Runtime): void {
  runtime.services.systemSettings.openAppSettings().catch((error: unknown) => {
    reportError(
      runtime,
      "Settings didn't open. Look for Sixteens in your phone's settings.",
      error,
    );
  });
}
