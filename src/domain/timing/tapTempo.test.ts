import { addTap, getTappedBpm } from './tapTempo';

const getBpmAfterTaps = (timesMs) =>
  getTappedBpm(timesMs.reduce((taps, timeMs) => addTap(taps, timeMs), []));

it.each([
  ['has no tempo after one tap', [0], null],
  ['rounds the tempo', [0, 655], 92],
  ['averages only the last four intervals', [0, 1500, 1900, 2500, 2900, 3500], 120],
  ['starts again after more than two seconds', [0, 500, 2501, 3501], 60],
  ['clamps to 40 BPM', [0, 2000], 40],
  ['clamps to 240 BPM', [0, 100], 240],
])('%s', (_title, timesMs, expectedBpm) => {
  expect(getBpmAfterTaps(timesMs)).toBe(expectedBpm);
});
