import type { LyricsLanguage } from '../lyricsSchemas';
import { COSTS } from './costs';

const MANNERS = ['pbtdkg', 'fvTDszSZhXCJ', 'mnG', 'l', 'r', 'wj'];
const PLACES = ['pbmwfv', 'TDtdsznlr', 'SZCJjX', 'kgGh'];
const VOICED_CONSONANTS = 'bdgvDzZJmnGlrwj';
const SONORANTS = 'mnGlrwj';
const INFLECTION_CONSONANTS = 'sztd';

const CONSONANTS = new Map(
  [...MANNERS.join('')].map((consonant) => [
    consonant,
    {
      manner: MANNERS.findIndex((group) => group.includes(consonant)),
      place: PLACES.findIndex((group) => group.includes(consonant)),
      isVoiced: VOICED_CONSONANTS.includes(consonant),
      isSonorant: SONORANTS.includes(consonant),
    },
  ]),
);

/** Close vowels differ in length, rounding or stress only. Related ones are neighbours. */
const VOWEL_PAIRS: Record<LyricsLanguage, { close: string[]; related: string[] }> = {
  en: {
    close: ['xI', 'xA', 'xE', 'Uu', 'UA', 'co', 'Uc'],
    related: 'Ii IE Ee E@ @a Aa Ao Au ao ac ou oW YO Yi ei RA Rx Rc RE ix ox'.split(' '),
  },
  de: {
    close: ['iy', 'IV', 'eq', 'EQ', 'YO', 'aA', 'eE', 'iI', 'oc', 'uU', 'yV', 'qQ', 'Ra'],
    related: ['iV', 'Iy', 'eQ', 'Eq', 'xR', 'xI', 'xE', 'xa'],
  },
};

/** Maps `vowel` and each vowel that can stand in for it to the cost of that change. */
export function getSimilarVowels(vowel: string, language: LyricsLanguage): Map<string, number> {
  const { close, related } = VOWEL_PAIRS[language];
  const costs = new Map([[vowel, 0]]);
  for (const pair of [...close, ...related]) {
    if (!pair.includes(vowel)) continue;
    costs.set(
      pair.replace(vowel, ''),
      close.includes(pair) ? COSTS.closeVowel : COSTS.relatedVowel,
    );
  }
  return costs;
}

function getSubstitutionCosts(phoneme: string, language: LyricsLanguage): Map<string, number> {
  const features = CONSONANTS.get(phoneme);
  if (!features) return getSimilarVowels(phoneme, language);
  const costs = new Map<string, number>();
  for (const [consonant, other] of CONSONANTS) {
    let cost = COSTS.consonantChange;
    if (other.isVoiced !== features.isVoiced) cost += COSTS.voicingChange;
    if (other.place !== features.place) cost += COSTS.placeChange;
    if (other.manner !== features.manner) cost += COSTS.mannerChange;
    if (other.isSonorant !== features.isSonorant) cost += COSTS.sonorityChange;
    costs.set(consonant, cost);
  }
  return costs.set(phoneme, 0);
}

function getInsertionCost(phoneme: string): number {
  return INFLECTION_CONSONANTS.includes(phoneme) ? COSTS.extraInflection : COSTS.extraConsonant;
}

/** Returns a function that gives the weighted edit distance from `source` to its argument. */
export function createDistanceFunction(
  source: string,
  language: LyricsLanguage,
): (target: string) => number {
  const sourcePhonemes = [...source].map((phoneme) => ({
    deletionCost: getInsertionCost(phoneme),
    substitutionCosts: getSubstitutionCosts(phoneme, language),
  }));

  return (target) => {
    const row = [0];
    for (let index = 0; index < target.length; index++) {
      row.push(row[index]! + getInsertionCost(target.charAt(index)));
    }
    for (const { deletionCost, substitutionCosts } of sourcePhonemes) {
      let diagonal = row[0]!;
      row[0] = diagonal + deletionCost;
      for (let index = 0; index < target.length; index++) {
        const phoneme = target.charAt(index);
        const above = row[index + 1]!;
        row[index + 1] = Math.min(
          diagonal + (substitutionCosts.get(phoneme) ?? COSTS.unrelatedVowel),
          above + deletionCost,
          row[index]! + getInsertionCost(phoneme),
        );
        diagonal = above;
      }
    }
    return row[target.length]!;
  };
}
