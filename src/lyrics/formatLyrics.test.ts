import * as fc from 'fast-check';

import { createLyricsIdea } from '@/test/utilities/lyrics';

import { formatLyricsLrc, formatLyricsText } from './formatLyrics';
import { parseLyrics } from './parseLyrics';

it('writes the sections that have text under their headings', () => {
  const idea = createLyricsIdea({ Verse: ['one', '', 'two '], Bridge: [''], Hook: ['three'] });
  expect(formatLyricsText(idea)).toBe('[Verse]\none\ntwo\n\n[Hook]\nthree\n');
});

it('writes text that the paste parser reads back', () => {
  const lyrics = fc.dictionary(fc.lorem({ maxCount: 2 }), fc.array(fc.lorem(), { minLength: 1 }), {
    minKeys: 1,
  });
  fc.assert(
    fc.property(lyrics, (description) => {
      const paragraphs = parseLyrics(formatLyricsText(createLyricsIdea(description)).trimEnd());
      expect(paragraphs.map(({ heading, texts }) => [heading.label, texts])).toEqual(
        Object.entries(description),
      );
    }),
  );
});

it('writes the stamped lines as LRC, in order of time', () => {
  const idea = createLyricsIdea({ Hook: [['late', 72.4], 'unstamped', ['early', 0.29]] });
  expect(formatLyricsLrc(idea)).toBe('[ti:Night Drive]\n[00:00.29]early\n[01:12.40]late\n');
});

it('keeps a name with brackets and line breaks inside the LRC title tag', () => {
  const idea = { ...createLyricsIdea({}), name: 'Demo]\n[v2' };
  expect(formatLyricsLrc(idea)).toBe('[ti:Demo) (v2]\n');
});
