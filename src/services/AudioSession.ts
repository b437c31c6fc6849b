import type { Unsubscribe } from './Unsubscribe';

export type AudioRoute = {
  /** `external` is a loudspeaker outside the phone, such as AirPlay, HDMI or a car. */
  outputKind: 'speaker' | 'wired' | 'bluetooth' | 'external';
  outputName: string;
  /** Null where the platform reports no reliable value. */
  inputLatencySec: number | null;
  outputLatencySec: number | null;
};

/** The app's claim on the phone's audio, and the route that the audio takes. */
export interface AudioSession {
  /** Rejects during a call, except for playback on Android. */
  activate(mode: 'playback' | 'record'): Promise<void>;
  deactivate(): Promise<void>;
  getRoute(): AudioRoute;
  /** Can also fire when the output stays the same, such as after `activate`. */
  addRouteChangeListener(listener: () => void): Unsubscribe;
  /** Fires when a call or another app takes the audio away. */
  addInterruptionListener(listener: () => void): Unsubscribe;
}
