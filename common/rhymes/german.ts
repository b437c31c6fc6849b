import { type SpelledSyllable, splitGermanSyllables } from './germanSyllables';
import { readTable, type RhymeIndex } from './indexFormat';
import type { Pronunciation } from './phonemes';
import { removeAccents } from './words';

/** The long and the short phoneme of each spelled vowel. Long ä merges with e, as in the north. */
// prettier-ignore
const VOWEL_PHONEMES: Record<string, string> = {
  a: 'aA', e: 'eE', i: 'iI', o: 'oc', u: 'uU', ä: 'eE', ö: 'qQ', ü: 'yV', y: 'iV',
  aa: 'aa', ee: 'ee', ie: 'ii', oo: 'oo',
  ai: 'YY', ay: 'YY', ei: 'YY', ey: 'YY', au: 'WW', eu: 'OO', äu: 'OO', oi: 'OO',
};

/** Applied in order to the consonant letters after a vowel. */
const CONSONANT_RULES: [RegExp, string][] = [
  [/sch/g, 'S'],
  [/chs(?!t)|x/g, 'kß'],
  [/ch/g, 'X'],
  [/ck?/g, 'k'],
  [/t?z/g, 'tß'],
  [/dt/g, 't'],
  [/ng/g, 'G'],
  [/nk/g, 'Gk'],
  [/v|ph/g, 'f'],
  [/w/g, 'v'],
  [/[hq]/g, ''],
  [/^([lmnr]?)s$/, '$1z'],
  [/ß/g, 's'],
  [/(.)\1+/g, '$1'],
];

const DEVOICED_CONSONANTS: Record<string, string> = { b: 'p', d: 't', g: 'k', v: 'f', z: 's' };

/** A vowel is long before h, before one consonant, and before an inflected one: "sagt", "grüßt". */
const LENGTHENING_PATTERN = /^(?:h.*|[^x]?|[bgß]s?t)$/;

function transcribeConsonants(letters: string, isWordEnd: boolean): string {
  const phonemes = CONSONANT_RULES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    letters,
  );
  const devoicingPattern = isWordEnd ? /[bdgvz]/g : /[bdgvz](?=[stl])/g;
  return phonemes.replace(devoicingPattern, (consonant) => DEVOICED_CONSONANTS[consonant]!);
}

function transcribeSyllable(syllable: SpelledSyllable, isWordEnd: boolean): string {
  const { vowel, consonants, stress } = syllable;
  const coda = transcribeConsonants(consonants, isWordEnd);
  if (stress === 'reduced') return `x${coda}`.replace('xr', 'R');
  const isLong = stress === 'stressed' ? LENGTHENING_PATTERN.test(consonants) : consonants === '';
  const phonemes = VOWEL_PHONEMES[vowel]!.charAt(isLong ? 0 : 1) + coda;
  // The suffix "-ig" sounds like "-ich".
  return stress === 'unstressed' ? phonemes.replace('Ik', 'IX') : phonemes;
}

/** Pronounces a lower-case word by the rules of German spelling. Empty if it has no vowel. */
export function transcribeGerman(word: string): Pronunciation[] {
  const syllables = splitGermanSyllables(word);
  if (syllables.length === 0) return [];
  const phonemes = syllables.map((syllable, index) =>
    transcribeSyllable(syllable, index === syllables.length - 1),
  );
  const stresses = syllables.map(({ stress }) => stress);
  const rhymeStart = stresses.lastIndexOf('stressed');
  const previousStress = stresses.slice(0, rhymeStart).lastIndexOf('stressed');
  const leadingSyllables = previousStress < 0 ? [] : phonemes.slice(previousStress, rhymeStart);
  return [
    {
      syllableCount: syllables.length,
      rhyme: phonemes.slice(rhymeStart).join(''),
      leadingVowels: leadingSyllables.map((syllable) => syllable.charAt(0)).join(''),
    },
  ];
}

/** Tries the list of exceptions, then the spelling rules. */
export function pronounceGerman(lowerCaseWord: string, index: RhymeIndex): Pronunciation[] {
  const word = lowerCaseWord
    .replace(/ée?/g, 'ee')
    .replace(/[^a-zäöüß]/g, (letter) => removeAccents(letter).replace(/[^a-z]/, ''));
  const listed = readTable(index.words, word);
  return listed.length > 0 ? listed : transcribeGerman(word);
}
