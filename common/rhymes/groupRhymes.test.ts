import * as fc from 'fast-check';

import { groupRhymes } from './groupRhymes';

describe('groupRhymes', () => {
  it('separates perfect from near rhymes in their given order', () => {
    expect(groupRhymes('night', ['life', 'write', 'ride', 'light'], 'en')).toEqual({
      perfect: ['write', 'light'],
      near: ['life', 'ride'],
    });
  });

  it('groups words that the index does not list', () => {
    expect(groupRhymes('Haus', ['Wüstenspringmaus', 'Mammutbaum'], 'de')).toEqual({
      perfect: ['Wüstenspringmaus'],
      near: ['Mammutbaum'],
    });
  });

  it('does not call two unpronounceable words a perfect rhyme', () => {
    expect(groupRhymes('???', ['!!!'], 'en').perfect).toEqual([]);
  });

  it.each(['en', 'de'])('puts each word of any list in exactly one group in %s', (language) => {
    const property = fc.property(fc.string(), fc.array(fc.string()), (word, words) => {
      const { perfect, near } = groupRhymes(word, words, language);
      expect([...perfect, ...near].sort()).toEqual([...words].sort());
    });
    fc.assert(property, { seed: 16 });
  });
});
