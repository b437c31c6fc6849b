import { fitFontSize } from './fitFontSize';

const BOX = { width: 800, height: 246, maxFontSize: 76 };

it('keeps the largest size for text that wraps into the box', () => {
  expect(fitFontSize('Every red light turning blue', BOX)).toBe(76);
});

it('shrinks text that needs more lines than the box has', () => {
  expect(fitFontSize('Every red light turning blue '.repeat(4), BOX)).toBeLessThan(56);
});

it('shrinks a word that is wider than the box', () => {
  expect(fitFontSize('Großstadtlichtermeer', BOX)).toBeLessThan(76);
});

it('stops at a readable size', () => {
  expect(fitFontSize('a'.repeat(5000), BOX)).toBe(24);
});
