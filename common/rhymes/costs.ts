/**
 * The ranking's weights. A suggestion's cost is their sum, and the lowest sum ranks first.
 * The unit is log2 of the frequency rank: a cost of 1 counts as much as a doubled rank.
 */
export const COSTS = {
  /** Any rhyme that is not perfect. */
  nearRhyme: 1.8,
  /** Each syllable before the rhyme. */
  leadingSyllable: 0.9,
  /** A stress before the rhyme, as compounds have: "Kofferraum". */
  leadingStress: 1,
  /** Negative: the vowels before the rhyme match as well. */
  multiSyllable: -2.5,
  /** One word is a compound or the plural of the other. */
  repetition: 1,

  /** Rhyming on an unstressed last syllable that can take a beat: "memory" with "free". */
  promotedSyllable: 3,

  closeVowel: 1.3,
  relatedVowel: 3,
  unrelatedPhoneme: 6,

  consonantChange: 0.5,
  voicingChange: 0.8,
  placeChange: 0.3,
  mannerChange: 1.5,
  sonorityChange: 0.5,
  /** One word has an extra s, z, t or d, as an inflection adds. */
  extraInflection: 1.2,
  extraPhoneme: 1.7,
};
