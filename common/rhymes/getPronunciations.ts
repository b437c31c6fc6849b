import type { LyricsLanguage } from '../lyricsSchemas';
import { pronounceEnglish } from './english';
import { pronounceGerman } from './german';
import { respellGerman } from './germanRespelling';
import { getLastWord } from './getLastWord';
import { loadIndex } from './loadIndex';
import type { Pronunciation } from './phonemes';
import { spellNumber } from './spellNumber';

const PRONOUNCERS = { en: pronounceEnglish, de: pronounceGerman };

/** Returns the lower-case words that are spoken for one result of `splitWords`. */
export function getSpokenWords(word: string, language: LyricsLanguage): string[] {
  const digits = word.replace(/\D/g, '');
  if (digits) return spellNumber(Number(digits), language);
  const lowerCaseWord = word.toLowerCase();
  return [language === 'de' ? respellGerman(lowerCaseWord, loadIndex('de')) : lowerCaseWord];
}

/** Returns the last spoken word of `text` in lower case, or '' if it has none. */
export function normalizeWord(text: string, language: LyricsLanguage): string {
  return getSpokenWords(getLastWord(text) ?? '', language).pop() ?? '';
}

/** Returns the pronunciations of a normalised word, the most usual one first. */
export function getPronunciations(word: string, language: LyricsLanguage): Pronunciation[] {
  return word ? PRONOUNCERS[language](word, loadIndex(language)) : [];
}
