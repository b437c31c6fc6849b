import * as fc from 'fast-check';

import { getLastWord } from './getLastWord';

describe('getLastWord', () => {
  it.each([
    ['I keep on runnin’', 'running'],
    ["what you DOIN'?", 'DOING'],
    ['Ich geh aus dem Haus!', 'Haus'],
    ['up all night (yeah)', 'night'],
    ['up all night (ye', 'night'],
    ['up all night [x2]', 'night'],
    ['up all night x2', 'night'],
    ['up all night 🔥👩‍🎤', 'night'],
    ['so sad :( tonight', 'tonight'],
    ['(oh yeah)', 'yeah'],
    ['no I don’t', "don't"],
    ["they say 'begin'", 'begin'],
    ["ich nehm mein'", 'mein'],
    ['real hip-hop', 'hop'],
    ['auf der Straße', 'Straße'],
    ['so scho\u0308n', 'schön'],
    ['I made 10,000', '10,000'],
  ])('reads "%s" as ending in %s', (line, expectedWord) => {
    expect(getLastWord(line)).toBe(expectedWord);
  });

  it.each(['', ' \t', '...', '🔥'])('returns null for "%s"', (line) => {
    expect(getLastWord(line)).toBeNull();
  });

  it('returns the same word when given its own result', () => {
    const property = fc.property(fc.string(), (line) => {
      const word = getLastWord(line);
      expect(getLastWord(word ?? '')).toBe(word);
    });
    fc.assert(property, { seed: 16 });
  });
});
