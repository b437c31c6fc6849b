import { pronounceInflection, type ReadPronunciations } from './englishInflections';
import { pronounceBySuffix } from './englishSuffixes';
import { readTable, type RhymeIndex } from './indexFormat';
import type { Pronunciation } from './phonemes';
import { removeAccents } from './words';

/** Rap spellings and elisions: nothin, playa, boyz, sooo, heav'n, mem'ry, fam'ly. */
const RESPELLINGS: [RegExp, string][] = [
  [/in$/, 'ing'],
  [/ah?$/, 'er'],
  [/a[sz]$/, 'ers'],
  [/z$/, 's'],
  [/\B(.)\1{2,}/g, '$1'],
  [/\B(.)\1{2,}/g, '$1$1'],
  [/'/g, 'e'],
  [/'/g, 'o'],
  [/'/g, 'i'],
];

function pronounceByDictionary(word: string, index: RhymeIndex): Pronunciation[] {
  const readWord: ReadPronunciations = (spelling) => readTable(index.words, spelling);
  const listed = readWord(word);
  return listed.length > 0 ? listed : pronounceInflection(word, readWord);
}

/** Tries the dictionary, then other spellings, then the words that end in the same letters. */
export function pronounceEnglish(lowerCaseWord: string, index: RhymeIndex): Pronunciation[] {
  const word = removeAccents(lowerCaseWord);
  const listed = pronounceByDictionary(word, index);
  if (listed.length > 0) return listed;
  for (const [pattern, replacement] of RESPELLINGS) {
    const pronunciations = pronounceByDictionary(word.replace(pattern, replacement), index);
    if (pronunciations.length > 0) return pronunciations;
  }
  return pronounceBySuffix(word, index);
}
