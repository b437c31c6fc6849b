import * as fc from 'fast-check';

import { ideaSchema, type Idea } from '@/common/ideaSchema';
import type { LyricLine } from '@/common/lyricsSchemas';
import { createLyricsIdea, listSections, listStamps } from '@/test/utilities/lyrics';

import { joinLine, splitLine } from './lineEdits';
import { appendLine, deleteSection, duplicateSection, moveSection } from './sectionEdits';

type Edit = (idea: Idea, line: LyricLine) => Idea;

const TEXT_PRESERVING_EDITS: Edit[] = [
  (idea, line) => splitLine(idea, line, `${line.text.slice(0, 1)}\n${line.text.slice(1)}`).idea,
  (idea, line) => splitLine(idea, line, `[Hook]\n[Bridge]\n${line.text}`).idea,
  (idea, line) => joinLine(idea, line)?.idea ?? idea,
  (idea, line) => appendLine(idea, line.sectionId),
];

const ALL_EDITS: Edit[] = [
  ...TEXT_PRESERVING_EDITS,
  (idea, line) => duplicateSection(idea, line.sectionId),
  (idea, line) => deleteSection(idea, line.sectionId),
  (idea, line) => moveSection(idea, line.sectionId, line.order),
];

function assertAfterEdits(edits: Edit[], assertIdea: (idea: Idea) => void) {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.constantFrom(...edits), fc.nat())), (steps) => {
      let idea = createLyricsIdea({ Verse: ['one', 'two'], Hook: ['three', ''] });
      for (const [applyEdit, seed] of steps) {
        const line = idea.lyricLines[seed % idea.lyricLines.length];
        if (line) idea = applyEdit(idea, line);
      }
      assertIdea(idea);
    }),
  );
}

it('keeps the idea valid through any edits', () => {
  assertAfterEdits(ALL_EDITS, (idea) => expect(ideaSchema.parse(idea)).toEqual(idea));
});

it('keeps ids and positions unique through any edits', () => {
  assertAfterEdits(ALL_EDITS, ({ sections, lyricLines }) => {
    const keys = [
      ...sections.flatMap(({ id, order }) => [id, order]),
      ...lyricLines.flatMap(({ id, sectionId, order }) => [id, `${sectionId}:${order}`]),
    ];
    expect(new Set(keys).size).toBe(keys.length);
  });
});

it('keeps the text in order through splits, joins and new headings', () => {
  assertAfterEdits(TEXT_PRESERVING_EDITS, (idea) => {
    const texts = listSections(idea).flatMap((section) => section.slice(1));
    expect(texts.join('')).toBe('onetwothree');
  });
});

it('copies no stamps into a duplicate', () => {
  const idea = createLyricsIdea({ Hook: [['a', 3]] });
  expect(listStamps(duplicateSection(idea, 'section-0'))).toEqual([3, null]);
});
