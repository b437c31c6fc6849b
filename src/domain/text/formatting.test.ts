import {
  formatBpm,
  formatDecibels,
  formatRelativeDate,
  formatShortTimecode,
  formatTimecode,
} from './formatting';

it.each([
  [-2, '0:00'],
  [59.99, '0:59'],
  [84, '1:24'],
  [3723, '1:02:03'],
])('formats a duration of %d s as %s', (durationSec, expectedText) => {
  expect(formatShortTimecode(durationSec)).toBe(expectedText);
});

it.each([
  [-1, '00:00.00'],
  [0.29, '00:00.29'],
  [59.999, '00:59.99'],
  [612.4, '10:12.40'],
])('formats a time of %d s as %s', (timeSec, expectedText) => {
  expect(formatTimecode(timeSec)).toBe(expectedText);
});

it.each([
  ['2027-01-08T00:01', 'Today'],
  ['2027-01-07T23:59', 'Thu'],
  ['2027-01-01T12:00', '1 Jan'],
  ['2026-12-28T12:00', '28 Dec'],
  ['2026-01-08T12:00', 'Jan 2026'],
])('formats %s as "%s" on 8 January 2027', (localTime, expectedText) => {
  expect(formatRelativeDate(new Date(localTime), new Date('2027-01-08T09:00'))).toBe(expectedText);
});

it.each([
  [92, '92 BPM'],
  [92.5, '92.5 BPM'],
  [133.3333, '133.33 BPM'],
])('formats a tempo of %d as %s', (bpm, expectedText) => {
  expect(formatBpm(bpm)).toBe(expectedText);
});

it.each([
  [1.5, '+1.5 dB'],
  [-0.04, '0.0 dB'],
  [-6, '−6.0 dB'],
  [-Infinity, '−∞ dB'],
])('formats a gain of %d as %s', (gainDb, expectedText) => {
  expect(formatDecibels(gainDb)).toBe(expectedText);
});
