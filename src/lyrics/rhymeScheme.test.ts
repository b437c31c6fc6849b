import { createLyricsIdea } from '@/test/utilities/lyrics';

import { getRhymeColours, splitAtRhymeWord } from './rhymeScheme';

it.each([
  ['en', 'four door blue true', 'AABB'],
  ['en', 'night day light way', 'ABAB'],
  ['en', 'blue prove cat', 'AA-'],
  ['en', 'blue cat day prove', '----'],
  ['en', 'night cat day blue four light', '------'],
  ['en', '🔥 🔥', '--'],
  ['de', 'Haus Zeit raus! weit', 'ABAB'],
])('finds the scheme of the %s line ends "%s"', (language, words, expectedScheme) => {
  const colours = getRhymeColours(
    createLyricsIdea({ Verse: words.split(' ') }).lyricLines,
    language,
  );
  const distinctColours = [...new Set(colours.filter(Boolean))];
  expect(colours.map((colour) => 'AB'[distinctColours.indexOf(colour)] ?? '-').join('')).toBe(
    expectedScheme,
  );
});

it.each([
  ['Keep on ', 'runnin’', ''],
  ['night after ', 'night', ' (night) 🔥'],
  ['ein ', 'Strauß', '!'],
  ['🔥', '', ''],
])('splits a line into %j, %j and %j', (...parts) => {
  expect(splitAtRhymeWord(parts.join(''))).toEqual(parts);
});
