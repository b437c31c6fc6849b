import {
  countRemainingIdeas,
  countTrialDaysLeft,
  createEntitlement,
  findRequiredFeature,
  hasWatermark,
  isProActive,
} from './entitlement';

const DAY_MS = 86_400_000;
const entitlement = createEntitlement(0);

describe('isProActive', () => {
  it('is true until the last millisecond of the seventh day', () => {
    expect(isProActive(entitlement, 7 * DAY_MS - 1)).toBe(true);
  });

  it('is false 7 days after the install', () => {
    expect(isProActive(entitlement, 7 * DAY_MS)).toBe(false);
  });

  it.each([
    ['proOwned', true],
    ['legacyPaid', true],
    ['syncActive', false],
  ])('after the trial with only %s is %s', (field, expected) => {
    expect(isProActive({ ...entitlement, [field]: true }, 8 * DAY_MS)).toBe(expected);
  });
});

it.each([
  [-30, 7],
  [0, 7],
  [5.5, 2],
  [6.99, 1],
  [7, 0],
  [30, 0],
])('countTrialDaysLeft %d days after the install is %d', (elapsedDays, expectedCount) => {
  expect(countTrialDaysLeft(entitlement, elapsedDays * DAY_MS)).toBe(expectedCount);
});

describe('countRemainingIdeas', () => {
  it.each([
    [0, 3],
    [2, 1],
    [3, 0],
    [40, 0],
  ])('with %d ideas on the free tier is %d', (ideaCount, expectedCount) => {
    expect(countRemainingIdeas(entitlement, ideaCount, 8 * DAY_MS)).toBe(expectedCount);
  });

  it('is unlimited in the trial', () => {
    expect(countRemainingIdeas(entitlement, 40, DAY_MS)).toBe(Infinity);
  });
});

it.each([
  ['aac', false, null],
  ['videoPortrait', false, null],
  ['videoSquare', false, null],
  ['lyricsText', false, null],
  ['lyricsLrc', false, null],
  ['wav', false, 'wav'],
  ['stems', false, 'stems'],
  ['pack', false, 'pack'],
  ['aac', true, 'mastering'],
] as const)('findRequiredFeature for %s with mastered %s is %s', (kind, mastered, expected) => {
  expect(findRequiredFeature({ kind, mastered })).toBe(expected);
});

it.each([
  ['videoPortrait', false, true],
  ['videoSquare', false, true],
  ['videoPortrait', true, false],
  ['aac', false, false],
] as const)('hasWatermark for %s with isPro %s is %s', (kind, isPro, expected) => {
  expect(hasWatermark(kind, isPro)).toBe(expected);
});
