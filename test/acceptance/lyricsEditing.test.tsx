import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import {
  editLine,
  findRenderedIndexes,
  getLineInputs,
  LYRICS_DELAY_MS,
  renderLyrics,
} from '../utilities/editorTabs';
import { listSections } from '../utilities/lyrics';
import { advanceTime, advanceTimers, pressButton } from '../utilities/renderApp';

async function pressBackspace(index: number, offset: number) {
  const input = await editLine(index);
  fireEvent(input, 'selectionChange', {
    nativeEvent: { selection: { start: offset, end: offset } },
  });
  fireEvent(input, 'keyPress', { nativeEvent: { key: 'Backspace' }, preventDefault() {} });
  return input;
}

describe('typing', () => {
  it('saves the first line of an idea without lyrics', async () => {
    const { readIdea } = await renderLyrics({});

    await pressButton('Start writing');
    await editLine(0, 'Windows down');

    expect(listSections(readIdea())).toEqual([['Verse 1', 'Windows down']]);
  });

  it('continues in the same input after a return', async () => {
    const { readIdea } = await renderLyrics({ Hook: ['red light'] });

    await editLine(0, 'red \nlight', 'lights');

    expect(listSections(readIdea())).toEqual([['Hook', 'red ', 'lights']]);
  });

  it('joins two lines in the focused input on a backspace at its start', async () => {
    await renderLyrics({ Hook: ['red ', 'light'] });

    const input = await pressBackspace(1, 0);

    expect(screen.getByDisplayValue('red light') === input).toBe(true);
  });

  it('joins once for two backspaces that arrive before a render', async () => {
    const { readIdea } = await renderLyrics({ Hook: ['one', 'two', ''] });
    const input = await editLine(2);
    const event = { nativeEvent: { key: 'Backspace' }, preventDefault() {} };

    act(() => {
      fireEvent(input, 'keyPress', event);
      fireEvent(input, 'keyPress', event);
    });

    expect(listSections(readIdea())).toEqual([['Hook', 'one', 'two']]);
  });

  it('joins nothing on a backspace inside a line', async () => {
    await renderLyrics({ Hook: ['red ', 'light'] });

    await pressBackspace(1, 1);

    expect(getLineInputs().length).toBe(2);
  });

  it('turns a paste with CRLF, blank lines and headings into lines and sections', async () => {
    const { readIdea } = await renderLyrics({ Intro: [''] });

    await editLine(0, 'one\r\ntwo\r\n\r\n[Hook]\r\nthree\r\n\r\n\r\nfour');

    expect(listSections(readIdea())).toEqual([
      ['Intro', 'one', 'two'],
      ['Hook', 'three'],
      ['Verse 1', 'four'],
    ]);
  });

  it('keeps lyrics that are typed during a take', async () => {
    const { services, readIdea } = await renderLyrics({ Hook: [''] });
    await pressButton('Record');
    await advanceTime(services, 3);

    await editLine(0, 'mid-take');
    await pressButton('Stop recording');

    expect(readIdea()).toMatchObject({ lyricLines: [{ text: 'mid-take' }], takes: [{}] });
  });

  it('renders only the edited line of 300', async () => {
    await renderLyrics({
      Verse: Array.from({ length: 300 }, (_, index) => `Line ${index} tonight`),
    });
    const input = await editLine(150);

    const indexes = await findRenderedIndexes(getLineInputs(), () =>
      fireEvent.changeText(input, 'Line 150 tomorrow'),
    );

    expect(indexes).toEqual([150]);
  });

  it('counts the syllables of the line', async () => {
    await renderLyrics({ Hook: [''] });

    await editLine(0, 'Windows down on the avenue');

    expect(screen.getByLabelText('8 syllables')).toBeOnTheScreen();
  });

  it('marks the line ends that rhyme', async () => {
    await renderLyrics({ Hook: ['a quarter to four', 'the avenue', ''] });

    await editLine(2, 'stuck in the door (yeah)');

    const marks = screen.getAllByTestId('rhyme-mark', { includeHiddenElements: true });
    expect(marks.map(({ props }) => props.children)).toEqual(['four', 'door']);
  });
});

