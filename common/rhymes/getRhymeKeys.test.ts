import { getRhymeKeys } from './getRhymeKeys';

describe('getRhymeKeys', () => {
  it.each([
    ['en', 'night', 'polite'],
    ['en', 'runnin’', 'stunning'],
    ['en', 'gone', 'on'],
    ['en', 'here', 'near'],
    ['en', 'tomorrow', 'sorrow'],
    ['en', 'twerked', 'worked'],
    ['en', 'heav’n', 'seven'],
    ['en', 'lov’d', 'shoved'],
    ['en', 'mem’ry', 'memory'],
    ['en', 'o’er', 'more'],
    ['de', 'is', 'Riss'],
    ['de', 'Haus', 'Strauß'],
    ['de', 'Geld', 'fällt'],
    ['de', 'Zeit', 'Leid'],
    ['de', 'Stadt', 'hat'],
    ['de', 'sechs', 'Sex'],
    ['de', 'spürt', 'führt'],
    ['de', 'gesungen', 'Zungen'],
    ['de', 'gewesen', 'lesen'],
    ['de', 'beeilen', 'Zeilen'],
    ['de', 'Station', 'Sohn'],
    ['de', 'Tagebuch', 'Fluch'],
    ['de', 'Problem', 'angenehm'],
  ])('is equal in %s for %s and %s', (language, first, second) => {
    expect(getRhymeKeys(second, language)).toContain(getRhymeKeys(first, language)[0]);
  });

  it.each([
    ['en', 'time', 'line'],
    ['en', 'love', 'move'],
    ['en', 'running', 'singing'],
    ['de', 'Stadt', 'Staat'],
    ['de', 'Leben', 'sagen'],
    ['de', 'abends', 'Benz'],
    ['de', 'Masse', 'Maße'],
    ['de', 'offen', 'Ofen'],
    ['de', 'reisen', 'reißen'],
    ['de', 'Hoffnung', 'Zeitung'],
  ])('differs in %s for %s and %s', (language, first, second) => {
    expect(getRhymeKeys(second, language)).not.toContain(getRhymeKeys(first, language)[0]);
  });

  it('is empty for text without a word', () => {
    expect(getRhymeKeys('🔥', 'en')).toEqual([]);
  });
});
