import type { Idea } from '@/common/ideaSchema';
import { formatTimecode } from '@/src/domain/text/formatting';

import { getStampedLines, hasText } from './lines';
import { getSectionBlocks, type Lyrics } from './sectionBlocks';

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** A square bracket in `content` would end the tag, so it becomes a round one. */
function formatTag(content: string): string {
  return `[${collapseWhitespace(content).replaceAll('[', '(').replaceAll(']', ')')}]`;
}

/** Each section that has text, under a `[Label]` heading. Pasting the result restores them. */
export function formatLyricsText(lyrics: Lyrics): string {
  return getSectionBlocks(lyrics)
    .filter(({ lines }) => lines.some(hasText))
    .map(({ section, lines }) => {
      const texts = lines.filter(hasText).map(({ text }) => collapseWhitespace(text));
      return `${formatTag(section.label)}\n${texts.join('\n')}\n`;
    })
    .join('\n');
}

/** The title and the stamped lines, in order of time. */
export function formatLyricsLrc(idea: Lyrics & Pick<Idea, 'name'>): string {
  const rows = getStampedLines(idea).map(
    ({ stampSec, text }) => formatTag(formatTimecode(stampSec)) + collapseWhitespace(text),
  );
  return `${[formatTag(`ti:${idea.name}`), ...rows].join('\n')}\n`;
}
