import * as fc from 'fast-check';

import { hasLineBreak, parseLyrics } from './parseLyrics';

const lineBreak = fc.constantFrom('\n', '\r\n', '\r', '\u2028', '\n\n', '\r\n \r\n');

it.each([
  ['[Hook]', 'hook', 'Hook'],
  [' [Verse 2: Mia] ', 'verse', 'Verse 2: Mia'],
  ['Chorus:', 'hook', 'Chorus'],
  ['[Strophe 1]', 'verse', 'Strophe 1'],
  ['[Pre-Chorus]', 'custom', 'Pre-Chorus'],
  ['[Party]', 'custom', 'Party'],
])('reads "%s" as a heading of kind %s', (row, kind, label) => {
  expect(parseLyrics(`${row}\nline`)).toEqual([{ heading: { kind, label }, texts: ['line'] }]);
});

it.each(['[?]', '[yeah] we out', 'Listen:', 'Hook', '[a] and [b]'])(
  'reads "%s" as a line',
  (row) => {
    expect(parseLyrics(`${row}\nline`)).toEqual([{ heading: null, texts: [row, 'line'] }]);
  },
);

it('ignores blank lines under a heading', () => {
  expect(parseLyrics('[Hook]\n\n\none')).toMatchObject([{ texts: ['one'] }]);
});

it('keeps every line in order, whatever separates them', () => {
  const rows = fc.array(fc.tuple(fc.lorem(), lineBreak), { minLength: 1 });
  fc.assert(
    fc.property(rows, (pairs) => {
      const texts = parseLyrics(pairs.flat().join('')).flatMap((paragraph) => paragraph.texts);
      expect(texts).toEqual([...pairs.map(([text]) => text), '']);
    }),
  );
});

describe('for any text', () => {
  const anyText = fc
    .array(fc.oneof(fc.string({ unit: 'binary' }), lineBreak, fc.constant('[Hook]')))
    .map((parts) => parts.join(''));

  it('leaves no line break in a line', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(parseLyrics(text).flatMap(({ texts }) => texts.filter(hasLineBreak))).toEqual([]);
      }),
    );
  });

  it('ends with a line for the caret', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(parseLyrics(text).at(-1).texts).not.toEqual([]);
      }),
    );
  });
});
