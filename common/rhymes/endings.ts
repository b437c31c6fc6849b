import { COSTS } from './costs';
import { getVowels, type Pronunciation } from './phonemes';

/** A final part of a word on which it can rhyme. */
export type Ending = {
  /** Starts with a vowel. */
  phonemes: string;
  leadingVowels: string;
  cost: number;
};

/** Returns the word's rhyme, and its last syllable if that is far enough from the stress. */
export function getEndings({ rhyme, leadingVowels }: Pronunciation): Ending[] {
  const endings = [{ phonemes: rhyme, leadingVowels, cost: 0 }];
  const vowels = getVowels(rhyme);
  if (vowels.length > 2) {
    endings.push({
      phonemes: rhyme.slice(rhyme.lastIndexOf(vowels.slice(-1))),
      leadingVowels: vowels.slice(0, -1),
      cost: COSTS.promotedSyllable,
    });
  }
  return endings;
}
