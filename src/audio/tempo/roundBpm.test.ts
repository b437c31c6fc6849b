import { roundBpm } from './roundBpm';

it('drops decimals that make no audible difference', () => {
  expect(roundBpm(120.04, 9)).toBe(120);
});

it('keeps the decimals that a long file needs', () => {
  expect(roundBpm(120.0403, 301)).toBe(120.04);
});

it('takes the tempo of a loop from its duration', () => {
  expect(roundBpm(92.02, (8 * 60) / 92.1)).toBe(92.1);
});
