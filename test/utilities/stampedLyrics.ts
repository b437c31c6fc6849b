const IDEA_ID = '01970000-0000-7000-8000-000000000000';

/** Returns the lyrics fields of an idea with one verse. */
export function createStampedLyrics(lines: [text: string, stampSec: number | null][]) {
  const section = {
    id: 'verse',
    ideaId: IDEA_ID,
    kind: 'verse' as const,
    label: 'Verse',
    order: 0,
  };
  const lyricLines = lines.map(([text, stampSec], order) => ({
    id: `line${order}`,
    ideaId: IDEA_ID,
    sectionId: section.id,
    order,
    text,
    stampSec,
  }));
  return { sections: [section], lyricLines };
}
