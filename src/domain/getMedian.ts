/** Of an even number of values, it returns the upper of the middle two. */
export function getMedian(values: ArrayLike<number>): number {
  return Float64Array.from(values).sort()[Math.floor(values.length / 2)]!;
}
