import type { LyricsLanguage } from '../lyricsSchemas';
import { getPronunciations, normalizeWord } from './getPronunciations';

/** Returns one key per pronunciation of `word`: "live" rhymes with "give" and with "five". */
export function getRhymeKeys(word: string, language: LyricsLanguage): string[] {
  return getPronunciations(normalizeWord(word, language), language).map(({ rhyme }) => rhyme);
}
