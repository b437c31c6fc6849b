/** Letter pairs that begin a syllable together: "refrain" is not "ref" and "rain". */
const ONSET_PATTERN = /^(?:[^aeiouäöüy][aeiouäöü]|[bcfgkp][lr]|[dt]r|ch)$/;

function isCompoundOf(word: string, base: string): boolean {
  if (!word.endsWith(base)) return false;
  const head = word.slice(0, -base.length);
  return /.[aeiouäöüy]|[aeiouäöüy]./.test(head) && !ONSET_PATTERN.test(head.slice(-1) + base[0]);
}

/** Whether one lower-case word repeats the other as its last part: "night" and "midnight". */
export function isCompoundPair(first: string, second: string): boolean {
  return isCompoundOf(first, second) || isCompoundOf(second, first);
}
