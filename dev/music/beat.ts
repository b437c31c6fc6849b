import {
  createRandom,
  createSilence,
  getFrequencyHz,
  getStepSec,
  mixSound,
  normalizePeak,
  renderSound,
  STEPS_PER_BAR,
  type Song,
} from './synthesis';

/** One bar of each drum, in which `x` is a hit and `o` a soft hit. The bass follows the kick. */
const GROOVES = {
  boomBap: { kick: 'x......ox.x.....', snare: '....x.......x...', hat: 'x.o.x.o.x.o.x.oo' },
  trap: { kick: 'x.....x...o..x..', snare: '........x.......', hat: 'x.o.x.ooxoo.x.oo' },
  slowJam: { kick: 'x.....o.x.......', snare: '....x.......x..o', hat: 'x.oox.o.x.oox.o.' },
};
export type Groove = keyof typeof GROOVES;

/** One chord a bar, in semitones from the key's root: i7, VImaj7, iv7, v7. */
const CHORDS = [
  [0, 3, 7, 10],
  [-4, 0, 3, 7],
  [-7, 0, 3, 8],
  [-5, 2, 5, 10],
] as const;
const BEAT_BAR_COUNT = CHORDS.length;

/** A parabolic approximation of `sin(2π · cycleCount)`. Its overtones are soft, and it is fast. */
function getWave(cycleCount: number): number {
  const phase = 1 - 2 * (cycleCount - Math.floor(cycleCount));
  return 4 * phase * (1 - Math.abs(phase));
}

/** Renders a sound whose level falls to zero on a cubic curve. */
function renderHit(durationSec: number, getSample: (timeSec: number) => number): Float32Array {
  return renderSound(durationSec, (timeSec) => {
    const level = 1 - timeSec / durationSec;
    return level * level * level * getSample(timeSec);
  });
}

function renderDrums(): Record<'kick' | 'snare' | 'hat', Float32Array> {
  const getRandom = createRandom(1);
  return {
    kick: renderHit(0.35, (timeSec) => getWave(48 * timeSec + 3 * (1 - Math.exp(-35 * timeSec)))),
    snare: renderHit(0.32, (timeSec) => 1.3 * (getRandom() - 0.5) + 0.4 * getWave(185 * timeSec)),
    hat: renderHit(
      0.07,
      (timeSec) => 0.3 * getRandom() * getWave(9000 * timeSec + getRandom() / 2),
    ),
  };
}

function renderNotes(notes: number[], durationSec: number): Float32Array {
  const frequencies = notes.map(getFrequencyHz);
  return renderHit(durationSec, (timeSec) => {
    let sum = 0;
    for (const frequencyHz of frequencies) sum += getWave(frequencyHz * timeSec);
    return sum / frequencies.length;
  });
}

/** Returns a mono loop of `BEAT_BAR_COUNT` bars with drums, bass and chords. */
export function synthesizeBeat(song: Song, groove: Groove): Float32Array {
  const loop = createSilence(song, BEAT_BAR_COUNT);
  const drums = renderDrums();
  const patterns = GROOVES[groove];

  CHORDS.forEach((chord, barIndex) => {
    const mixPattern = (pattern: string, sound: Float32Array, gain: number): void => {
      [...pattern].forEach((symbol, stepIndex) => {
        const startSec = getStepSec(song, barIndex * STEPS_PER_BAR + stepIndex);
        if (symbol !== '.') mixSound(loop, sound, startSec, symbol === 'x' ? gain : gain / 2);
      });
    };
    const chordNotes = chord.map((interval) => song.rootNote + interval);
    const bassNote = song.rootNote + chord[0] - 12;
    mixPattern(patterns.kick, drums.kick, 0.9);
    mixPattern(patterns.snare, drums.snare, 0.9);
    mixPattern(patterns.hat, drums.hat, 0.9);
    mixPattern(patterns.kick, renderNotes([bassNote, bassNote - 12], getStepSec(song, 6)), 0.7);
    mixPattern('x.....o...o.....', renderNotes(chordNotes, getStepSec(song, 12)), 0.5);
  });
  return normalizePeak(loop, 0.9);
}
