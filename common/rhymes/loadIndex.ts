import type { LyricsLanguage } from '../lyricsSchemas';
import { type BucketEntry, decodeBucket, type RhymeIndex } from './indexFormat';

// `require` defers evaluation to the first call. `npm run postinstall` generates both files.
const INDEX_LOADERS: Record<LyricsLanguage, () => RhymeIndex> = {
  en: () => require('./generated/en.json'),
  de: () => require('./generated/de.json'),
};

const indexes: Partial<Record<LyricsLanguage, RhymeIndex>> = {};
const decodedBuckets: Record<LyricsLanguage, Record<string, BucketEntry[]>> = { en: {}, de: {} };

export function loadIndex(language: LyricsLanguage): RhymeIndex {
  return (indexes[language] ??= INDEX_LOADERS[language]());
}

export function loadBucket(key: string, language: LyricsLanguage): BucketEntry[] {
  const bucket = loadIndex(language).buckets[key];
  return bucket ? (decodedBuckets[language][key] ??= decodeBucket(bucket)) : [];
}
