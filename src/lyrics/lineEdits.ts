import type { Idea } from '@/common/ideaSchema';
import type { LyricLine } from '@/common/lyricsSchemas';
import { spliceItems } from '@/src/domain/spliceItems';

import { createLine, getOrderedLines, hasText } from './lines';
import { hasLineBreak, parseLyrics, type Paragraph } from './parseLyrics';
import { getSectionBlocks, setSectionBlocks, type SectionBlock } from './sectionBlocks';
import { createSection } from './sectionEdits';
import { createHeading } from './sectionLabels';

// In a split and a join, the edited line's id goes to the line that has the caret afterwards.
// Its text input therefore stays mounted and focused, and the keyboard stays open.

export type CaretEdit = { idea: Idea; caretOffset: number };

/** Returns `idea` itself if nothing changes. */
export function changeLine(
  idea: Idea,
  line: LyricLine,
  changes: Partial<Pick<LyricLine, 'text' | 'stampSec'>>,
): Idea {
  const changedLine = { ...line, ...changes };
  if (changedLine.text === line.text && changedLine.stampSec === line.stampSec) return idea;
  const lyricLines = idea.lyricLines.map((other) => (other.id === line.id ? changedLine : other));
  return { ...idea, lyricLines };
}

function getCommonSuffixLength(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first.at(-1 - length) === second.at(-1 - length)) length++;
  return length;
}

/** A first paragraph without a heading continues `section`. Every other gets a new section. */
function createBlocks(
  idea: Idea,
  { section }: SectionBlock,
  paragraphs: Paragraph[],
): SectionBlock[] {
  const sections = [...idea.sections];
  return paragraphs.map(({ heading, texts }, index) => {
    const isContinuation = index === 0 && !heading;
    const target = isContinuation
      ? section
      : createSection(idea.id, heading ?? createHeading('verse', sections));
    if (!isContinuation) sections.push(target);
    return { section: target, lines: texts.map((text) => createLine(target, text)) };
  });
}

/** Replaces `line` with the lines and sections of `text`: its text after a return or a paste. */
export function splitLine(idea: Idea, line: LyricLine, text: string): CaretEdit {
  const blocks = getSectionBlocks(idea);
  const blockIndex = blocks.findIndex(({ section }) => section.id === line.sectionId);
  const block = blocks[blockIndex]!;
  const lineIndex = block.lines.findIndex(({ id }) => id === line.id);
  // The parser drops a leading blank line, which a return at the start of a line must create.
  const isReturnAtStart = /^[ \t]*\n/.test(text) && !hasLineBreak(text.replace('\n', ''));
  const paragraphs = isReturnAtStart
    ? [{ heading: null, texts: text.split('\n') }]
    : parseLyrics(text);

  const newBlocks = createBlocks(idea, block, paragraphs);
  const newLines = newBlocks.flatMap(({ lines }) => lines);
  const caretLine = newLines.at(-1)!;
  caretLine.id = line.id;
  (newLines.find(hasText) ?? newLines[0]!).stampSec = line.stampSec;

  const linesBefore = block.lines.slice(0, lineIndex);
  newBlocks.at(-1)!.lines.push(...block.lines.slice(lineIndex + 1));
  // A heading on a section's first line replaces that section.
  if (newBlocks[0]!.section === block.section) newBlocks[0]!.lines.unshift(...linesBefore);
  else if (lineIndex > 0) newBlocks.unshift({ section: block.section, lines: linesBefore });

  return {
    idea: setSectionBlocks(idea, spliceItems(blocks, blockIndex, blockIndex + 1, newBlocks)),
    caretOffset: caretLine.text.length - getCommonSuffixLength(caretLine.text, line.text),
  };
}

/**
 * Joins `line` to the line before it. Only an empty line joins the previous section, and its own
 * section goes if that was its only line. Returns null if there is nothing to join.
 */
export function joinLine(idea: Idea, line: LyricLine): CaretEdit | null {
  const orderedLines = getOrderedLines(idea);
  const previous = orderedLines[orderedLines.findIndex(({ id }) => id === line.id) - 1];
  if (!previous || (previous.sectionId !== line.sectionId && line.text !== '')) return null;

  const stampedLines = [previous, line].filter(({ stampSec }) => stampSec !== null);
  const stampSec = (stampedLines.find(hasText) ?? stampedLines[0])?.stampSec ?? null;
  const joinedLine = { ...line, text: previous.text + line.text, stampSec };
  const blocks = getSectionBlocks(idea)
    .filter(({ section, lines }) => section.id !== line.sectionId || lines.length > 1)
    .map(({ section, lines }) => ({
      section,
      lines: lines
        .filter(({ id }) => id !== line.id)
        .map((other) => (other === previous ? joinedLine : other)),
    }));
  return { idea: setSectionBlocks(idea, blocks), caretOffset: previous.text.length };
}
