import { dictionary as german } from '@zxcvbn-ts/language-de';
import { dictionary as english } from '@zxcvbn-ts/language-en';

import type { GermanSpeller } from './GermanSpeller';
import { getRanks, LISTED_WORD_RANK, readWordList, readWordPattern } from './sources';

const SUBTITLE_WORDS = german['commonWords-de'];
/** Wikipedia's long words are technical terms, and its short ones fill gaps in the subtitles. */
const MAX_WIKIPEDIA_WORD_LENGTH = 9;

/** Ranks the words of the subtitles first, and after them the words that only Wikipedia has. */
export function getGermanRanks(): Map<string, number> {
  const wikipediaWords = german['wikipedia-de'].filter(
    (word) => word.length <= MAX_WIKIPEDIA_WORD_LENGTH,
  );
  return getRanks([...new Set([...SUBTITLE_WORDS, ...wikipediaWords])]);
}

/** Returns the words to suggest, as displayed, with their frequency rank. */
export function buildGermanVocabulary(
  ranks: Map<string, number>,
  speller: GermanSpeller,
): Map<string, number> {
  const listedWords = readWordList('germanWords.txt');
  const lowerCaseListedWords = new Set(listedWords.map((word) => word.toLowerCase()));
  const excludedPattern = readWordPattern('germanExcluded.txt');
  const names = new Set([
    ...german['firstnames-de'],
    ...german['lastnames-de'],
    ...english['firstnames-en'],
  ]);

  const vocabulary = new Map<string, number>();
  for (const [word, rank] of ranks) {
    if (lowerCaseListedWords.has(word) || excludedPattern.test(word)) continue;
    const mayBeDerived = rank < SUBTITLE_WORDS.length && !names.has(word);
    const spelling =
      speller.spellListedWord(word) ?? (mayBeDerived ? speller.spellDerivedWord(word) : null);
    if (spelling) vocabulary.set(spelling, rank);
  }
  for (const word of listedWords) {
    vocabulary.set(word, Math.min(ranks.get(word.toLowerCase()) ?? Infinity, LISTED_WORD_RANK));
  }
  return vocabulary;
}
