import type { LyricsLanguage } from '../lyricsSchemas';
import { isCompoundPair } from './compounds';
import { COSTS } from './costs';
import { type Ending, getEndings } from './endings';
import { getPronunciations, normalizeWord } from './getPronunciations';
import { groupRhymes } from './groupRhymes';
import { getBucketKey } from './indexFormat';
import { loadBucket } from './loadIndex';
import { createDistanceFunction, getSimilarVowels } from './phonemeDistance';
import { getVowels } from './phonemes';
import { Ranking } from './Ranking';

export const MAX_RHYME_COUNT = 50;

/** A word that costs more is too rare and too distant to suggest, even in a short list. */
const MAX_COST = 16;

/** Adds the words that end like `ending` of `word` to `ranking`. */
function rankMatches(
  ranking: Ranking,
  word: string,
  ending: Ending,
  language: LyricsLanguage,
): void {
  const vowels = getVowels(ending.phonemes);
  // The bucket accounts for the first vowel, and the distance for the phonemes after it.
  const getDistance = createDistanceFunction(ending.phonemes.slice(1), language);

  for (const [vowel, vowelCost] of getSimilarVowels(vowels.charAt(0), language)) {
    for (const entry of loadBucket(getBucketKey(vowel, vowels.length), language)) {
      let cost = ending.cost + vowelCost + entry.cost;
      // Buckets are in order of cost, so no later entry can enter the ranking either.
      if (cost + COSTS.multiSyllable >= ranking.costLimit) break;

      if (ending.leadingVowels && entry.leadingVowels === ending.leadingVowels) {
        cost += COSTS.multiSyllable;
      }
      if (entry.phonemes !== ending.phonemes) cost += COSTS.nearRhyme;
      if (cost >= ranking.costLimit) continue;

      cost += getDistance(entry.phonemes.slice(1));
      const candidate = entry.word.toLowerCase();
      if (isCompoundPair(candidate, word)) cost += COSTS.compound;
      if (candidate !== word) ranking.addWord(entry.word, cost);
    }
  }
}

/**
 * Returns up to `MAX_RHYME_COUNT` rhymes for the last word of `text`: perfect rhymes, then near
 * rhymes, then compounds of the word itself, each part in order of closeness and word frequency.
 */
export function findRhymes(text: string, language: LyricsLanguage): string[] {
  const word = normalizeWord(text, language);
  const ranking = new Ranking(MAX_RHYME_COUNT, MAX_COST);
  for (const ending of getPronunciations(word, language).flatMap(getEndings)) {
    rankMatches(ranking, word, ending, language);
  }

  const candidates = ranking.getWords();
  const compounds = candidates.filter((candidate) => isCompoundPair(candidate.toLowerCase(), word));
  const others = candidates.filter((candidate) => !compounds.includes(candidate));
  const { perfect, near } = groupRhymes(word, others, language);
  return [...perfect, ...near, ...compounds];
}
