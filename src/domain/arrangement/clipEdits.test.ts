import * as fc from 'fast-check';

import { createMixFixture, createRamp, renderMix } from '@/test/utilities/renderedMix';
import { measureMaxDifference } from '@/test/utilities/signals';

import { changeClip, createClipCopy, findSplitSec, splitClip } from './clipEdits';
import { getClipRange } from './clipRanges';
import { createClip } from './clips';

const createOneSecondClip = (fields = {}) =>
  createClip({ laneId: 'lane', audioFileId: 'file', outSec: 1, ...fields });

describe('splitClip', () => {
  it('gives parts that play as the unsplit clip, also when it is reversed or looped', () => {
    const fixture = createMixFixture({ lanes: [{ clips: [{ samples: createRamp(0.4) }] }] });
    const splits = fc.record({
      reversed: fc.boolean(),
      loopCount: fc.integer({ min: 1, max: 4 }),
      positionMs: fc.nat(1200),
    });

    const property = fc.property(splits, ({ positionMs, ...fields }) => {
      const clip = { ...fixture.idea.clips[0], startSec: 0.1, inSec: 0.1, outSec: 0.35, ...fields };
      const idea = { ...fixture.idea, clips: [clip] };
      const expected = renderMix({ ...fixture, idea }, 1.2).left;

      const splitIdea = splitClip(idea, clip, positionMs / 1000);

      const { left } = renderMix({ ...fixture, idea: splitIdea }, 1.2);
      expect(measureMaxDifference(left, expected)).toBe(0);
    });
    fc.assert(property, { numRuns: 40 });
  });

  it('makes four clips from a cut inside a middle repetition', () => {
    const { idea } = createMixFixture({
      lanes: [{ clips: [{ samples: createRamp(1), loopCount: 5 }] }],
    });

    const { clips } = splitClip(idea, idea.clips[0], 2.5);

    expect(clips.map((clip) => clip.startSec)).toEqual([0, 2, 2.5, 3]);
  });

  it('leaves the fades on the outer parts, shortened to half of each', () => {
    const { idea } = createMixFixture({
      lanes: [{ clips: [{ samples: createRamp(2), fadeInSec: 0.5, fadeOutSec: 0.5 }] }],
    });

    expect(splitClip(idea, idea.clips[0], 0.6).clips).toMatchObject([
      { fadeInSec: 0.3, fadeOutSec: 0 },
      { fadeInSec: 0, fadeOutSec: 0.5 },
    ]);
  });

  it('finds no cut that would leave a part under 0.05 s', () => {
    expect(findSplitSec(createOneSecondClip(), 0.97)).toBeNull();
  });
});

describe('changeClip', () => {
  it('splits the clip beneath a dropped clip', () => {
    const { idea } = createMixFixture({
      lanes: [{ clips: [{ samples: createRamp(2) }, { samples: createRamp(0.5), startSec: 4 }] }],
    });

    const { clips } = changeClip(idea, idea.clips[1], { startSec: 1 });

    expect(clips.map(getClipRange)).toEqual([
      { startSec: 0, endSec: 1 },
      { startSec: 1.5, endSec: 2 },
      { startSec: 1, endSec: 1.5 },
    ]);
  });

  it('returns the same idea when the limits leave nothing to change', () => {
    const { idea } = createMixFixture({ lanes: [{ clips: [{ samples: createRamp(1) }] }] });

    expect(changeClip(idea, idea.clips[0], { startSec: -1 })).toBe(idea);
  });
});

describe('createClipCopy', () => {
  it('starts at the end of the clip without a grid', () => {
    expect(createClipCopy(createOneSecondClip({ startSec: 0.1 }), null).startSec).toBeCloseTo(1.1);
  });

  it('starts a whole number of steps later with a grid', () => {
    expect(createClipCopy(createOneSecondClip({ startSec: 0.1 }), 0.6).startSec).toBeCloseTo(1.3);
  });
});
