/**
 * Both languages write a phoneme as one ASCII character, following one-letter ARPABET.
 * docs/rhymes.md lists them.
 */
const VOWEL_PATTERN = /[a@AcWYERIeioOUuxqQyV]/g;

/** The parts of a word's sound that matter for rhyme and metre. */
export type Pronunciation = {
  syllableCount: number;
  /** The phonemes from the last stressed vowel on. Equal rhymes make a perfect rhyme. */
  rhyme: string;
  /** The vowels before `rhyme`, from the previous stress on. Equal in "sunshine" and "punchline". */
  leadingVowels: string;
};

export function getVowels(phonemes: string): string {
  return phonemes.match(VOWEL_PATTERN)?.join('') ?? '';
}
