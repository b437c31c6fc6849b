/** Returns a copy of `items` with `replacements` in place of the range from `start` to `end`. */
export function spliceItems<Item>(
  items: readonly Item[],
  start: number,
  end: number,
  replacements: readonly Item[],
): Item[] {
  return [...items.slice(0, start), ...replacements, ...items.slice(end)];
}
