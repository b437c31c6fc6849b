import type { LyricsLanguage } from '../lyricsSchemas';
import { COSTS } from './costs';

/** Manner of articulation: stops, fricatives and affricates, nasals, l, r, glides. */
const MANNERS = ['pbtdkg', 'fvTDszSZhXCJ', 'mnG', 'l', 'r', 'wj'];
/** Place of articulation: labial, dental and alveolar, palatal, velar and glottal. */
const PLACES = ['pbmwfv', 'TDtdsznlr', 'SZCJjX', 'kgGh'];
const VOICED_CONSONANTS = 'bdgvDzZJmnGlrwj';
const SONORANTS = 'mnGlrwj';
const INFLECTION_CONSONANTS = 'sztd';

type Consonant = { manner: number; place: number; isVoiced: boolean; isSonorant: boolean };

const CONSONANTS = new Map<string, Consonant>(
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
    close: ['xI', 'xA', 'xE', 'xR', 'Uu', 'UA', 'co', 'Uc'],
    related: 'Ii IE Ee E@ @a Aa Ao Au ao ac ou oW YO Yi ei RA Rc RE ix ox'.split(' '),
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

function getConsonantCost(first: Consonant, second: Consonant): number {
  if (first === second) return 0;
  let cost = COSTS.consonantChange;
  if (first.isVoiced !== second.isVoiced) cost += COSTS.voicingChange;
  if (first.place !== second.place) cost += COSTS.placeChange;
  if (first.manner !== second.manner) cost += COSTS.mannerChange;
  if (first.isSonorant !== second.isSonorant) cost += COSTS.sonorityChange;
  return cost;
}

/** Returns costs by the phoneme's character code, which the inner loop reads without a call. */
function createCostTable(defaultCost: number, costs: Iterable<[string, number]>): number[] {
  const table = new Array<number>(128).fill(defaultCost);
  for (const [phoneme, cost] of costs) table[phoneme.charCodeAt(0)] = cost;
  return table;
}

function createSubstitutionCosts(phoneme: string, language: LyricsLanguage): number[] {
  const consonant = CONSONANTS.get(phoneme);
  return createCostTable(
    COSTS.unrelatedPhoneme,
    consonant
      ? [...CONSONANTS].map(([symbol, other]) => [symbol, getConsonantCost(consonant, other)])
      : getSimilarVowels(phoneme, language),
  );
}

const INSERTION_COSTS = createCostTable(
  COSTS.extraPhoneme,
  [...INFLECTION_CONSONANTS].map((consonant) => [consonant, COSTS.extraInflection]),
);

/** Returns a function that gives the weighted edit distance from `source` to its argument. */
export function createDistanceFunction(
  source: string,
  language: LyricsLanguage,
): (target: string) => number {
  const sourcePhonemes = [...source].map((phoneme) => ({
    deletionCost: INSERTION_COSTS[phoneme.charCodeAt(0)]!,
    substitutionCosts: createSubstitutionCosts(phoneme, language),
  }));
  /** One row of the Wagner-Fischer matrix, reused by every call. */
  const row = [0];

  return (target) => {
    row[0] = 0;
    for (let index = 0; index < target.length; index++) {
      row[index + 1] = row[index]! + INSERTION_COSTS[target.charCodeAt(index)]!;
    }
    for (const { deletionCost, substitutionCosts } of sourcePhonemes) {
      let diagonal: number = row[0];
      row[0] = diagonal + deletionCost;
      for (let index = 0; index < target.length; index++) {
        const code = target.charCodeAt(index);
        const above = row[index + 1]!;
        row[index + 1] = Math.min(
          diagonal + substitutionCosts[code]!,
          above + deletionCost,
          row[index]! + INSERTION_COSTS[code]!,
        );
        diagonal = above;
      }
    }
    return row[target.length]!;
  };
}
