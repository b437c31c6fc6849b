import { splitWords } from './words';

/** The closing bracket is optional, because it is missing while the ad-lib is being typed. */
const AD_LIB_PATTERN = /\([^)]*\)?|\[[^\]]*\]?/g;

/** Returns the words of `line` outside brackets, or all of them if the whole line is an ad-lib. */
export function getMainWords(line: string): string[] {
  const words = splitWords(line.replace(AD_LIB_PATTERN, ' '));
  return words.length > 0 ? words : splitWords(line);
}

/** Returns the word on which `line` rhymes, or null if the line has no word. */
export function getLastWord(line: string): string | null {
  return getMainWords(line).pop() ?? null;
}
