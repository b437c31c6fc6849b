import { SAMPLE_RATE } from '@/common/limits';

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

/**
 * In a bar's rhythm, `x` starts a syllable and `-` holds it. `intervals` are the notes to choose
 * from, in semitones from the key's root.
 */
const STYLES = {
  rap: {
    rhythms: ['x-xxx-x-xxx-x--.', 'xxx-x-xxx-x-x-..', 'x-x-xxx-x-xxx--.'],
    intervals: [-12, -12, -9, -7],
  },
  sung: {
    rhythms: ['x--x--x-x------.', 'x-x-x---x--x---.', 'x---x-x--x-----.'],
    intervals: [0, 3, 5, 7, 10],
  },
  adLib: { rhythms: ['x-x--..x---x--..', 'x--.x-x----.x--.'], intervals: [7, 10, 12] },
};

/** Equal phrases have the same rhythm and melody. `takeIndex` varies the dynamics and vowels. */
export type Phrase = { style: keyof typeof STYLES; bars: number; seed: number };

/** The first two formants of the vowels a, e, i, o and u, in hertz. */
const VOWELS = [
  [730, 1090],
  [530, 1840],
  [390, 1990],
  [570, 840],
  [440, 1020],
] as const;
type Vowel = (typeof VOWELS)[number];

const FORMANT_POLE_RADIUS = 0.992;
const VIBRATO_HZ = 5.5;
const VIBRATO_DEPTH = 0.012;

function pickItem<Item>(items: readonly Item[], getRandom: () => number): Item {
  return items[Math.floor(getRandom() * items.length)]!;
}

/** A two-pole resonator. */
class FormantFilter {
  private readonly feedback: number;
  private lastOutput = 0;
  private secondLastOutput = 0;

  constructor(frequencyHz: number) {
    this.feedback = 2 * FORMANT_POLE_RADIUS * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE);
  }

  processSample(input: number): number {
    const output =
      input + this.feedback * this.lastOutput - FORMANT_POLE_RADIUS ** 2 * this.secondLastOutput;
    this.secondLastOutput = this.lastOutput;
    this.lastOutput = output;
    return output;
  }
}

/** Filters a sawtooth wave through the vowel's formants. */
function renderSyllable(note: number, vowel: Vowel, durationSec: number): Float32Array {
  const firstFormant = new FormantFilter(vowel[0]);
  const secondFormant = new FormantFilter(vowel[1]);
  const frequencyHz = getFrequencyHz(note);
  const vibratoRate = 2 * Math.PI * VIBRATO_HZ;
  const syllable = renderSound(durationSec, (timeSec) => {
    const vibrato = Math.sin(vibratoRate * timeSec);
    const cycleCount = frequencyHz * (timeSec + (VIBRATO_DEPTH * vibrato) / vibratoRate);
    const sawtooth = cycleCount - Math.floor(cycleCount) - 0.5;
    const progress = timeSec / durationSec;
    const level = Math.sqrt(progress) * (1 - progress * progress) * (1 + 0.08 * vibrato);
    return level * secondFormant.processSample(firstFormant.processSample(sawtooth));
  });
  return normalizePeak(syllable, 1);
}

/** Returns `phrase.bars` bars of mono, wordless vocals in the song's key. */
export function synthesizeVoice(song: Song, phrase: Phrase, takeIndex = 0): Float32Array {
  const { rhythms, intervals } = STYLES[phrase.style];
  const getPhraseRandom = createRandom(phrase.seed);
  const getTakeRandom = createRandom(phrase.seed * 100 + takeIndex);
  const samples = createSilence(song, phrase.bars);

  for (let barIndex = 0; barIndex < phrase.bars; barIndex++) {
    for (const match of pickItem(rhythms, getPhraseRandom).matchAll(/x-*/g)) {
      const note = song.rootNote + pickItem(intervals, getPhraseRandom);
      // The extra quarter step joins each syllable to the next.
      const durationSec = getStepSec(song, match[0].length + 0.25);
      const syllable = renderSyllable(note, pickItem(VOWELS, getTakeRandom), durationSec);
      const startSec = getStepSec(song, barIndex * STEPS_PER_BAR + match.index);
      mixSound(samples, syllable, startSec, 0.25 + 0.75 * getTakeRandom());
    }
  }
  return normalizePeak(samples, 0.7);
}
