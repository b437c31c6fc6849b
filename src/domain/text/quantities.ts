const BYTE_UNITS = ['KB', 'MB', 'GB'];

/** "1 idea" or "3 ideas". The plural of `noun` must be regular. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "820 KB", "2.0 MB" or "22 MB", in the decimal units that both systems show. */
export function formatByteCount(byteCount: number): string {
  let value = byteCount / 1000;
  let unitIndex = 0;
  for (; Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1; unitIndex++) value /= 1000;
  return `${value.toFixed(unitIndex > 0 && value < 9.95 ? 1 : 0)} ${BYTE_UNITS[unitIndex]}`;
}
