import type { Idea } from '@/common/ideaSchema';
import type { LyricLine, Section } from '@/common/lyricsSchemas';

export type Lyrics = Pick<Idea, 'sections' | 'lyricLines'>;

/** A section with its lines, in reading order. */
export type SectionBlock = { section: Section; lines: LyricLine[] };

function sortByOrder<Item extends { order: number }>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => first.order - second.order);
}

export function getSectionBlocks({ sections, lyricLines }: Lyrics): SectionBlock[] {
  return sortByOrder(sections).map((section) => ({
    section,
    lines: sortByOrder(lyricLines.filter((line) => line.sectionId === section.id)),
  }));
}

/** Replaces the lyrics, and sets each `order` and `sectionId` from the position in `blocks`. */
export function setSectionBlocks(idea: Idea, blocks: readonly SectionBlock[]): Idea {
  return {
    ...idea,
    sections: blocks.map(({ section }, order) =>
      section.order === order ? section : { ...section, order },
    ),
    lyricLines: blocks.flatMap(({ section: { id: sectionId }, lines }) =>
      lines.map((line, order) =>
        line.order === order && line.sectionId === sectionId ? line : { ...line, order, sectionId },
      ),
    ),
  };
}
