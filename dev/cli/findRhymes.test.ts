import { Readable } from 'node:stream';

import { findRhymes } from '@/common/rhymes/findRhymes';

import { findRhymesPerLine, runFindRhymes } from './findRhymes';

async function collectResults(text) {
  const results = [];
  for await (const result of findRhymesPerLine(Readable.from([text]), 'de')) results.push(result);
  return results;
}

describe('find-rhymes', () => {
  it.each([
    ['one word per line', 'Haus\nGlück\n'],
    ['no final line break', 'Haus\nGlück'],
    ['CRLF', 'Haus\r\nGlück\r\n'],
    ['a byte order mark', '\uFEFFHaus\nGlück\n'],
    ['blank lines', '\nHaus\n  \nGlück\n\n'],
    ['a combining umlaut', 'Haus\nGlu\u0308ck\n'],
  ])('reads input with %s', async (_description, text) => {
    expect(await collectResults(text)).toEqual([
      { word: 'Haus', words: findRhymes('Haus', 'de') },
      { word: 'Glück', words: findRhymes('Glück', 'de') },
    ]);
  });

  it.each([[[]], [['fr']], [['en', 'night']]])('rejects the arguments %j', async (args) => {
    await expect(runFindRhymes(args)).rejects.toThrow('takes one argument, en or de');
  });
});
