import type { Idea } from '@/common/ideaSchema';

import { foldText } from './search';

const MAX_SUGGESTION_COUNT = 12;

/** Suggested after the tags that the library already uses. */
export const COMMON_TAGS = ['hook', 'verse', 'melody', 'freestyle', 'demo', 'unfinished'];

/** Splits typed text at spaces, commas and `#` into lower-case tags. */
export function parseTags(text: string): string[] {
  return (
    text
      .normalize()
      .toLowerCase()
      .match(/[^\s,#]+/g) ?? []
  );
}

/** The most used first. */
export function listUsedTags(ideas: readonly Idea[]): string[] {
  const useCounts = new Map<string, number>();
  for (const tag of ideas.flatMap((idea) => idea.tags)) {
    useCounts.set(tag, (useCounts.get(tag) ?? 0) + 1);
  }
  return [...useCounts].sort((first, second) => second[1] - first[1]).map(([tag]) => tag);
}

/** Returns the first distinct `candidates` that start with `prefix`. */
export function suggestTags(candidates: readonly string[], prefix: string): string[] {
  const foldedPrefix = foldText(prefix);
  return [...new Set(candidates)]
    .filter((tag) => foldText(tag).startsWith(foldedPrefix))
    .slice(0, MAX_SUGGESTION_COUNT);
}
