import type { LyricsLanguage } from '../lyricsSchemas';
import { getRhymeKeys } from './getRhymeKeys';

export type RhymeGroups = { perfect: string[]; near: string[] };

/** Splits `words` into the perfect rhymes of `word` and the rest, keeping their order. */
export function groupRhymes(
  word: string,
  words: readonly string[],
  language: LyricsLanguage,
): RhymeGroups {
  const keys = getRhymeKeys(word, language);
  const groups: RhymeGroups = { perfect: [], near: [] };
  for (const candidate of words) {
    const isPerfect = getRhymeKeys(candidate, language).some((key) => keys.includes(key));
    groups[isPerfect ? 'perfect' : 'near'].push(candidate);
  }
  return groups;
}
