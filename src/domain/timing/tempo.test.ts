import { parseBpm } from './tempo';

it.each([
  ['40', 40],
  [' 240 ', 240],
  ['92.5', 92.5],
  ['92,5', 92.5],
])('parses %j as %d BPM', (text, expectedBpm) => {
  expect(parseBpm(text)).toBe(expectedBpm);
});

it.each(['', '39.9', '241', '1e2', '0x50', '9 0', '-90'])('rejects the BPM %j', (text) => {
  expect(parseBpm(text)).toBeNull();
});
