import { splitWords } from './words';

/** Text in brackets, including a last bracket that is still being typed. */
const AD_LIB_PATTERN = /[([][^()[\]]*[)\]]|[([](?!\s)[^()[\]]*$/g;
const REPEAT_MARK_PATTERN = /\s(?:[x×]\d+|\d+[x×])\s*$/i;

/** Returns the words of `line` outside brackets, or all of them if the whole line is an ad-lib. */
export function getMainWords(line: string): string[] {
  const words = splitWords(line.replace(AD_LIB_PATTERN, ' ').replace(REPEAT_MARK_PATTERN, ''));
  return words.length > 0 ? words : splitWords(line);
}

/** Returns the word on which `line` rhymes, or null if the line has no word. */
export function getLastWord(line: string): string | null {
  return getMainWords(line).pop() ?? null;
}
