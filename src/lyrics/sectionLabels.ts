import type { Section, SectionKind } from '@/common/lyricsSchemas';

export type SectionHeading = Pick<Section, 'kind' | 'label'>;

export const MAX_LABEL_LENGTH = 60;

export const SECTION_KIND_LABELS: Record<SectionKind, string> = {
  intro: 'Intro',
  verse: 'Verse',
  hook: 'Hook',
  bridge: 'Bridge',
  outro: 'Outro',
  custom: 'Custom',
};

/** In English and German. */
const KIND_PATTERNS: [SectionKind, RegExp][] = [
  ['intro', /^intro(?![a-z])/i],
  ['verse', /^(verse?|strophe|part)(?![a-z])/i],
  ['hook', /^(hook|chorus|refrain)(?![a-z])/i],
  ['bridge', /^bridge(?![a-z])/i],
  ['outro', /^outro(?![a-z])/i],
];

/** The kind that the first word of `label` names, or null. */
export function detectSectionKind(label: string): SectionKind | null {
  return KIND_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? null;
}

/** The default heading of a new section. A verse gets the next free number. */
export function createHeading(
  kind: SectionKind,
  others: readonly SectionHeading[],
): SectionHeading {
  if (kind !== 'verse') return { kind, label: SECTION_KIND_LABELS[kind] };
  const labels = new Set(others.map(({ label }) => label));
  let number = others.filter((other) => other.kind === 'verse').length + 1;
  while (labels.has(`Verse ${number}`)) number++;
  return { kind, label: `Verse ${number}` };
}
