import type { Lane } from '@/common/arrangementSchemas';
import {
  createConstant,
  createMixFixture,
  createRenderer,
  renderMix,
} from '@/test/utilities/renderedMix';
import {
  createSineSignal,
  measureMaxDifference,
  measurePeak,
  sampleSignal,
} from '@/test/utilities/signals';
import type { IdeaDescription } from '@/test/utilities/storedIdeas';

const CEILING = 10 ** (-1 / 20);

function createConstantLane(value: number, fields: Partial<Lane> = {}) {
  return { ...fields, clips: [{ samples: createConstant(value, 0.1) }] };
}

function renderFirstFrame(description: IdeaDescription) {
  const { left, right } = renderMix(createMixFixture(description), 0.1);
  return [left[0], right[0]];
}

describe('MixRenderer mixing', () => {
  it('feeds a mono file to both channels at unity', () => {
    expect(renderFirstFrame({ lanes: [createConstantLane(0.5)] })).toEqual([0.5, 0.5]);
  });

  it('keeps the channels of a stereo file apart', () => {
    const samples = [createConstant(0.5, 0.1), createConstant(-0.25, 0.1)];

    expect(renderFirstFrame({ lanes: [{ clips: [{ samples }] }] })).toEqual([0.5, -0.25]);
  });

  it('multiplies the clip, lane and master gains', () => {
    const clips = [{ samples: createConstant(0.5, 0.1), gainDb: 6 }];

    const [left] = renderFirstFrame({ masterGainDb: -10, lanes: [{ gainDb: -16, clips }] });

    expect(left).toBeCloseTo(0.05, 6);
  });

  it.each([
    [-1, [0.5, 0]],
    [0.5, [0.25, 0.5]],
    [1, [0, 0.5]],
  ])('lowers only the far channel at pan %d', (pan, expected) => {
    expect(renderFirstFrame({ lanes: [createConstantLane(0.5, { pan })] })).toEqual(expected);
  });

  it.each([
    ['sums the lanes', {}, 0.375],
    ['leaves a muted lane out', { muted: true }, 0.125],
    ['plays only a soloed lane', { solo: true }, 0.25],
  ])('%s', (_, fields, expected) => {
    const lanes = [createConstantLane(0.25, fields), createConstantLane(0.125)];

    expect(renderFirstFrame({ lanes })[0]).toBe(expected);
  });

  it('reports the peak of each lane, and of the master before the limiter', () => {
    const fixture = createMixFixture({
      lanes: [createConstantLane(0.5), createConstantLane(0.75)],
    });

    const { lanePeaks, masterPeak } = createRenderer(fixture).renderBlock(2048);

    expect(fixture.idea.lanes.map((lane) => lanePeaks.get(lane.id))).toEqual([0.5, 0.75]);
    expect(masterPeak).toBe(1.25);
  });
});

describe('MixRenderer safety limiter', () => {
  const sine = sampleSignal(createSineSignal(60, 0.88), 1);

  it('leaves audio under -1 dBFS unchanged', () => {
    const { left } = renderMix(createMixFixture({ lanes: [{ clips: [{ samples: sine }] }] }), 1);

    expect(measureMaxDifference(left, sine)).toBeLessThan(1e-6);
  });

  it('limits an overload in the first frame', () => {
    const [left] = renderFirstFrame({ lanes: [createConstantLane(0.9, { gainDb: 6 })] });

    expect(left).toBeCloseTo(CEILING, 6);
  });

  it('lowers an overloaded bass tone to the ceiling without distorting it', () => {
    const fixture = createMixFixture({ lanes: [{ clips: [{ samples: sine, gainDb: 24 }] }] });
    const expected = sampleSignal(createSineSignal(60, CEILING), 1);

    const { left } = renderMix(fixture, 0.9);

    expect(measureMaxDifference(left.subarray(4410), expected.subarray(4410))).toBeLessThan(0.001);
  });

  it('returns to unity gain after an overload', () => {
    const lanes = [{ clips: [{ samples: sine }] }, createConstantLane(0.9)];

    const { left } = renderMix(createMixFixture({ lanes }), 1);

    expect(measurePeak(left)).toBeCloseTo(CEILING, 6);
    expect(measureMaxDifference(left.subarray(15_000), sine.subarray(15_000))).toBeLessThan(1e-6);
  });
});
