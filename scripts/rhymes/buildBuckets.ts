import { COSTS } from '../../common/rhymes/costs';
import { getEndings } from '../../common/rhymes/endings';
import {
  type BucketEntry,
  encodeBucket,
  getBucketKey,
  type RhymeIndex,
} from '../../common/rhymes/indexFormat';
import { getVowels, type Pronunciation } from '../../common/rhymes/phonemes';
import { readWordPattern } from './sources';

type Suggestion = { word: string; rank: number; pronunciations: Pronunciation[] };

/** Ranks well below this cost about the same, so function words do not outrank everything. */
const RANK_SCALE = 1500;

function getLengthCost({ syllableCount, rhyme, leadingVowels }: Pronunciation): number {
  const leadingCount = syllableCount - getVowels(rhyme).length;
  return leadingCount * COSTS.leadingSyllable + (leadingVowels ? COSTS.leadingStress : 0);
}

function createEntries({ word, rank, pronunciations }: Suggestion): BucketEntry[] {
  return pronunciations.flatMap((pronunciation) => {
    const wordCost = Math.log2(1 + rank / RANK_SCALE) + getLengthCost(pronunciation);
    return getEndings(pronunciation).map((ending) => ({
      ...ending,
      word,
      cost: ending.cost + wordCost,
    }));
  });
}

/** Files each suggestion under its endings. Slurs of either language are left out. */
export function buildBuckets(suggestions: Suggestion[]): RhymeIndex['buckets'] {
  const slurPattern = readWordPattern('slurs.txt');
  const entries = suggestions
    .filter(({ word }) => !slurPattern.test(word))
    .flatMap(createEntries)
    .sort((first, second) => first.cost - second.cost);

  const buckets: Record<string, BucketEntry[]> = {};
  for (const entry of entries) {
    const vowels = getVowels(entry.phonemes);
    (buckets[getBucketKey(vowels.charAt(0), vowels.length)] ??= []).push(entry);
  }
  return Object.fromEntries(
    Object.entries(buckets).map(([key, bucket]) => [key, encodeBucket(bucket)]),
  );
}
