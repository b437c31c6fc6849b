import { LineInputFilter } from './LineInputFilter';

function createFilter(platform: string, caretOffset: number) {
  const filter = new LineInputFilter(platform === 'android');
  filter.handleSelectionChange({ start: caretOffset, end: caretOffset });
  return filter;
}

function reportFirstCharacterDeleted(filter: LineInputFilter) {
  filter.handleChangeText('b', 'ab');
  filter.handleSelectionChange({ start: 0, end: 0 });
}

beforeEach(() => jest.useFakeTimers());

it.each(['ios', 'android'])(
  'joins on the backspace after the first character on %s',
  (platform) => {
    const filter = createFilter(platform, 1);

    const firstResult = filter.handleKeyPress('Backspace', 'ab');
    reportFirstCharacterDeleted(filter);

    expect([firstResult, filter.handleKeyPress('Backspace', 'b')]).toEqual([false, true]);
  },
);

it('does not join on a backspace that Android reports after its deletion', () => {
  const filter = createFilter('android', 1);

  reportFirstCharacterDeleted(filter);
  const lateResult = filter.handleKeyPress('Backspace', 'b');

  expect([lateResult, filter.handleKeyPress('Backspace', 'b')]).toEqual([false, true]);
});

it('does not join when a selection from the start is deleted', () => {
  const filter = createFilter('ios', 0);
  filter.handleSelectionChange({ start: 0, end: 2 });
  expect(filter.handleKeyPress('Backspace', 'ab')).toBe(false);
});

it('does not join after undo has put text before the caret', () => {
  const filter = createFilter('ios', 0);
  filter.handleValueChange('red');
  expect(filter.handleKeyPress('Backspace', 'red')).toBe(false);
});

it('keeps the joined text if iOS reports the old text for the same backspace', () => {
  const filter = createFilter('ios', 0);
  filter.handleKeyPress('Backspace', 'light');
  expect(filter.handleChangeText('light', 'red light')).toBe('red light');
});

it('does not repeat a line for keys that are typed before its split arrives', () => {
  const filter = createFilter('ios', 3);
  filter.handleChangeText('red\n', 'red');

  const texts = [filter.handleChangeText('red\nl', ''), filter.handleChangeText('red\nli', 'l')];

  expect(texts).toEqual(['l', 'li']);
});

it('accepts the same paste twice in a row', () => {
  const filter = createFilter('ios', 0);
  filter.handleChangeText('one\ntwo\n', '');
  expect(filter.handleChangeText('one\ntwo\n', '')).toBe('one\ntwo\n');
});

it('does not repeat a line for a word that is swiped before its split arrives', () => {
  const filter = createFilter('android', 3);
  filter.handleChangeText('red\n', 'red');
  expect(filter.handleChangeText('red\nlight', '')).toBe('light');
});

it('does not repeat a line for a key that is deleted before its split arrives', () => {
  const filter = createFilter('ios', 3);
  filter.handleChangeText('red\n', 'red');
  filter.handleChangeText('red\nl', '');
  jest.advanceTimersByTime(1000);
  expect(filter.handleChangeText('red\n', 'l')).toBe('');
});

it.each(['ios', 'android'])(
  'keeps the previous line for keys that are typed before a join arrives on %s',
  (platform) => {
    const filter = createFilter(platform, 0);
    filter.handleKeyPress('Backspace', 'light');
    filter.handleKeyPress(',', 'redlight');
    filter.handleChangeText(',light', 'redlight');
    expect(filter.handleChangeText(', light', 'red,light')).toBe('red, light');
  },
);

it.each([
  ['a key', 'no light'],
  ['a deletion', 'nlight'],
])('accepts %s after a join has arrived', (_, nativeText) => {
  const filter = createFilter('android', 0);
  filter.handleKeyPress('Backspace', 'light');
  expect(filter.handleChangeText(nativeText, 'nolight')).toBe(nativeText);
});

it('accepts a key that replaces a selection after a join', () => {
  const filter = createFilter('ios', 0);
  filter.handleKeyPress('Backspace', '');
  filter.handleSelectionChange({ start: 0, end: 3 });
  expect(filter.handleChangeText('x', 'red')).toBe('x');
});

it('accepts a paste that starts with the line before it', () => {
  const filter = createFilter('ios', 3);
  filter.handleChangeText('red\n', 'red');
  jest.advanceTimersByTime(1000);
  expect(filter.handleChangeText('red\nlight', '')).toBe('red\nlight');
});

it('accepts an autocorrection of the joined text', () => {
  const filter = createFilter('ios', 0);
  filter.handleKeyPress('Backspace', '');
  expect(filter.handleChangeText('I', 'i')).toBe('I');
});
