import type { Ending } from './endings';
import type { Pronunciation } from './phonemes';

/**
 * A generated index. It holds a few hundred long strings instead of an object per word, so
 * loading it is cheap, and a look-up parses only the strings that it reads.
 */
export type RhymeIndex = {
  /** By lower-case word. Lists only words that the language's rules would get wrong. */
  words: PronunciationTable;
  /** By spelled suffix, for unknown words. */
  suffixes: PronunciationTable;
  /** By `getBucketKey`: one line per suggestion, in order of cost. */
  buckets: Record<string, string>;
};

/** Lines of a spelling and its pronunciations, sharded by the first two letters. */
type PronunciationTable = Record<string, string>;

export type BucketEntry = Ending & { word: string };

function getShardKey(spelling: string): string {
  return spelling.slice(0, 2);
}

export function encodeTable(entries: Map<string, Pronunciation[]>): PronunciationTable {
  const table: PronunciationTable = {};
  for (const [spelling, pronunciations] of entries) {
    // The syllable count separates the other two fields: no phoneme is a digit.
    const fields = pronunciations.map(
      ({ leadingVowels, syllableCount, rhyme }) => `${leadingVowels}${syllableCount}${rhyme}`,
    );
    const key = getShardKey(spelling);
    table[key] = `${table[key] ?? '\n'}${spelling} ${fields.join(' ')}\n`;
  }
  return table;
}

export function readTable(table: PronunciationTable, spelling: string): Pronunciation[] {
  const shard = table[getShardKey(spelling)] ?? '';
  const linePrefix = `\n${spelling} `;
  const lineStart = shard.indexOf(linePrefix);
  if (lineStart < 0) return [];
  const fields = shard.slice(lineStart + linePrefix.length, shard.indexOf('\n', lineStart + 1));
  return fields.split(' ').map((field) => {
    const [leadingVowels = '', syllableCount, rhyme = ''] = field.split(/(\d+)/);
    return { syllableCount: Number(syllableCount), rhyme, leadingVowels };
  });
}

/** Endings share a bucket when they have the same first vowel and syllable count. */
export function getBucketKey(firstVowel: string, syllableCount: number): string {
  return `${firstVowel}${syllableCount}`;
}

export function encodeBucket(entries: BucketEntry[]): string {
  return entries
    .map(({ word, phonemes, cost, leadingVowels }) =>
      `${word} ${phonemes} ${cost.toFixed(1)} ${leadingVowels}`.trimEnd(),
    )
    .join('\n');
}

export function hasBucketWord(bucket: string, word: string): boolean {
  return bucket.startsWith(`${word} `) || bucket.includes(`\n${word} `);
}

export function decodeBucket(bucket: string): BucketEntry[] {
  return bucket.split('\n').map((line) => {
    const [word = '', phonemes = '', cost, leadingVowels = ''] = line.split(' ');
    return { word, phonemes, cost: Number(cost), leadingVowels };
  });
}
