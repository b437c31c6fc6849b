const LETTER = 'A-Za-zÀ-ÖØ-öø-žẞ';
/** Latin letters with the apostrophes inside and after them, or digits. */
const WORD_PATTERN = new RegExp(`[${LETTER}]+(?:'[${LETTER}]+)*'?|\\d+(?:[.,]\\d{3}\\b)*`, 'g');
/** Matches runnin', doin' and bein', but not German mein' or allein'. */
const DROPPED_G_PATTERN = /(?:[aeiouy][^aeiou]{1,4}|[iouy]|ee|^be)in'$/;
/** Longer than any real word. Bounds the work that one look-up can cause. */
const MAX_WORD_LENGTH = 64;

function restoreEnding(word: string): string {
  if (!DROPPED_G_PATTERN.test(word.toLowerCase())) return word.replace(/'$/, '');
  return word.replace(/n'$/, 'ng').replace(/N'$/, 'NG');
}

/** Returns the words of `text` without punctuation and emoji. "runnin’" becomes "running". */
export function splitWords(text: string): string[] {
  const normalizedText = text
    .normalize('NFC')
    .replace(/[‘’‚ʼ´`]/g, "'")
    .replace(/(^|\s)'([^\s']+)'/g, '$1$2');
  const words = normalizedText.match(WORD_PATTERN) ?? [];
  return words.map((word) => restoreEnding(word.slice(-MAX_WORD_LENGTH)));
}

/** Returns `word` and its other spellings: "nothing" for "nothin", "gehn" for "geh'n". */
export function getSpellingVariants(word: string): string[] {
  return [word, word.replace(/'/g, ''), restoreEnding(`${word}'`)];
}

export function removeAccents(word: string): string {
  return word.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}
