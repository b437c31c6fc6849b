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

export type Suggestion = { word: string; rank: number; pronunciations: Pronunciation[] };

/** Ranks well below this cost about the same, so function words do not outrank everything. */
const RANK_SCALE = 500;

function createEntries({ word, rank, pronunciations }: Suggestion): BucketEntry[] {
  const frequencyCost = Math.log2(1 + rank / RANK_SCALE);
  const entries = pronunciations.flatMap((pronunciation) =>
    getEndings(pronunciation).map((ending) => {
      const leadingCount = pronunciation.syllableCount - getVowels(ending.phonemes).length;
      const cost = ending.cost + frequencyCost + leadingCount * COSTS.leadingSyllable;
      return { ...ending, word, cost };
    }),
  );
  return entries.filter(
    (entry) => entry === entries.find(({ phonemes }) => phonemes === entry.phonemes),
  );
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
