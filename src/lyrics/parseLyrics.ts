import { detectSectionKind, MAX_LABEL_LENGTH, type SectionHeading } from './sectionLabels';

const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** Matches "[Hook]" and "[Verse 2: Mia]", but not "[?]" or "[00:12.40]". */
const BRACKETED_HEADING_PATTERN = /^\[(?=.*\p{L})([^[\]]+)\]:?$/u;
/** Matches "Verse 2:". It is a heading only if its word names a kind of section. */
const COLON_HEADING_PATTERN = /^([a-z]+ ?\d*):$/i;

/** `heading` is null for a paragraph that has none. */
export type Paragraph = { heading: SectionHeading | null; texts: string[] };

export function hasLineBreak(text: string): boolean {
  return LINE_BREAK_PATTERN.test(text);
}

function parseHeading(row: string): SectionHeading | null {
  const bracketedLabel = BRACKETED_HEADING_PATTERN.exec(row)?.[1]?.trim();
  const label = bracketedLabel ?? COLON_HEADING_PATTERN.exec(row)?.[1];
  if (label === undefined || label.length > MAX_LABEL_LENGTH) return null;
  const kind = detectSectionKind(label) ?? (bracketedLabel ? 'custom' : null);
  return kind && { kind, label };
}

/**
 * Splits `text` at headings and blank lines. The result has at least one paragraph, and its last
 * paragraph has at least one text, which is empty if `text` ends in a line break or a heading.
 */
export function parseLyrics(text: string): Paragraph[] {
  const rows = text.split(LINE_BREAK_PATTERN);
  const paragraphs: Paragraph[] = [];
  let isAfterBlankRow = false;

  for (const [index, row] of rows.entries()) {
    const heading = parseHeading(row.trim());
    const isBlank = row.trim() === '';
    const isLast = index === rows.length - 1;
    const paragraph = paragraphs.at(-1);
    if (heading) {
      paragraphs.push({ heading, texts: isLast ? [''] : [] });
    } else if (!isBlank || isLast) {
      const startsParagraph =
        !paragraph || (isAfterBlankRow && !isBlank && paragraph.texts.length > 0);
      if (startsParagraph) paragraphs.push({ heading: null, texts: [row] });
      else paragraph.texts.push(row);
    }
    isAfterBlankRow = isBlank;
  }
  return paragraphs;
}
