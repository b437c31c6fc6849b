import type { LyricsLanguage } from '../lyricsSchemas';

const NUMBER_WORDS = {
  en: {
    belowTwenty: `zero one two three four five six seven eight nine ten eleven twelve thirteen
      fourteen fifteen sixteen seventeen eighteen nineteen`,
    tens: 'twenty thirty forty fifty sixty seventy eighty ninety',
  },
  de: {
    belowTwenty: `null eins zwei drei vier fünf sechs sieben acht neun zehn elf zwölf dreizehn
      vierzehn fünfzehn sechzehn siebzehn achtzehn neunzehn`,
    tens: 'zwanzig dreißig vierzig fünfzig sechzig siebzig achtzig neunzig',
  },
};

const SCALES = [
  { size: 1_000_000, en: 'million', de: 'million' },
  { size: 1000, en: 'thousand', de: 'tausend' },
  { size: 100, en: 'hundred', de: 'hundert' },
];

/** Returns the words of a non-negative integer in spoken order. 100 is "hundred". */
export function spellNumber(value: number, language: LyricsLanguage): string[] {
  const { belowTwenty, tens } = NUMBER_WORDS[language];
  if (value < 20) return [belowTwenty.split(/\s+/)[value]!];

  const scale = SCALES.find(({ size }) => value >= size);
  const size = scale?.size ?? 10;
  const multiple = Math.floor(value / size);
  const remainderWords = value % size > 0 ? spellNumber(value % size, language) : [];
  if (scale) {
    const multipleWords = multiple > 1 ? spellNumber(multiple, language) : [];
    return [...multipleWords, scale[language], ...remainderWords];
  }

  const tensWord = tens.split(' ')[multiple - 2]!;
  if (language === 'de' && remainderWords.length > 0) return [...remainderWords, 'und', tensWord];
  return [tensWord, ...remainderWords];
}
