import { sanitizeFileName } from './fileNames';

describe('sanitizeFileName', () => {
  it.each([
    ['Night Drive 🔥', 'Night Drive 🔥'],
    ['Idea 2027-01-08 14:30', 'Idea 2027-01-08 14-30'],
    ['AC/DC', 'AC-DC'],
    ['..', 'Untitled'],
    [' two\nlines. ', 'two lines'],
    ['CON', 'CON-'],
    ['half \ud83d', 'half -'],
  ])('turns %j into %j', (text, expected) => {
    expect(sanitizeFileName(text)).toBe(expected);
  });

  it('shortens a long name between code points', () => {
    expect(sanitizeFileName('🔥'.repeat(300))).toBe('🔥'.repeat(56));
  });
});
