import { readTable, type RhymeIndex } from './indexFormat';
import type { Pronunciation } from './phonemes';

const SPELLED_VOWEL_PATTERN = /[aeiou]+y?|y(?![aeiou])/g;
/** The last e of "time", "times" and "timed". It is syllabic in "faded" and "faces". */
const SILENT_E_PATTERN = /[aeiouy](?:[^aeiouy]*[^aeiouyl]|l+)(?:e|es|ed)$/;
const SYLLABIC_E_PATTERN = /(?:[td]ed|(?:[sxzcg]|[cs]h)es)$/;

// prettier-ignore
const UNSTRESSED_ENDINGS: Record<string, string> = {
  a: 'x', er: 'R', ey: 'i', i: 'i', ie: 'i', in: 'xn', ing: 'xG', le: 'xl', o: 'o', y: 'i',
};
const UNSTRESSED_ENDING_PATTERN = new RegExp(
  `^(.+?)(${Object.keys(UNSTRESSED_ENDINGS).join('|')})$`,
);

/** Returns the suffixes of `word` that start at a syllable's vowel, longest first. */
export function getSpelledSuffixes(word: string): string[] {
  const suffixes = [...word.matchAll(SPELLED_VOWEL_PATTERN)].map(({ index }) => word.slice(index));
  const hasSilentE = SILENT_E_PATTERN.test(word) && !SYLLABIC_E_PATTERN.test(word);
  return hasSilentE ? suffixes.slice(0, -1) : suffixes;
}

/** Returns the rhyme of the listed suffix that is the longest among `suffixes`. */
function findSuffixRhyme(suffixes: string[], index: RhymeIndex): string | undefined {
  return suffixes.flatMap((suffix) => readTable(index.suffixes, suffix))[0]?.rhyme;
}

/** Reads "Yeezy" as the "eeze" of "breeze" and an unstressed "y". */
function composeRhyme(word: string, index: RhymeIndex): string | undefined {
  const [, stem = '', ending = ''] = UNSTRESSED_ENDING_PATTERN.exec(word) ?? [];
  const stemSuffix = getSpelledSuffixes(stem).pop();
  const stemRhyme = stemSuffix && findSuffixRhyme([stemSuffix, `${stemSuffix}e`], index);
  return stemRhyme && stemRhyme + UNSTRESSED_ENDINGS[ending];
}

/** Pronounces an unknown word like the dictionary words that end in the same letters. */
export function pronounceBySuffix(word: string, index: RhymeIndex): Pronunciation[] {
  const suffixes = getSpelledSuffixes(word);
  const rhyme =
    findSuffixRhyme(suffixes.slice(0, -1), index) ??
    composeRhyme(word, index) ??
    findSuffixRhyme(suffixes.slice(-1), index);
  return rhyme ? [{ syllableCount: suffixes.length, rhyme, leadingVowels: '' }] : [];
}