describe('undo', () => {
  it.each([
    ['a run of typing', ['ab', 'abc', 'abcd'], ['a']],
    ['a run of deleting', ['ab', 'abc', 'ab', 'a', ''], ['abc']],
    ['a return', ['ab', 'ab\n'], ['ab']],
    ['a paste', ['a\n[Bridge]\nb'], ['a']],
  ])('reverts %s in one step', async (_, texts, expectedTexts) => {
    const { readIdea } = await renderLyrics({ Hook: ['a'] });
    await editLine(0, ...texts);

    await pressButton('Undo');

    expect(listSections(readIdea())).toEqual([['Hook', ...expectedTexts]]);
  });
});

describe('the keyboard', () => {
  it('pushes the editor up by its overlap', async () => {
    await renderLyrics({ Hook: ['a'] });
    const frame = screen.getByTestId('editor-frame');
    fireEvent(frame, 'layout', { persist() {}, nativeEvent: { layout: { y: 47, height: 763 } } });
    await editLine(0);

    const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 510 } }));

    expect(frame).toHaveStyle({ paddingBottom: 300 });
  });

  it('keeps its toolbar while the focus moves to another line', async () => {
    await renderLyrics({ Hook: ['a', 'b'] });
    const input = await editLine(0);
    const button = screen.getByLabelText('Hide keyboard');

    fireEvent(input, 'blur');
    await editLine(1);

    expect(button).toBeOnTheScreen();
  });

  it('gives way to the transport bar when undo removes the focused line', async () => {
    await renderLyrics({ Hook: ['a'] });
    await pressButton('Add line');
    await editLine(1);

    await pressButton('Undo');
    await advanceTimers(LYRICS_DELAY_MS);

    expect(screen.getByLabelText('Record')).toBeOnTheScreen();
  });
});

describe('sections', () => {
  const VERSE = ['Verse', 'a'];
  const HOOK = ['Hook', 'b'];

  it.each([
    ['Add Line', [[...VERSE, ''], HOOK]],
    ['Duplicate', [VERSE, VERSE, HOOK]],
    ['Move Down', [HOOK, VERSE]],
    ['Delete Section', [HOOK]],
  ])('saves %s', async (actionName, expectedSections) => {
    const { readIdea } = await renderLyrics({ Verse: ['a'], Hook: ['b'] });

    await pressButton('Verse, section menu');
    await pressButton(actionName);

    expect(listSections(readIdea())).toEqual(expectedSections);
  });

  it('renames a section', async () => {
    const { readIdea } = await renderLyrics({ Verse: ['a'] });
    await pressButton('Verse, section menu');
    await pressButton('Rename');

    fireEvent.changeText(screen.getByLabelText('Section name'), 'Hook 2');
    await pressButton('Save');

    expect(readIdea().sections).toMatchObject([{ kind: 'hook', label: 'Hook 2' }]);
  });

  it('adds a section of the chosen kind', async () => {
    const { readIdea } = await renderLyrics({ Verse: ['a'] });

    await pressButton('Add section');
    await pressButton('Bridge');

    expect(readIdea().sections[1]).toMatchObject({ kind: 'bridge', label: 'Bridge' });
  });

  it('asks for the name of a custom section', async () => {
    const { readIdea } = await renderLyrics({ Verse: ['a'] });
    await pressButton('Add section');
    await pressButton('Custom');

    fireEvent.changeText(screen.getByLabelText('Section name'), 'Skit');
    await pressButton('Add');

    expect(listSections(readIdea())).toEqual([VERSE, ['Skit', '']]);
  });
});

it('saves the note as it is typed', async () => {
  const { readIdea } = await renderLyrics({});
  await pressButton('Notes');

  fireEvent.changeText(screen.getByLabelText('Note text'), 'An octave up');

  expect(readIdea().note.body).toBe('An octave up');
});
