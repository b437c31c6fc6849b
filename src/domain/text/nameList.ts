const MAX_LISTED_NAME_COUNT = 3;

/** "A, B, C and 2 more". */
export function formatNameList(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const remainingCount = names.length - MAX_LISTED_NAME_COUNT;
  return remainingCount > 0 ? `${listedNames} and ${remainingCount} more` : listedNames;
}
