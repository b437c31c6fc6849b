import type { Idea } from '@/common/ideaSchema';

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
/** Includes the accents that people type for an apostrophe. */
const QUOTES = /['‘’‚ʼ´`"“”„]/g;
/** Combining accents, and the variation selector that only some keyboards add to an emoji. */
const COMBINING_MARKS = /[\u0300-\u036f]|\ufe0f/g;
/** A `#` within a word, as in "F#m", starts no tag. */
const QUERY_TERMS = /#[^\s,#]+|[^\s,#][^\s,]*/g;
const NUMBER_TERM = /^#\d+$/;

type SearchIndexEntry = { text: string; tags: string[] };

/** An idea is never mutated, so its entry stays valid for as long as it exists. */
const searchIndex = new WeakMap<Idea, SearchIndexEntry>();

/** Removes the differences that a search ignores: letter case, accents and quotes. */
export function foldText(text: string): string {
  return text
    .replace(QUOTES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter]!);
}

/** Returns the idea's entry in the search index, and adds it if it is missing. */
export function indexIdea(idea: Idea): SearchIndexEntry {
  const cachedEntry = searchIndex.get(idea);
  if (cachedEntry) return cachedEntry;
  const lyrics = idea.lyricLines.map((line) => line.text);
  const entry = {
    text: foldText([idea.name, ...idea.tags, idea.placeName ?? '', ...lyrics].join('\n')),
    tags: idea.tags.map(foldText),
  };
  searchIndex.set(idea, entry);
  return entry;
}

function matchesTerm({ text, tags }: SearchIndexEntry, term: string): boolean {
  if (!term.startsWith('#')) return text.includes(term);
  return tags.includes(term.slice(1)) || (NUMBER_TERM.test(term) && text.includes(term));
}

/**
 * Returns the ideas that match every term of `query`. `#hook` matches that tag exactly. Any other
 * term, also the number in "Freestyle #2", matches a part of the name, a tag, the place or the lyrics.
 */
export function searchIdeas(ideas: readonly Idea[], query: string): Idea[] {
  const terms = foldText(query).match(QUERY_TERMS) ?? [];
  return ideas.filter((idea) => terms.every((term) => matchesTerm(indexIdea(idea), term)));
}
