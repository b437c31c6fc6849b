const BAR_WIDTH = 54;

/** The numeral 16 as sixteen waveform bars, centred on the origin of a 1,024-unit square. */
const BARS: [centerX: number, top: number, bottom: number][] = [
  [-340, -186, -80],
  [-272, -240, -118],
  [-204, -290, 290],
  [-136, -290, 290],
  [-14, -176, 196],
  [54, -264, 268],
  [122, -298, -184],
  [122, -84, 20],
  [122, 188, 298],
  [190, -298, -188],
  [190, -92, 20],
  [190, 188, 298],
  [258, -270, -158],
  [258, -62, 268],
  [326, -214, -134],
  [326, 8, 200],
];

export type MarkColors = { bar: string; dot: string };

/** Returns SVG elements: the bars, and a record button in the counter of the 6. */
export function drawMark(colors: MarkColors): string {
  const bars = BARS.map(
    ([centerX, top, bottom]) =>
      `<rect x="${centerX - BAR_WIDTH / 2}" y="${top}" width="${BAR_WIDTH}"
        height="${bottom - top}" rx="${BAR_WIDTH / 2}" fill="${colors.bar}"/>`,
  );
  return `${bars.join('')}<circle cx="156" cy="104" r="58" fill="${colors.dot}"/>`;
}
