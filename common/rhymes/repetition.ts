/** Letter pairs that belong to one syllable: "refrain" is not "ref" and "rain". */
const ONSET_PATTERN = /^(?:[^aeiouäöüy][aeiouäöü]|[bcfgkp][lr]|[dt]r|ch|ea|oa)$/;

function isCompoundOf(word: string, base: string): boolean {
  if (!word.endsWith(base)) return false;
  const head = word.slice(0, -base.length);
  return /.[aeiouäöüy]|[aeiouäöüy]./.test(head) && !ONSET_PATTERN.test(head.slice(-1) + base[0]);
}

function isPluralOf(word: string, base: string): boolean {
  // Shorter pairs are often unrelated: "hi" and "his".
  if (base.length < 4 || !word.endsWith('s')) return false;
  return word.slice(0, -1) === base || word.replace(/ies$/, 'y') === base;
}

/** Whether one lower-case word only repeats the other: "night" with "midnight" or "nights". */
export function isRepetition(first: string, second: string): boolean {
  const word = first.length > second.length ? first : second;
  const base = first.length > second.length ? second : first;
  return isCompoundOf(word, base) || isPluralOf(word, base);
}
