import * as fc from 'fast-check';

import { findRhymes } from './findRhymes';
import { groupRhymes } from './groupRhymes';

function expectOrder(rhymes, expectedWords) {
  expect(rhymes.filter((word) => expectedWords.includes(word))).toEqual(expectedWords);
}

describe('findRhymes in English', () => {
  it('matches sounds that are spelled differently', () => {
    expect(findRhymes('through', 'en')).toEqual(expect.arrayContaining(['blue', 'crew', 'two']));
  });

  it('does not match spellings that sound different', () => {
    expect(findRhymes('through', 'en')).not.toContain('rough');
  });

  it('lists perfect rhymes before near rhymes', () => {
    const rhymes = findRhymes('love', 'en');
    const { perfect, near } = groupRhymes('love', rhymes, 'en');
    expect(rhymes).toEqual([...perfect, ...near]);
  });

  it('ranks a common word before a rare one', () => {
    expectOrder(findRhymes('night', 'en'), ['right', 'bright', 'plight']);
  });

  it('ranks a similar consonant before a dissimilar one', () => {
    expectOrder(findRhymes('time', 'en'), ['line', 'while']);
  });

  it('ranks a multi-syllable rhyme before a more common one-syllable rhyme', () => {
    expectOrder(findRhymes('sunshine', 'en'), ['punchline', 'design']);
  });

  it('ranks compounds of the word after near rhymes', () => {
    expectOrder(findRhymes('night', 'en'), ['light', 'side', 'tonight']);
  });

  it('ranks the plural of the word last', () => {
    expect(findRhymes('memory', 'en').at(-1)).toBe('memories');
  });

  it('finds near rhymes for a word without a perfect rhyme', () => {
    expect(findRhymes('orange', 'en')).toEqual(expect.arrayContaining(['storage', 'foreign']));
  });

  it('rhymes on a last syllable that can take a beat', () => {
    expect(findRhymes('memory', 'en')).toContain('free');
  });

  it('uses both readings of a homograph', () => {
    expect(findRhymes('live', 'en')).toEqual(expect.arrayContaining(['give', 'five']));
  });

  it.each(['runnin’', "runnin'", 'runnin', 'RUNNING'])('reads %s as running', (word) => {
    expect(findRhymes(word, 'en')).toEqual(findRhymes('running', 'en'));
  });

  it.each([
    ['finna', 'winner'],
    ['opps', 'cops'],
    ['boyz', 'noise'],
    ['killa', 'thriller'],
    ['sooo', 'flow'],
    ['only', 'homie'],
  ])('knows the slang in %s and %s', (word, expectedRhyme) => {
    expect(findRhymes(word, 'en')).toContain(expectedRhyme);
  });

  it.each([
    ['blorptastic', 'plastic'],
    ['zight', 'night'],
    ['Yeezy', 'easy'],
  ])('matches the unknown word %s by its suffix', (word, expectedRhyme) => {
    expect(findRhymes(word, 'en')).toContain(expectedRhyme);
  });

  it('reads digits as a number', () => {
    expect(findRhymes('16', 'en')).toEqual(findRhymes('sixteen', 'en'));
  });

  it('treats the name of an object property as a word', () => {
    expect(findRhymes('constructor', 'en')).toContain('conductor');
  });
});

describe('findRhymes in German', () => {
  it('gives Maus, raus and Strauß among the first ten for Haus', () => {
    const firstRhymes = findRhymes('Haus', 'de').slice(0, 10);
    expect(firstRhymes).toEqual(expect.arrayContaining(['Maus', 'raus', 'Strauß']));
  });

  it.each([
    ['dich', 'ich'],
    ['Blut', 'gut'],
    ['Tonne', 'Sonne'],
  ])('capitalises a rhyme of %s by its usual word class: %s', (word, expectedRhyme) => {
    expect(findRhymes(word, 'de')).toContain(expectedRhyme);
  });

  it('ranks compounds of the word after near rhymes', () => {
    expectOrder(findRhymes('Haus', 'de'), ['Maus', 'drauf', 'Krankenhaus']);
  });

  it.each([
    ['Digga', 'Trigger'],
    ['Flow', 'froh'],
    ['Lied', 'Beat'],
    ['geh’n', 'stehn'],
  ])('knows the slang in %s and %s', (word, expectedRhyme) => {
    expect(findRhymes(word, 'de')).toContain(expectedRhyme);
  });

  it.each([
    ['Tod', 'Not'],
    ['Knast', 'passt'],
    ['frei', 'sei'],
  ])('suggests a frequent word for %s: %s', (word, expectedRhyme) => {
    expect(findRhymes(word, 'de')).toContain(expectedRhyme);
  });

  it.each([
    ['Strasse', 'Straße'],
    ['schoen', 'schön'],
    ['Fuesse', 'Füße'],
    ['Kuß', 'Kuss'],
    ['Muth', 'Mut'],
    ['Thür', 'Tür'],
    ['Brodt', 'Brot'],
    ['seyn', 'sein'],
    ['Hertz', 'Herz'],
    ['ruffen', 'rufen'],
    ['Leb’n', 'Leben'],
  ])('reads %s as %s', (word, standardSpelling) => {
    expect(findRhymes(word, 'de')).toEqual(findRhymes(standardSpelling, 'de'));
  });

  it('matches an unknown word by its suffix', () => {
    expect(findRhymes('Schnurpselacht', 'de')).toContain('Nacht');
  });

  it('reads a combining umlaut like a precomposed one', () => {
    expect(findRhymes('Glu\u0308ck', 'de')).toEqual(findRhymes('Glück', 'de'));
  });
});

describe('findRhymes', () => {
  it.each([
    ['en', 'bigger', /^nigg/],
    ['en', 'maggot', /^fag/],
    ['en', 'started', /^retard/],
    ['de', 'Jäger', /^Neger/],
    ['de', 'Streuner', /^Zigeuner/],
  ])('suggests no slur in %s for %s', (language, word, slurPattern) => {
    expect(findRhymes(word, language)).not.toContainEqual(expect.stringMatching(slurPattern));
  });

  describe.each(['en', 'de'])('in %s', (language) => {
    const parameters = { seed: 16, numRuns: 100 };
    const wordArbitrary = fc.stringMatching(/^([bdfgklmnprst][aeiou]){1,3}[nrst]?$/);

    it.each(['', '  ', '?!', '🔥', 'привет', 'xqzt'])('finds nothing for "%s"', (text) => {
      expect(findRhymes(text, language)).toEqual([]);
    });

    it('returns at most 50 distinct words for any text', () => {
      const textArbitrary = fc.oneof(wordArbitrary, fc.string(), fc.string({ unit: 'binary' }));
      const property = fc.property(textArbitrary, (text) => {
        const rhymes = findRhymes(text, language);
        expect(rhymes).toEqual([...new Set(rhymes)].slice(0, 50));
      });
      fc.assert(property, parameters);
    });

    it('never suggests the word itself', () => {
      const property = fc.property(wordArbitrary, (word) => {
        expect(findRhymes(word, language).map((rhyme) => rhyme.toLowerCase())).not.toContain(word);
      });
      fc.assert(property, parameters);
    });

    it('ignores letter case and punctuation', () => {
      const property = fc.property(wordArbitrary, (word) => {
        expect(findRhymes(`"${word.toUpperCase()}!"`, language)).toEqual(
          findRhymes(word, language),
        );
      });
      fc.assert(property, parameters);
    });

    it.each(['la', '9'])('finds rhymes for %s repeated 100,000 times', (text) => {
      expect(findRhymes(text.repeat(100_000), language)).not.toEqual([]);
    });
  });
});
