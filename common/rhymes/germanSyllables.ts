/** A spelled vowel and the consonant letters between it and the next vowel. */
export type SpelledSyllable = {
  vowel: string;
  consonants: string;
  stress: 'stressed' | 'unstressed' | 'reduced';
};

const SYLLABLE_PATTERN = /(aa|ee|oo|ie|[ae][iyu]|äu|oi|[aeiouäöüy])([^aeiouäöüy]*)/g;

const PARTICLE = 'un|an|ab|auf|aus|ein|vor|zu|um|mit|nach|durch|weg|hin|her|fest|los|r(?:aus|ein)';
const PREFIX = `^(?:${PARTICLE})?(?:be|ge|ver|zer|er|ent|emp)`;
const ONSET = '(?:sch[lmnrw]?|s[pt]r?|pf[lr]?|[bfgkp][lr]|[dt]r|[gk]n|[kz]w|[^aeiouäöüy])?';
/** The letters before a stem's vowel when an unstressed prefix precedes it: "verl" in "verletzt". */
const PREFIXED_STEM_PATTERN = new RegExp(`${PREFIX}${ONSET}$`);
const SUFFIX_LIKE_STEM_PATTERN = /^(?:ung|ich|isch|e[^aeiouäöüy]+[eu])/;

/** From a reduced e to the end of the word: "-en", "-ern", "-elte", "-enden", "-erung". */
const REDUCED_ENDING_PATTERN = /^e(?:[lr](?:nd?|s?t|s)?|nd?s?|s?t|[ms])?(?:$|e|ung|i[gn]|lich)/;
/** Suffixes with a full but unstressed vowel. The hyphen stands before that vowel. */
const UNSTRESSED_SUFFIX_PATTERNS = [
  /(?:-ig|-isch|l-ich)(?:s?t|er)?(?:e[mnrs]?)?$/,
  /-ung(?:en)?$/,
  /n-issen?$/,
  /(?:er|ig|nd|[nstz]t)-in$/,
  /-(?:[aiouy]s?|um)$/,
];

/** Makes each vowel group one syllable: "Qual" has one, "Station" two and "beeilen" three. */
function respellVowelGroups(word: string): string {
  return word
    .replace(/qu/g, 'kw')
    .replace(/tion/g, 'zjon')
    .replace(/([aeiouäöü][^aeiouäöü]+)i(?=[aouö]|ell|ent)/g, '$1j')
    .replace(/^([bg]e)(?=e(?:i|h|nd|r[bdn]))/, '$1h')
    .replace(/^y(?=[aeiou])/, 'j');
}

function getStress(word: string, vowel: string, vowelIndex: number): SpelledSyllable['stress'] {
  const head = word.slice(0, vowelIndex);
  const ending = word.slice(vowelIndex);
  if (!/[aeiouäöüy]/.test(head)) return 'stressed';
  // "gesungen" and "gewesen" end like suffixes, but have no other stem.
  if (PREFIXED_STEM_PATTERN.test(head) && SUFFIX_LIKE_STEM_PATTERN.test(ending)) return 'stressed';
  if (vowel === 'e') return REDUCED_ENDING_PATTERN.test(ending) ? 'reduced' : 'stressed';

  const isSuffix = UNSTRESSED_SUFFIX_PATTERNS.some((pattern) => pattern.test(`${head}-${ending}`));
  return isSuffix ? 'unstressed' : 'stressed';
}

/** Splits a lower-case German word at its vowels and estimates the stress of each. */
export function splitGermanSyllables(lowerCaseWord: string): SpelledSyllable[] {
  const word = respellVowelGroups(lowerCaseWord);
  const syllables: SpelledSyllable[] = [];
  for (const match of word.matchAll(SYLLABLE_PATTERN)) {
    const [, vowel = '', consonants = ''] = match;
    const stress = getStress(word, vowel, match.index);
    const previous = syllables[syllables.length - 1];
    if (
      previous &&
      stress === 'stressed' &&
      PREFIXED_STEM_PATTERN.test(word.slice(0, match.index))
    ) {
      previous.stress = 'reduced';
    }
    syllables.push({ vowel, consonants, stress });
  }
  return syllables;
}
