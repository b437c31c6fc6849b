/** Plays an encoded file as it is, so that a beat can be heard while it is still importing. */
export interface FilePlayer {
  /**
   * Plays from the start, in place of any other file. The audio session must be active. `onEnded`
   * runs when the file ends, cannot be played, or is paused by the system.
   */
  play(uri: string, onEnded: () => void): Promise<void>;
  stop(): void;
}
