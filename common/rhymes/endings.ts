import { COSTS } from './costs';
import { getVowels, isReducedVowel, type Pronunciation } from './phonemes';

/** A final part of a word on which it can rhyme. */
export type Ending = {
  /** Starts with a vowel. */
  phonemes: string;
  leadingVowels: string;
  cost: number;
};

/** Returns the word's rhyme and, if it can carry a rhyme alone, its unstressed last syllable. */
export function getEndings({ rhyme, leadingVowels }: Pronunciation): Ending[] {
  const endings = [{ phonemes: rhyme, leadingVowels, cost: 0 }];
  const vowels = getVowels(rhyme);
  const lastVowel = vowels.slice(-1);
  const isPromoted = vowels.length > 2;
  if (isPromoted || (vowels.length === 2 && !isReducedVowel(lastVowel))) {
    endings.push({
      phonemes: rhyme.slice(rhyme.lastIndexOf(lastVowel)),
      leadingVowels: vowels.slice(0, -1),
      cost: isPromoted ? COSTS.promotedSyllable : COSTS.weakSyllable,
    });
  }
  return endings;
}
