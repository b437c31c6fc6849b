import * as fc from 'fast-check';

import {
  createLyricsIdea,
  listSections,
  listStamps,
  type LyricsDescription,
} from '@/test/utilities/lyrics';

import { joinLine, splitLine } from './lineEdits';
import { findLine } from './lines';

function splitAt(lyrics: LyricsDescription, index: number, text: string) {
  const idea = createLyricsIdea(lyrics);
  return splitLine(idea, idea.lyricLines[index], text);
}

function joinAt(lyrics: LyricsDescription, index: number) {
  const idea = createLyricsIdea(lyrics);
  return joinLine(idea, idea.lyricLines[index]);
}

describe('splitLine', () => {
  it.each([
    ['ab\n', [3, null]],
    ['a\nb', [3, null]],
    ['\nab', [null, 3]],
  ])('keeps the stamp at the first text of %j', (text, expectedStamps) => {
    expect(listStamps(splitAt({ Hook: [['ab', 3]] }, 0, text).idea)).toEqual(expectedStamps);
  });

  it('puts the caret after the pasted text', () => {
    expect(splitAt({ Hook: ['start end'] }, 0, 'start one\ntwo,end').caretOffset).toBe(4);
  });

  it('moves the following lines into a section that a typed heading starts', () => {
    const { idea } = splitAt({ Verse: ['a', '[Hook]', 'b'] }, 1, '[Hook]\n');
    expect(listSections(idea)).toEqual([
      ['Verse', 'a'],
      ['Hook', '', 'b'],
    ]);
  });

  it('replaces an empty section with a pasted heading', () => {
    expect(listSections(splitAt({ Verse: [''] }, 0, '\n[Intro]\na').idea)).toEqual([
      ['Intro', 'a'],
    ]);
  });

  it('numbers the verses that blank lines start', () => {
    const { idea } = splitAt({ 'Verse 1': [''] }, 0, 'a\n\nb\n\nc');
    expect(idea.sections.map(({ label }) => label)).toEqual(['Verse 1', 'Verse 2', 'Verse 3']);
  });
});

describe('joinLine', () => {
  it('keeps the stamp of the first line that has text', () => {
    expect(
      listStamps(
        joinAt(
          {
            Hook: [
              ['', 1],
              ['b', 2],
            ],
          },
          1,
        ).idea,
      ),
    ).toEqual([2]);
  });

  it('does nothing on the first line', () => {
    expect(joinAt({ Hook: ['a'] }, 0)).toBeNull();
  });

  it('does not pull text into the previous section', () => {
    expect(joinAt({ Verse: ['a'], Hook: ['b'] }, 1)).toBeNull();
  });

  it('removes a section with its only, empty line', () => {
    expect(listSections(joinAt({ Verse: ['a'], Hook: [''] }, 1).idea)).toEqual([['Verse', 'a']]);
  });

  it('reverses a return at any offset', () => {
    const texts = fc.array(fc.stringMatching(/^[a-z ]{0,8}$/), { minLength: 1 });
    fc.assert(
      fc.property(texts, fc.nat(), fc.nat(), (lineTexts, lineSeed, offsetSeed) => {
        const idea = createLyricsIdea({ Hook: lineTexts.map((text, index) => [text, index]) });
        const line = idea.lyricLines[lineSeed % lineTexts.length];
        const caretOffset = offsetSeed % (line.text.length + 1);
        const text = `${line.text.slice(0, caretOffset)}\n${line.text.slice(caretOffset)}`;

        const splitIdea = splitLine(idea, line, text).idea;

        expect(joinLine(splitIdea, findLine(splitIdea, line.id))).toEqual({ idea, caretOffset });
      }),
    );
  });
});
