import { getVowels, type Pronunciation } from '../../common/rhymes/phonemes';

/** Symbols that are missing here become their lower-case letter. */
// prettier-ignore
const PHONEMES: Record<string, string> = {
  AA: 'a', AE: '@', AH: 'A', AO: 'c', AW: 'W', AY: 'Y', EH: 'E', ER: 'R', EY: 'e', IH: 'I',
  IY: 'i', OW: 'o', OY: 'O', UH: 'U', UW: 'u', AH0: 'x', IH0: 'x',
  CH: 'C', DH: 'D', HH: 'h', JH: 'J', NG: 'G', SH: 'S', TH: 'T', Y: 'j', ZH: 'Z',
};

/** Distinctions that most American speakers do not make, and the dictionary makes unevenly. */
const MERGERS: [RegExp, string][] = [
  [/AO(\d)(?! R)/g, 'AA$1'], // caught, cot
  [/IY([12]) R/g, 'IH$1 R'], // here, near
  [/AE([12]) R/g, 'EH$1 R'], // marry, merry
  [/(1.*)IY2( Z)?$/, '$1IY0$2'], // the last syllable of "nobody" is unstressed
  [/(1 \w+ )OW2( [ZD])?$/, '$1OW0$2'], // as is that of "tomorrow"
];

function convertSymbols(symbols: string[]): string {
  return symbols
    .map((symbol) => PHONEMES[symbol] ?? PHONEMES[symbol.slice(0, 2)] ?? symbol.toLowerCase())
    .join('');
}

/** Converts a transcription of the CMU dictionary, such as "T AH0 N AY1 T". */
export function parseArpabet(transcription: string): Pronunciation {
  // A word that ends a line is stressed, even if the dictionary has only its weak form.
  const stressed = /[12]/.test(transcription) ? transcription : transcription.replace('0', '1');
  const symbols = MERGERS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    stressed,
  ).split(' ');
  const stressIndexes = symbols.flatMap((symbol, index) => (/[12]/.test(symbol) ? [index] : []));
  const rhymeStart = stressIndexes.pop() ?? 0;
  const previousStress = stressIndexes.pop() ?? rhymeStart;
  return {
    syllableCount: getVowels(convertSymbols(symbols)).length,
    rhyme: convertSymbols(symbols.slice(rhymeStart)),
    leadingVowels: getVowels(convertSymbols(symbols.slice(previousStress, rhymeStart))),
  };
}
