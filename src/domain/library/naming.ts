import { format } from 'date-fns/format';

/** Appends " (2)", " (3)" and so on until `name` differs from every existing name. */
export function createUniqueName(name: string, existingNames: Iterable<string>): string {
  const usedNames = new Set(existingNames);
  let candidate = name;
  for (let number = 2; usedNames.has(candidate); number++) candidate = `${name} (${number})`;
  return candidate;
}

export function formatIdeaName(createdAt: Date): string {
  return `Idea ${format(createdAt, 'yyyy-MM-dd HH:mm')}`;
}
