import { isDeepStrictEqual } from 'node:util';

import { transcribeGerman } from '../../common/rhymes/german';
import { encodeTable, type RhymeIndex } from '../../common/rhymes/indexFormat';
import type { Pronunciation } from '../../common/rhymes/phonemes';
import { buildBuckets } from './buildBuckets';
import { type GermanLexicon, readGermanLexicon } from './germanLexicon';
import { GermanSpeller } from './GermanSpeller';
import { buildGermanVocabulary, getGermanRanks } from './germanVocabulary';
import { readWordMap } from './sources';

/** Captures the long vowel and the consonant of a stem: "holen", "hören", "suchen". */
const LONG_STEM_PATTERN = /[^aeiouäöü](?:([aouäöü])([flmnrs])|(u)(ch))en$/;

/** "holt" keeps the long vowel of "holen", which its spelling hides: it sounds like "hohlt". */
function respellVerbForms({ formsByInfinitive, nounLemmas }: GermanLexicon): Map<string, string[]> {
  const respellings = new Map<string, string[]>();
  for (const [infinitive, forms] of formsByInfinitive) {
    const [vowel, consonant] = LONG_STEM_PATTERN.exec(infinitive)?.slice(1).filter(Boolean) ?? [];
    if (!vowel) continue;
    const stemEndPattern = new RegExp(`${vowel}(?=${consonant}(?:s?t|t?en?|test)$)`);
    for (const form of forms) {
      if (!stemEndPattern.test(form) || nounLemmas.has(form)) continue;
      respellings.set(form, [form.replace(stemEndPattern, `${vowel}h`)]);
    }
  }
  return respellings;
}

/** The i of "Heldin" is short, as its plural "Heldinnen" shows. That of "Termin" is long. */
function respellFeminineNouns({ nounLemmas, nounForms }: GermanLexicon): Map<string, string[]> {
  const nouns = [...nounLemmas].filter(
    (noun) => noun.endsWith('in') && nounForms.has(`${noun}nen`),
  );
  return new Map(nouns.map((noun) => [noun, [`${noun}n`]]));
}

export function buildGermanIndex(): RhymeIndex {
  const lexicon = readGermanLexicon();
  const ranks = getGermanRanks();
  const speller = new GermanSpeller(lexicon, ranks);
  const listedRespellings = readWordMap('germanPronunciations.txt');
  const respellings = new Map([
    ...respellVerbForms(lexicon),
    ...respellFeminineNouns(lexicon),
    ...listedRespellings,
  ]);

  /** A compound takes the respelling of its last part: "Tagebuch" that of "Buch". */
  function findRespellings(word: string): string[] | undefined {
    const head = respellings.has(word) ? word : (speller.findCompoundHead(word) ?? word);
    return respellings.get(head)?.map((respelling) => word.slice(0, -head.length) + respelling);
  }

  const vocabulary = buildGermanVocabulary(ranks, speller);
  const exceptions = new Map<string, Pronunciation[]>();
  for (const spelling of [...vocabulary.keys(), ...listedRespellings.keys()]) {
    const word = spelling.toLowerCase();
    const pronunciations = findRespellings(word)?.flatMap(transcribeGerman);
    if (pronunciations && !isDeepStrictEqual(pronunciations, transcribeGerman(word))) {
      exceptions.set(word, pronunciations);
    }
  }

  const suggestions = [...vocabulary].map(([word, rank]) => ({
    word,
    rank,
    pronunciations: exceptions.get(word.toLowerCase()) ?? transcribeGerman(word.toLowerCase()),
  }));
  // The spelling rules pronounce any unknown word, so German needs no suffix table.
  return { words: encodeTable(exceptions), suffixes: {}, buckets: buildBuckets(suggestions) };
}
