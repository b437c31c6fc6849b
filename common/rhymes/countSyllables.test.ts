import * as fc from 'fast-check';

import { countSyllables } from './countSyllables';

describe('countSyllables', () => {
  it.each([
    ['en', '', 0],
    ['en', 'City lights are fading', 6],
    ['en', 'I’m runnin’, we finna win', 7],
    ['en', 'faces faded, dreams chased', 6],
    ['en', 'up all night (yeah yeah) 🔥', 3],
    ['en', 'blorptastic zake', 4],
    ['en', 'brr', 1],
    ['en', '24/7', 5],
    ['de', 'Ich gehe aus dem Haus', 6],
    ['de', 'Feuer, Eier, Bauern', 6],
    ['de', 'Familie und Poesie', 7],
    ['de', 'Qual der Situation', 6],
    ['de', '21', 4],
  ])('counts in %s "%s" as %i', (language, line, expectedCount) => {
    expect(countSyllables(line, language)).toBe(expectedCount);
  });

  it.each(['en', 'de'])('counts at least one syllable per word in %s', (language) => {
    const property = fc.property(fc.array(fc.stringMatching(/^[a-zäöüß]{1,12}$/)), (words) => {
      expect(countSyllables(words.join(' '), language)).toBeGreaterThanOrEqual(words.length);
    });
    fc.assert(property, { seed: 16 });
  });
});
