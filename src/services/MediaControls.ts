import type { Unsubscribe } from './Unsubscribe';

export type NowPlaying = {
  title: string;
  /** `recording` requires the microphone permission. */
  status: 'playing' | 'paused' | 'recording';
  /** The system advances it unless paused. */
  positionSec: number;
  /** 0 hides the progress bar. */
  durationSec: number;
};

export type MediaCommand =
  | { kind: 'play' | 'pause' | 'dismiss' }
  | { kind: 'jumpBack'; intervalSec: number }
  | { kind: 'seek'; positionSec: number };

/**
 * The controls in the notification shade and on the lock screen. On Android, audio continues in
 * the background only while they are shown. Wait for each call before making the next.
 */
export interface MediaControls {
  show(nowPlaying: NowPlaying): Promise<void>;
  hide(): Promise<void>;
  addCommandListener(listener: (command: MediaCommand) => void): Unsubscribe;
}
