/** The part of an audio file between its leading and trailing silence. */
export type SoundRange = { startSec: number; endSec: number };

export type BeatAnalysis = {
  soundRange: SoundRange;
  /** How regular the onsets are, from 0 to 1. At 0, `bpm` and `firstBeatSec` are 0 too. */
  confidence: number;
  bpm: number;
  /** The first downbeat that is not before `soundRange`. */
  firstBeatSec: number;
};

/** Finds one constant tempo in 4/4, in consecutive chunks of a stored audio file. */
export interface BeatAnalyzer {
  process(pcm: Uint8Array): void;
  finish(): BeatAnalysis;
  dispose(): void;
}
