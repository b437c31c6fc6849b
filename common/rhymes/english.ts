import { pronounceInflection, type ReadPronunciations } from './englishInflections';
import { pronounceBySuffix } from './englishSuffixes';
import { readTable, type RhymeIndex } from './indexFormat';
import type { Pronunciation } from './phonemes';
import { removeAccents } from './words';

/** Rap spellings and their dictionary spellings: nothin, playa, boyz, sooo. */
const RESPELLINGS: [RegExp, string][] = [
  [/in$/, 'ing'],
  [/ah?$/, 'er'],
  [/a[sz]$/, 'ers'],
  [/z$/, 's'],
  [/\B(.)\1{2,}/g, '$1'],
  [/\B(.)\1{2,}/g, '$1$1'],
];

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
