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
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’]/g;

type SearchIndexEntry = { text: string; tags: string[] };

/** An idea is never mutated, so its entry stays valid for as long as it exists. */
const searchIndex = new WeakMap<Idea, SearchIndexEntry>();

/** Removes the differences that a search ignores: letter case, accents and apostrophes. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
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

/**
 * Returns the ideas that match every term of `query`. `#hook` matches that tag exactly. Any other
 * term matches a part of the name, a tag, the place or the lyrics.
 */
export function searchIdeas(ideas: readonly Idea[], query: string): Idea[] {
  const terms = foldText(query).match(/#?[^\s#]+/g) ?? [];
  return ideas.filter((idea) => {
    const { text, tags } = indexIdea(idea);
    return terms.every((term) =>
      term.startsWith('#') ? tags.includes(term.slice(1)) : text.includes(term),
    );
  });
}
