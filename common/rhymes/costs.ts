/**
 * The ranking's weights. A suggestion's cost is their sum, and the lowest sum ranks first.
 * The unit is log2 of the frequency rank: a cost of 1 counts as much as a doubled rank.
 */
export const COSTS = {
  /** Any rhyme that is not perfect. */
  nearRhyme: 2,
  /** Each syllable before the rhyme. */
  leadingSyllable: 0.6,
  /** Negative: the vowels before the rhyme match as well. */
  multiSyllable: -2.5,
  /** One word is a compound of the other. */
  compound: 1,

  /** Rhyming on an unstressed last syllable that can take a beat: "memory" with "free". */
  promotedSyllable: 1,
  /** Rhyming on the syllable directly after the stress: "money" with "free". */
  weakSyllable: 4,

  closeVowel: 1,
  relatedVowel: 3,
  unrelatedVowel: 6,

  consonantChange: 0.5,
  voicingChange: 0.5,
  placeChange: 0.5,
  mannerChange: 1.5,
  sonorityChange: 0.5,
  /** One word has an extra s, z, t or d, as an inflection adds. */
  extraInflection: 1.2,
  extraConsonant: 2.5,
};
