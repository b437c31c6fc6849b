import { pronounceGerman } from './german';
import { getBucketKey, hasBucketWord, type RhymeIndex } from './indexFormat';
import { getVowels } from './phonemes';

const RESPELLINGS: [RegExp, string][] = [
  // Typed without umlauts and ß: Traenen, schoen, Glueck, Strasse.
  [/ae/g, 'ä'],
  [/oe/g, 'ö'],
  [/ue/g, 'ü'],
  [/ss/g, 'ß'],
  // Former spellings: Kuß, Muth, Brodt, seyn, Hertz, Wercke, ruffen.
  [/ß/g, 'ss'],
  [/th|dt/g, 't'],
  [/dt/g, 'd'],
  [/ey/g, 'ei'],
  [/([lnr]|ei|[aeä]u)(?:t(?=z)|c(?=k))/g, '$1'],
  [/ff/g, 'f'],
  // This n is a syllable, as in Leb'n. That of geh'n is not.
  [/([bdfgkpstzß]|ch)'n$/, '$1en'],
];

/** Bounds the work for a word that matches many rules. */
const MAX_COMBINED_SPELLING_COUNT = 4;

function isIndexed(word: string, index: RhymeIndex): boolean {
  const vowels = getVowels(pronounceGerman(word, index)[0]?.rhyme ?? '');
  const bucket = index.buckets[getBucketKey(vowels.charAt(0), vowels.length)] ?? '';
  const noun = word.charAt(0).toUpperCase() + word.slice(1);
  return hasBucketWord(bucket, word) || hasBucketWord(bucket, noun);
}

/** Returns the spelling under which `index` lists the lower-case `word`, or else `word` itself. */
export function respellGerman(word: string, index: RhymeIndex): string {
  const spellings = new Set([word]);
  for (const [pattern, replacement] of RESPELLINGS) {
    for (const spelling of [...spellings].slice(0, MAX_COMBINED_SPELLING_COUNT)) {
      spellings.add(spelling.replace(pattern, replacement));
    }
  }
  if (spellings.size === 1) return word;
  return [...spellings].find((spelling) => isIndexed(spelling, index)) ?? word;
}
