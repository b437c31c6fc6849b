import type { LyricLine, LyricsLanguage } from '@/common/lyricsSchemas';
import { getLastWord, getMainWords } from '@/common/rhymes/getLastWord';
import { getRhymeKeys } from '@/common/rhymes/getRhymeKeys';
import { getVowels } from '@/common/rhymes/phonemes';
import { LANE_COLOURS } from '@/src/domain/arrangement/lanes';

/** Distances in lines. Rhymes that share only their vowels are heard over a shorter one. */
const MAX_PERFECT_DISTANCE = 4;
const MAX_NEAR_DISTANCE = 2;
const TOKEN_PATTERN = /[\p{L}\p{M}\d'’]+/gu;

type LineEnding = { keys: string[]; vowels: string };

/** Lines are never mutated, so a keystroke pronounces only the line that it changes. */
const endingCaches: Record<LyricsLanguage, WeakMap<LyricLine, LineEnding>> = {
  en: new WeakMap(),
  de: new WeakMap(),
};

function getLineEnding(line: LyricLine, language: LyricsLanguage): LineEnding {
  const cachedEnding = endingCaches[language].get(line);
  if (cachedEnding) return cachedEnding;
  const keys = getRhymeKeys(line.text, language);
  const ending = { keys, vowels: getVowels(keys[0] ?? '') };
  endingCaches[language].set(line, ending);
  return ending;
}

/** The index of the nearest earlier ending that rhymes with the one at `index`, or null. */
function findPartnerIndex(endings: LineEnding[], index: number): number | null {
  const { keys, vowels } = endings[index]!;
  for (let distance = 1; distance <= Math.min(index, MAX_PERFECT_DISTANCE); distance++) {
    const other = endings[index - distance]!;
    const isNear = distance <= MAX_NEAR_DISTANCE && vowels !== '' && vowels === other.vowels;
    if (isNear || keys.some((key) => other.keys.includes(key))) return index - distance;
  }
  return null;
}

/** The vowel picks the colour, so that a new rhyme does not recolour every rhyme after it. */
function pickColour(vowels: string, nearbyColours: (string | null)[]): string {
  const startIndex = (vowels.codePointAt(0) ?? 0) % LANE_COLOURS.length;
  const colours = [...LANE_COLOURS.slice(startIndex), ...LANE_COLOURS.slice(0, startIndex)];
  return colours.find((colour) => !nearbyColours.includes(colour)) ?? colours[0]!;
}

/** For each line of one section, the colour that it shares with its rhymes, or null. */
export function getRhymeColours(
  lines: readonly LyricLine[],
  language: LyricsLanguage,
): (string | null)[] {
  const endings = lines.map((line) => getLineEnding(line, language));
  const colours: (string | null)[] = [];
  for (const [index, { vowels }] of endings.entries()) {
    const partnerIndex = findPartnerIndex(endings, index);
    if (partnerIndex !== null) {
      colours[partnerIndex] ??= pickColour(vowels, colours.slice(-2 * MAX_PERFECT_DISTANCE));
    }
    colours.push(partnerIndex === null ? null : colours[partnerIndex]!);
  }
  return colours;
}

/** Splits `text` around the word on which it rhymes, as that word is written. */
export function splitAtRhymeWord(text: string): [before: string, word: string, after: string] {
  const mainWords = getMainWords(text);
  for (const { 0: token, index } of text.matchAll(TOKEN_PATTERN)) {
    const endIndex = index + token.length;
    const isRhymeWord =
      getLastWord(token) === mainWords.at(-1) &&
      getMainWords(text.slice(0, endIndex)).length === mainWords.length;
    if (isRhymeWord) return [text.slice(0, index), token, text.slice(endIndex)];
  }
  return [text, '', ''];
}
