import { createLyricsIdea, type LyricsDescription } from './lyrics';

/** Returns the lyrics fields of an idea with one verse. */
export function createStampedLyrics(lines: LyricsDescription[string]) {
  const { sections, lyricLines } = createLyricsIdea({ Verse: lines });
  return { sections, lyricLines };
}
