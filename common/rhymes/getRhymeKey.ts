import type { LyricsLanguage } from '../lyricsSchemas';
import { getPronunciations, normalizeWord } from './getPronunciations';

/** Returns one key per pronunciation of `word`: "live" rhymes with "give" and with "five". */
export function getRhymeKeys(word: string, language: LyricsLanguage): string[] {
  return getPronunciations(normalizeWord(word, language), language).map(({ rhyme }) => rhyme);
}

/** Returns a key that perfect rhymes share, or null if `word` cannot be pronounced. */
export function getRhymeKey(word: string, language: LyricsLanguage): string | null {
  return getRhymeKeys(word, language)[0] ?? null;
}
