import type { LyricsLanguage } from '../lyricsSchemas';
import { getMainWords } from './getLastWord';
import { getPronunciations, getSpokenWords } from './getPronunciations';

/** Counts the syllables of `line` without its ad-libs. A word with no vowel ("brr") counts as 1. */
export function countSyllables(line: string, language: LyricsLanguage): number {
  return getMainWords(line)
    .flatMap((word) => getSpokenWords(word, language))
    .reduce((count, word) => count + (getPronunciations(word, language)[0]?.syllableCount ?? 1), 0);
}
