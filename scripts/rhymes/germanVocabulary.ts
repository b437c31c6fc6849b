import { dictionary as german } from '@zxcvbn-ts/language-de';
import { dictionary as english } from '@zxcvbn-ts/language-en';

import type { GermanSpeller } from './GermanSpeller';
import { getRanks, LISTED_WORD_RANK, readWordList, readWordPattern } from './sources';

const SUBTITLE_WORDS = german['commonWords-de'];
/** Wikipedia's shorter words are mostly abbreviations, and its longer ones technical terms. */
const WIKIPEDIA_WORD_PATTERN = /^.{4,10}$/;

/** Ranks the words of the subtitles first, and after them the words that only Wikipedia has. */
export function getGermanRanks(): Map<string, number> {
  const wikipediaWords = german['wikipedia-de'].filter((word) => WIKIPEDIA_WORD_PATTERN.test(word));
  return getRanks([...new Set([...SUBTITLE_WORDS, ...wikipediaWords])]);
}

/** Detects spellings from before 1996 ("Paß") and Swiss ones ("gross"). */
function isRareSpelling(word: string, rank: number, ranks: Map<string, number>): boolean {
  const otherSpelling = word.replace(/ß|ss/, (letters) => (letters === 'ß' ? 'ss' : 'ß'));
  return (ranks.get(otherSpelling) ?? Infinity) < rank;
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
    if (isRareSpelling(word, rank, ranks)) continue;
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
