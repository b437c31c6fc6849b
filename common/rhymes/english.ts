import { readTable, type RhymeIndex } from './indexFormat';
import { getVowels, type Pronunciation } from './phonemes';
import { removeAccents } from './words';

type ReadPronunciations = (word: string) => Pronunciation[];

const MIN_STEM_LENGTH = 3;

const SPELLED_VOWEL_PATTERN = /[aeiouy]+/g;
/** The last e of "time", "times" and "timed". It is syllabic in "faded" and "faces". */
const SILENT_E_PATTERN = /[aeiouy](?:[^aeiouy]*[^aeiouyl]|l+)(?:e|es|ed)$/;
const SYLLABIC_E_PATTERN = /(?:[td]ed|(?:[sxzcg]|[cs]h)es)$/;

/** Rap spellings and their dictionary spellings: nothin, playa, boyz, sooo. */
const RESPELLINGS: [RegExp, string][] = [
  [/in$/, 'ing'],
  [/ah?$/, 'er'],
  [/a[sz]$/, 'ers'],
  [/z$/, 's'],
  [/(.)\1{2,}/g, '$1'],
  [/(.)\1{2,}/g, '$1$1'],
];

function getPluralPhonemes(stemRhyme: string): string {
  if (/[szSZCJ]$/.test(stemRhyme)) return 'xz';
  return /[ptkfT]$/.test(stemRhyme) ? 's' : 'z';
}

function getPastPhonemes(stemRhyme: string): string {
  if (/[td]$/.test(stemRhyme)) return 'xd';
  return /[pkfTsSC]$/.test(stemRhyme) ? 't' : 'd';
}

/** Each pattern captures the stem, which may need `stemEnding` to be a word. */
const INFLECTIONS = [
  { pattern: /^(.*[^s'])'?s$/, stemEnding: '', getPhonemes: getPluralPhonemes },
  { pattern: /^(.*[sxzho])[e']s$/, stemEnding: '', getPhonemes: getPluralPhonemes },
  { pattern: /^(.*)ies$/, stemEnding: 'y', getPhonemes: getPluralPhonemes },
  { pattern: /^(.*e)d$/, stemEnding: '', getPhonemes: getPastPhonemes },
  { pattern: /^(.*)[e']d$/, stemEnding: '', getPhonemes: getPastPhonemes },
  { pattern: /^(.*(.))\2ed$/, stemEnding: '', getPhonemes: getPastPhonemes },
  { pattern: /^(.*)ied$/, stemEnding: 'y', getPhonemes: getPastPhonemes },
  { pattern: /^(.*)ing$/, stemEnding: 'e', getPhonemes: () => 'xG' },
  { pattern: /^(.*)ing$/, stemEnding: '', getPhonemes: () => 'xG' },
  { pattern: /^(.*(.))\2ing$/, stemEnding: '', getPhonemes: () => 'xG' },
];

/** Pronounces `word` as a regular inflection of a listed word. Empty if it is not one. */
export function pronounceInflection(word: string, readWord: ReadPronunciations): Pronunciation[] {
  for (const { pattern, stemEnding, getPhonemes } of INFLECTIONS) {
    const match = pattern.exec(word);
    const stem = match ? match[1] + stemEnding : '';
    const stemPronunciations = stem.length < MIN_STEM_LENGTH ? [] : readWord(stem);
    if (stemPronunciations.length === 0) continue;
    return stemPronunciations.map(({ syllableCount, rhyme, leadingVowels }) => {
      const phonemes = getPhonemes(rhyme);
      return {
        syllableCount: syllableCount + getVowels(phonemes).length,
        rhyme: rhyme + phonemes,
        leadingVowels,
      };
    });
  }
  return [];
}

/** Returns the suffixes of `word` that start at a syllable's vowel, longest first. */
export function getSpelledSuffixes(word: string): string[] {
  const suffixes = [...word.matchAll(SPELLED_VOWEL_PATTERN)].map(({ index }) => word.slice(index));
  const hasSilentE = SILENT_E_PATTERN.test(word) && !SYLLABIC_E_PATTERN.test(word);
  return hasSilentE ? suffixes.slice(0, -1) : suffixes;
}

function pronounceBySuffix(word: string, index: RhymeIndex): Pronunciation[] {
  const suffixes = getSpelledSuffixes(word);
  const [longestMatch] = suffixes.flatMap((suffix) => readTable(index.suffixes, suffix));
  return longestMatch ? [{ ...longestMatch, syllableCount: suffixes.length }] : [];
}

/** Tries the dictionary, then rap spellings, then the words that end in the same letters. */
export function pronounceEnglish(lowerCaseWord: string, index: RhymeIndex): Pronunciation[] {
  const word = removeAccents(lowerCaseWord);
  const readWord: ReadPronunciations = (spelling) => readTable(index.words, spelling);
  const respellings = RESPELLINGS.map(([pattern, ending]) => word.replace(pattern, ending));
  for (const spelling of new Set([word, ...respellings])) {
    const listed = readWord(spelling);
    const pronunciations = listed.length > 0 ? listed : pronounceInflection(spelling, readWord);
    if (pronunciations.length > 0) return pronunciations;
  }
  return pronounceBySuffix(word, index);
}
