import type { TimeRange } from '@/src/domain/timing/timeRanges';

/**
 * The grid and the waveforms are drawn in tiles of this width, counted from 0:00. Only the tiles
 * near the screen exist, and each is a small bitmap on Android.
 */
export const TILE_WIDTH = 240;

export function getTileIndex(positionSec: number, pointsPerSecond: number): number {
  'worklet';
  return Math.floor((positionSec * pointsPerSecond) / TILE_WIDTH);
}

export function getTileRange(tileIndex: number, pointsPerSecond: number): TimeRange {
  const tileSec = TILE_WIDTH / pointsPerSecond;
  return { startSec: tileIndex * tileSec, endSec: (tileIndex + 1) * tileSec };
}

/** The tiles of a screen centred on each position, and one more on either side, in order. */
export function getTileIndexesAround(
  positionsSec: readonly number[],
  pointsPerSecond: number,
  screenWidth: number,
): number[] {
  const radius = Math.ceil(screenWidth / 2 / TILE_WIDTH) + 1;
  const tileIndexes = positionsSec.flatMap((positionSec) => {
    const firstIndex = getTileIndex(positionSec, pointsPerSecond) - radius;
    return Array.from({ length: 2 * radius + 1 }, (_, offset) => firstIndex + offset);
  });
  return [...new Set(tileIndexes)].sort((first, second) => first - second);
}

export function filterTilesInRange(
  tileIndexes: readonly number[],
  range: TimeRange,
  pointsPerSecond: number,
): number[] {
  const firstIndex = getTileIndex(range.startSec, pointsPerSecond);
  const lastIndex = getTileIndex(range.endSec, pointsPerSecond);
  return tileIndexes.filter((tileIndex) => tileIndex >= firstIndex && tileIndex <= lastIndex);
}
