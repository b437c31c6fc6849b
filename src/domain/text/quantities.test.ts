import { formatByteCount } from './quantities';

it.each([
  [0, '0 KB'],
  [820_000, '820 KB'],
  [999_600, '1.0 MB'],
  [9_960_000, '10 MB'],
  [1_250_000_000_000, '1250 GB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
