import type { LyricsLanguage } from '../lyricsSchemas';
import { COSTS } from './costs';
import { type Ending, getEndings } from './endings';
import { getPronunciations, normalizeWord } from './getPronunciations';
import { groupRhymes } from './groupRhymes';
import { getBucketKey } from './indexFormat';
import { loadBucket } from './loadIndex';
import { createDistanceFunction, getSimilarVowels } from './phonemeDistance';
import { getVowels } from './phonemes';
import { Ranking } from './Ranking';
import { isRepetition } from './repetition';
import { getSpellingVariants } from './words';

export const MAX_RHYME_COUNT = 50;

/** A word that costs more is too rare and too distant to suggest, even in a short list. */
const MAX_COST = 14;
/** "memory" is a good suggestion for "free", but "free" follows "enemy" among those for "memory". */
const QUERY_ENDING_WEIGHT = 2;

/** Adds the words that end like `ending` of `word` to `ranking`. */
function rankMatches(
  ranking: Ranking,
  word: string,
  ending: Ending,
  language: LyricsLanguage,
): void {
  const ownSpellings = getSpellingVariants(word);
  const vowels = getVowels(ending.phonemes);
  const multiSyllableCost = ending.leadingVowels ? COSTS.multiSyllable : 0;
  // The bucket accounts for the first vowel, and the distance for the phonemes after it.
  const getDistance = createDistanceFunction(ending.phonemes.slice(1), language);

  for (const [vowel, vowelCost] of getSimilarVowels(vowels.charAt(0), language)) {
    for (const entry of loadBucket(getBucketKey(vowel, vowels.length), language)) {
      let cost = ending.cost * QUERY_ENDING_WEIGHT + vowelCost + entry.cost;
      // Buckets are in order of cost, so no later entry can enter the ranking either.
      if (cost + multiSyllableCost >= ranking.costLimit) break;

      if (entry.leadingVowels === ending.leadingVowels) cost += multiSyllableCost;
      if (entry.phonemes !== ending.phonemes) cost += COSTS.nearRhyme;
      if (cost >= ranking.costLimit) continue;

      cost += getDistance(entry.phonemes.slice(1));
      if (cost >= ranking.costLimit) continue;

      const candidate = entry.word.toLowerCase();
      if (isRepetition(candidate, word)) cost += COSTS.repetition;
      if (!ownSpellings.includes(candidate)) ranking.addWord(entry.word, cost);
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
  const repetitions = candidates.filter((candidate) => isRepetition(candidate.toLowerCase(), word));
  const others = candidates.filter((candidate) => !repetitions.includes(candidate));
  const { perfect, near } = groupRhymes(word, others, language);
  return [...perfect, ...near, ...repetitions];
}
