export const LINE_HEIGHT_RATIO = 1.18;

/** Generous mean widths of the bold system fonts, relative to the font size. */
const NARROW_CHARACTER_WIDTH = 0.56;
const WIDE_CHARACTER_WIDTH = 0.78;
const MIN_FONT_SIZE = 24;
const FONT_SIZE_STEP = 2;

export type TextBox = { width: number; height: number; maxFontSize: number };

function estimateWidth(text: string, fontSize: number): number {
  const narrowCount = text.match(/[\p{Ll}\p{P}\s]/gu)?.length ?? 0;
  const wideCount = text.length - narrowCount;
  return fontSize * (narrowCount * NARROW_CHARACTER_WIDTH + wideCount * WIDE_CHARACTER_WIDTH);
}

function doesTextFit(text: string, { width, height }: TextBox, fontSize: number): boolean {
  let lineCount = 1;
  let line = '';
  for (const word of text.split(' ')) {
    if (estimateWidth(word, fontSize) > width) return false;
    line = `${line} ${word}`.trim();
    if (estimateWidth(line, fontSize) > width) {
      lineCount++;
      line = word;
    }
  }
  return lineCount * fontSize * LINE_HEIGHT_RATIO <= height;
}

/** Estimates the largest size at which `text` wraps into the box without breaking a word. */
export function fitFontSize(text: string, box: TextBox): number {
  let fontSize = box.maxFontSize;
  while (fontSize > MIN_FONT_SIZE && !doesTextFit(text, box, fontSize)) fontSize -= FONT_SIZE_STEP;
  return fontSize;
}
