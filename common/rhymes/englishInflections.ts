import { getVowels, type Pronunciation } from './phonemes';

export type ReadPronunciations = (word: string) => Pronunciation[];

const MIN_STEM_LENGTH = 3;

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
