import { dictionary } from 'cmu-pronouncing-dictionary';
import { isDeepStrictEqual } from 'node:util';

import { pronounceInflection } from '../../common/rhymes/englishInflections';
import { getSpelledSuffixes } from '../../common/rhymes/englishSuffixes';
import { encodeTable, type RhymeIndex } from '../../common/rhymes/indexFormat';
import { getVowels, type Pronunciation } from '../../common/rhymes/phonemes';
import { parseArpabet } from './arpabet';
import { buildBuckets } from './buildBuckets';
import { buildEnglishVocabulary } from './englishVocabulary';
import { readWordMap } from './sources';

type PronunciationMap = Map<string, Pronunciation[]>;

const VARIANT_SUFFIXES = ['', '(1)', '(2)', '(3)'];
const MAX_SUFFIX_SYLLABLE_COUNT = 3;

function readTranscriptions(word: string): string[] {
  const transcriptions = VARIANT_SUFFIXES.map((suffix) => word + suffix)
    .filter((key) => Object.hasOwn(dictionary, key))
    .map((key) => dictionary[key]!.replace(/ #.*/, ''));
  const stressedForms = transcriptions.filter((transcription) => transcription.includes('1'));
  return stressedForms.length > 0 ? stressedForms : transcriptions;
}

/** Returns the pronunciations with distinct rhymes of each word that has any, shortest word first. */
function readPronunciations(words: Set<string>): PronunciationMap {
  const overrides = readWordMap('englishPronunciations.txt');
  const sortedWords = [...words, ...overrides.keys()]
    .filter((word) => /^[a-z]+('[a-z]+)*$/.test(word))
    .sort((first, second) => first.length - second.length);

  const result: PronunciationMap = new Map();
  for (const word of sortedWords) {
    const listed = (overrides.get(word) ?? readTranscriptions(word))
      .map((transcription) => parseArpabet(transcription.replaceAll('-', ' ')))
      .filter(({ syllableCount }) => syllableCount > 0)
      .filter((item, index, all) => all.findIndex(({ rhyme }) => rhyme === item.rhyme) === index);
    const pronunciations =
      listed.length > 0 ? listed : pronounceInflection(word, (stem) => result.get(stem) ?? []);
    if (pronunciations.length > 0) result.set(word, pronunciations);
  }
  return result;
}

/** Leaves out the inflections that the search derives itself. Stems precede their inflections. */
function removeRegularInflections(words: PronunciationMap): PronunciationMap {
  const result: PronunciationMap = new Map();
  for (const [word, pronunciations] of words) {
    const derived = pronounceInflection(word, (stem) => result.get(stem) ?? []);
    if (!isDeepStrictEqual(derived, pronunciations)) result.set(word, pronunciations);
  }
  return result;
}

/** Maps each spelled suffix to the rhyme that most words with that suffix have. */
function collectSuffixes(words: PronunciationMap): PronunciationMap {
  const rhymeCounts = new Map<string, Map<string, number>>();
  for (const [word, [pronunciation]] of words) {
    const { rhyme, syllableCount } = pronunciation!;
    const suffixes = getSpelledSuffixes(word);
    const suffix = suffixes.slice(-MAX_SUFFIX_SYLLABLE_COUNT).at(-getVowels(rhyme).length);
    if (!suffix || suffixes.length !== syllableCount) continue;
    const counts = rhymeCounts.get(suffix) ?? new Map<string, number>();
    rhymeCounts.set(suffix, counts.set(rhyme, (counts.get(rhyme) ?? 0) + 1));
  }

  const result: PronunciationMap = new Map();
  for (const [suffix, counts] of rhymeCounts) {
    const [rhyme, wordCount] = [...counts].reduce((best, item) =>
      item[1] > best[1] ? item : best,
    );
    const syllableCount = getVowels(rhyme).length;
    // A long suffix of a single word rarely ends another word, and would double the table.
    if (wordCount === 1 && syllableCount > 1) continue;
    result.set(suffix, [{ syllableCount, rhyme, leadingVowels: '' }]);
  }
  return result;
}

export function buildEnglishIndex(): RhymeIndex {
  const { knownWords, suggestedRanks } = buildEnglishVocabulary();
  const words = readPronunciations(knownWords);
  const suggestions = [...suggestedRanks].map(([word, rank]) => ({
    word,
    rank,
    pronunciations: words.get(word.toLowerCase()) ?? [],
  }));
  return {
    words: encodeTable(removeRegularInflections(words)),
    suffixes: encodeTable(collectSuffixes(words)),
    buckets: buildBuckets(suggestions),
  };
}
