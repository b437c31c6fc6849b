import type { Idea } from '@/common/ideaSchema';
import { createEmptyIdea } from '@/src/domain/idea';

/** Lines by section label. A line is its text, or its text and its `stampSec`. */
export type LyricsDescription = Record<string, (string | [string, number | null])[]>;

/** The ids are `section-0`, `section-1`... and `line-0`, `line-1`... in reading order. */
export function createLyricsIdea(description: LyricsDescription): Idea {
  const idea = createEmptyIdea({
    name: 'Night Drive',
    bpm: 120,
    lyricsLanguage: 'en',
    createdAt: new Date(),
  });
  for (const [order, [label, lines]] of Object.entries(description).entries()) {
    const sectionId = `section-${order}`;
    idea.sections.push({ id: sectionId, ideaId: idea.id, kind: 'custom', label, order });
    for (const [lineOrder, line] of lines.entries()) {
      const [text, stampSec] = typeof line === 'string' ? [line, null] : line;
      const id = `line-${idea.lyricLines.length}`;
      idea.lyricLines.push({ id, ideaId: idea.id, sectionId, order: lineOrder, text, stampSec });
    }
  }
  return idea;
}

/** Returns the lyrics fields of an idea with one verse. */
export function createStampedLyrics(lines: LyricsDescription[string]) {
  const { sections, lyricLines } = createLyricsIdea({ Verse: lines });
  return { sections, lyricLines };
}

/** Each section as its label followed by its texts, read independently of the app's code. */
export function listSections({ sections, lyricLines }: Idea) {
  const compareOrder = (first: { order: number }, second: { order: number }) =>
    first.order - second.order;
  return sections.toSorted(compareOrder).map(({ id, label }) => {
    const lines = lyricLines.filter(({ sectionId }) => sectionId === id).sort(compareOrder);
    return [label, ...lines.map(({ text }) => text)];
  });
}

export function listStamps({ lyricLines }: Idea) {
  return lyricLines.map(({ stampSec }) => stampSec);
}
