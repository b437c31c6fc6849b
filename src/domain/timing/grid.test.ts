import type { AudioFile, Clip } from '@/common/arrangementSchemas';
import { createClip } from '@/src/domain/arrangement/clips';

import { getGridLines, getGridStepSec, getSnapOriginSec, snapStart } from './grid';

const METER = { bpm: 120, timeSignature: '4/4' };

it.each([
  ['bars', 8, 2],
  ['beats', 48, 0.5],
  ['eighths', 100, 0.25],
  ['sixteenths', 384, 0.125],
])('has a grid of %s at %i points a second', (_division, pointsPerSecond, expectedStepSec) => {
  expect(getGridStepSec(METER, pointsPerSecond)).toBe(expectedStepSec);
});

it('labels every fourth bar when zoomed out', () => {
  const labelledLines = getGridLines(METER, 8, -10, 20).filter((line) => line.hasLabel);

  expect(labelledLines.map((line) => line.barNumber)).toEqual([1, 5, 9]);
});

describe('a clip that is moved on a grid of 0.5 s', () => {
  function getSnappedStartSec(
    audioFile: Partial<AudioFile>,
    fields: Partial<Clip>,
    startSec: number,
  ) {
    const clip = createClip({ laneId: 'lane', audioFileId: 'file', outSec: 2, ...fields });
    return snapStart(startSec, getSnapOriginSec(clip, audioFile as AudioFile), 0.5);
  }

  it('moves by whole steps if it was recorded', () => {
    expect(getSnappedStartSec({ source: 'recording' }, { startSec: 1.1 }, 3)).toBeCloseTo(3.1);
  });

  it('keeps its timing against the beat when it reaches 0:00', () => {
    expect(getSnappedStartSec({ source: 'recording' }, { startSec: 1.4 }, -3)).toBeCloseTo(0.4);
  });

  it('gets its first beat on a grid line if it was imported', () => {
    const audioFile = { source: 'import', firstBeatSec: 0.3 } as const;

    expect(getSnappedStartSec(audioFile, { startSec: 1.1, inSec: 0.1 }, 3)).toBeCloseTo(2.8);
  });

  it('gets its start on a grid line if it is an import without a beat', () => {
    expect(
      getSnappedStartSec({ source: 'import', firstBeatSec: null }, { startSec: 1.1 }, 3.2),
    ).toBe(3);
  });
});
