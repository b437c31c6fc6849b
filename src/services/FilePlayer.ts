/** Plays an encoded file as it is, so that a beat can be heard while it is still importing. */
export interface FilePlayer {
  /** Plays from the start, in place of any other file. `onEnded` runs when the file ends. */
  play(uri: string, onEnded: () => void): Promise<void>;
  stop(): void;
}
