import type { Idea } from '@/common/ideaSchema';
import type { Section } from '@/common/lyricsSchemas';
import { createLocalId } from '@/src/domain/ids';
import { spliceItems } from '@/src/domain/spliceItems';

import { createLine } from './lines';
import { getSectionBlocks, setSectionBlocks, type SectionBlock } from './sectionBlocks';
import { detectSectionKind, type SectionHeading } from './sectionLabels';

/** `setSectionBlocks` gives the section its `order`. */
export function createSection(ideaId: string, { kind, label }: SectionHeading): Section {
  return { id: createLocalId(), ideaId, kind, label, order: 0 };
}

function replaceBlock(
  idea: Idea,
  sectionId: string,
  getReplacements: (block: SectionBlock) => SectionBlock[],
): Idea {
  const blocks = getSectionBlocks(idea).flatMap((block) =>
    block.section.id === sectionId ? getReplacements(block) : [block],
  );
  return setSectionBlocks(idea, blocks);
}

/** Adds `section` at the end, with one empty line. */
export function appendSection(idea: Idea, section: Section): Idea {
  return setSectionBlocks(idea, [
    ...getSectionBlocks(idea),
    { section, lines: [createLine(section)] },
  ]);
}

export function appendLine(idea: Idea, sectionId: string): Idea {
  return replaceBlock(idea, sectionId, ({ section, lines }) => [
    { section, lines: [...lines, createLine(section)] },
  ]);
}

/** A label that names a kind, such as "Hook 2", also sets that kind. */
export function renameSection(idea: Idea, sectionId: string, label: string): Idea {
  return replaceBlock(idea, sectionId, ({ section, lines }) => [
    { section: { ...section, label, kind: detectSectionKind(label) ?? section.kind }, lines },
  ]);
}

/** The copy follows the section and has no stamps, because it is performed at another time. */
export function duplicateSection(idea: Idea, sectionId: string): Idea {
  return replaceBlock(idea, sectionId, (block) => {
    const section = createSection(idea.id, block.section);
    return [block, { section, lines: block.lines.map(({ text }) => createLine(section, text)) }];
  });
}

export function deleteSection(idea: Idea, sectionId: string): Idea {
  return replaceBlock(idea, sectionId, () => []);
}

/** Does nothing if there is no section at `index`. */
export function moveSection(idea: Idea, sectionId: string, index: number): Idea {
  const blocks = getSectionBlocks(idea);
  const block = blocks.find(({ section }) => section.id === sectionId);
  if (!block || !blocks[index]) return idea;
  const otherBlocks = blocks.filter((other) => other !== block);
  return setSectionBlocks(idea, spliceItems(otherBlocks, index, index, [block]));
}
