import { toLinearGain } from '@/src/domain/units';
import type { FilterSettings } from '@/src/services/AudioMixer';

/** A Butterworth high-pass of 12 dB an octave. */
export function createHighPass(frequencyHz: number): FilterSettings {
  return { frequencyHz, q: Math.SQRT1_2, lowGain: 0, bandGain: 0, highGain: 1 };
}

/** A peaking filter whose cut mirrors its boost. */
export function createBell(frequencyHz: number, gainDb: number, q: number): FilterSettings {
  const gain = toLinearGain(gainDb);
  return { frequencyHz, q: q * Math.sqrt(gain), lowGain: 1, bandGain: gain, highGain: 1 };
}

/** A shelf that has half of `gainDb` at about `frequencyHz`. */
export function createHighShelf(frequencyHz: number, gainDb: number): FilterSettings {
  const gain = toLinearGain(gainDb);
  return {
    frequencyHz: frequencyHz * gain ** 0.25,
    q: Math.SQRT1_2,
    lowGain: 1,
    bandGain: Math.sqrt(gain),
    highGain: gain,
  };
}
