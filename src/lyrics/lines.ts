import type { LyricLine, Section } from '@/common/lyricsSchemas';
import { getLastWord } from '@/common/rhymes/getLastWord';
import { createLocalId } from '@/src/domain/ids';

import { getSectionBlocks, type Lyrics } from './sectionBlocks';

export type StampedLine = LyricLine & { stampSec: number };

/** `setSectionBlocks` gives the line its `order`. */
export function createLine({ id: sectionId, ideaId }: Section, text = ''): LyricLine {
  return { id: createLocalId(), ideaId, sectionId, order: 0, text, stampSec: null };
}

export function hasText({ text }: LyricLine): boolean {
  return text.trim() !== '';
}

export function findLine(lyrics: Lyrics, lineId: string | null): LyricLine | undefined {
  return lyrics.lyricLines.find(({ id }) => id === lineId);
}

export function getOrderedLines(lyrics: Lyrics): LyricLine[] {
  return getSectionBlocks(lyrics).flatMap(({ lines }) => lines);
}

/** The lines that have text and a stamp, in order of time. */
export function getStampedLines(lyrics: Lyrics): StampedLine[] {
  return getOrderedLines(lyrics)
    .filter((line): line is StampedLine => line.stampSec !== null && hasText(line))
    .sort((first, second) => first.stampSec - second.stampSec);
}

/** The line that Stamp and Rhymes act on: the selected, the first unstamped or the last one. */
export function getCurrentLine(
  lyrics: Lyrics,
  selectedLineId: string | null,
): LyricLine | undefined {
  const selectedLine = findLine(lyrics, selectedLineId);
  if (selectedLine) return selectedLine;
  const lines = getOrderedLines(lyrics);
  return lines.find((line) => line.stampSec === null && hasText(line)) ?? lines.at(-1);
}

export function hasLyrics(lyrics: Lyrics): boolean {
  return lyrics.lyricLines.some(hasText);
}

/** The last word of the current line, or of the nearest line before it that has a word. */
export function getRhymeWord(lyrics: Lyrics, selectedLineId: string | null): string | null {
  const currentLine = getCurrentLine(lyrics, selectedLineId);
  if (!currentLine) return null;
  const lines = getOrderedLines(lyrics);
  const candidates = lines.slice(0, lines.indexOf(currentLine) + 1);
  return getLastWord(candidates.findLast(({ text }) => getLastWord(text) !== null)?.text ?? '');
}
