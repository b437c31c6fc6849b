import * as fc from 'fast-check';

import type { Idea } from '@/common/ideaSchema';
import { createEmptyIdea } from '@/src/domain/idea';

import { searchIdeas } from './search';

const EMPTY_IDEA = createEmptyIdea({
  name: 'Untitled',
  bpm: 90,
  lyricsLanguage: 'en',
  createdAt: new Date(0),
});

function matchesQuery(fields: Partial<Idea>, query: string) {
  return searchIdeas([{ ...EMPTY_IDEA, ...fields }], query).length === 1;
}

function createLyrics(text: string) {
  const line = { id: 'a', ideaId: EMPTY_IDEA.id, sectionId: 'b', order: 0, text, stampSec: null };
  return { lyricLines: [line] };
}

it.each(['M\u00fcnchen', 'Mu\u0308nchen', 'munchen', 'MÜNCHEN'])('finds München by %j', (query) => {
  expect(matchesQuery({ placeName: 'M\u00fcnchen' }, query)).toBe(true);
});

it.each([
  ['a part of the name', { name: 'Night Drive' }, 'driv'],
  ['a part of a tag', { tags: ['mixtape'] }, 'mix'],
  ['the lyrics', createLyrics('Every red light turning blue'), 'blue red'],
  ['ß by ss', { placeName: 'Torstraße' }, 'strasse'],
  ['a curly apostrophe by a straight one', createLyrics('Don’t stop'), "don't"],
  ['a tag in another letter case', { tags: ['Hook'] }, '#hOOk'],
  ['terms in different fields', { name: 'Night Drive', tags: ['hook'] }, 'night #hook'],
  ['a name with a number sign', { name: 'Freestyle #2' }, 'freestyle #2'],
  ['a name with a sharp key', { name: 'Loop in F#m' }, 'f#m'],
  ['terms separated by commas', { tags: ['hook'], placeName: 'Berlin' }, 'berlin, #hook,'],
  ['tags without a space between them', { tags: ['hook', 'rnb'] }, '#hook#rnb'],
  ['lyrics by a quoted line', createLyrics('Every red light'), '“red light”'],
  ['an acute accent by an apostrophe', createLyrics('Wie geht´s'), "geht's"],
  ['an emoji with or without a variation selector', { name: '\u2764' }, '\u2764\ufe0f'],
  ['everything by a lone #', {}, ' # '],
])('finds %s', (_, fields, query) => {
  expect(matchesQuery(fields, query)).toBe(true);
});

it.each([
  ['a longer tag', { tags: ['hooks'] }, '#hook'],
  ['a name by a #tag', { name: 'My #hook' }, '#hook'],
  ['a natural key by a sharp one', { name: 'F minor' }, 'F# minor'],
  ['an idea that lacks one term', { name: 'Night Drive' }, 'night train'],
  ['anything by a regular expression', {}, '.*'],
])('does not find %s', (_, fields, query) => {
  expect(matchesQuery(fields, query)).toBe(false);
});

it('finds an idea by its own name in any script', () => {
  const names = fc
    .string({ unit: 'grapheme' })
    .filter((name) => !name.normalize('NFKD').includes('#'));
  fc.assert(fc.property(names, (name) => matchesQuery({ name }, name)));
});
