import * as fc from 'fast-check';

import type { Clip } from '@/common/arrangementSchemas';
import { sliceClip } from '@/src/domain/arrangement/clipRanges';
import { readBytes, writeBytes } from '@/src/storage/files';
import { getAudioUri } from '@/src/storage/libraryLayout';
import {
  changeClips,
  createConstant,
  createMixFixture,
  createRamp,
  RAMP_STEP,
  renderMix,
} from '@/test/utilities/renderedMix';
import { measureMaxDifference, measureMaxStep, measurePeak } from '@/test/utilities/signals';

function createClipFixture(samples: Float32Array, fields: Partial<Clip> = {}) {
  return createMixFixture({ lanes: [{ clips: [{ samples, ...fields }] }] });
}

function renderClip(samples: Float32Array, fields: Partial<Clip>) {
  return renderMix(createClipFixture(samples, fields), 1).left;
}

describe('MixRenderer clips', () => {
  it('plays a whole file unchanged from startSec', () => {
    const samples = createRamp(0.5).reverse();
    const expected = new Float32Array(44_100);
    expected.set(samples, 4410);

    expect(measureMaxDifference(renderClip(samples, { startSec: 0.1 }), expected)).toBe(0);
  });

  it('starts a trimmed clip at inSec', () => {
    const output = renderClip(createRamp(1), { inSec: 0.2, outSec: 0.5 });

    expect(output[1000]).toBe((8820 + 1000) * RAMP_STEP);
  });

  it('plays a reversed clip backwards from outSec', () => {
    const output = renderClip(createRamp(1), { inSec: 0.2, outSec: 0.5, reversed: true });

    expect(output[1000]).toBe((22_049 - 1000) * RAMP_STEP);
  });

  it('repeats a whole file loopCount times without a gap', () => {
    const output = renderClip(createConstant(0.5, 0.1), { loopCount: 3 });

    expect(measureMaxDifference(output, createConstant(0, 1).fill(0.5, 0, 13_230))).toBe(0);
  });

  it('fades only the start and the end of a looped clip', () => {
    const fields = { loopCount: 10, fadeInSec: 0.2, fadeOutSec: 0.4 };

    const output = renderClip(createConstant(0.5, 0.1), fields);

    expect([0, 4410, 13_230, 35_280].map((frame) => output[frame])).toEqual([0, 0.25, 0.5, 0.25]);
  });

  it('fades an edge that cuts into the file over 2 ms', () => {
    const output = renderClip(createConstant(0.5, 1), { inSec: 0.1, outSec: 0.2 });

    expect([0, 44, 88, 4322, 4366].map((frame) => output[frame])).toEqual([
      0, 0.25, 0.5, 0.5, 0.25,
    ]);
  });

  it('fades the seams of a trimmed, looped clip', () => {
    const output = renderClip(createRamp(1), { inSec: 0.1, outSec: 0.4, loopCount: 3 });

    expect(measureMaxStep(output)).toBeLessThan(0.002);
  });

  it('leaves a muted clip out', () => {
    expect(measurePeak(renderClip(createConstant(0.5, 1), { muted: true }))).toBe(0);
  });

  it('plays the parts of a split exactly as the unsplit clip', () => {
    const fields = { inSec: 0.1, outSec: 0.3, loopCount: 3, fadeInSec: 0.02, fadeOutSec: 0.02 };
    const fixture = createClipFixture(createRamp(0.5), fields);
    const splits = fc.record({
      reversed: fc.boolean(),
      repetition: fc.nat(2),
      offsetMs: fc.oneof(fc.constant(0), fc.integer({ min: 50, max: 150 })),
    });

    fc.assert(
      fc.property(splits, ({ reversed, repetition, offsetMs }) => {
        const idea = changeClips(fixture.idea, { reversed });
        const [clip] = idea.clips;
        const splitSec = repetition * 0.2 + offsetMs / 1000;
        const clips = [...sliceClip(clip, 0, splitSec), ...sliceClip(clip, splitSec, 1)];

        const split = renderMix({ ...fixture, idea: { ...idea, clips } }, 0.6);

        expect(measureMaxDifference(split.left, renderMix({ ...fixture, idea }, 0.6).left)).toBe(0);
      }),
      { numRuns: 30 },
    );
  });

  it('sums a long clip with shorter clips that overlap it', () => {
    const clips = [
      { samples: createConstant(0.25, 1) },
      { samples: createConstant(0.125, 0.1), startSec: 0.1 },
    ];

    const { left } = renderMix(createMixFixture({ lanes: [{ clips }] }), 1);

    expect([left[6000], left[30_000]]).toEqual([0.375, 0.25]);
  });

  it('plays a missing file as silence', () => {
    const fixture = createClipFixture(createConstant(0.5, 1));
    fixture.services.fileSystem.remove(getAudioUri(fixture.directory, fixture.idea.audioFiles[0]));

    expect(measurePeak(renderMix(fixture, 1).left)).toBe(0);
  });

  it.each([
    [false, 0, 1000],
    [true, 43_100, 44_100],
  ])('plays what a truncated file has in position (reversed: %s)', (reversed, start, end) => {
    const fixture = createClipFixture(createConstant(0.5, 1), { reversed });
    const { fileSystem } = fixture.services;
    const uri = getAudioUri(fixture.directory, fixture.idea.audioFiles[0]);
    writeBytes(fileSystem, uri, readBytes(fileSystem, uri).slice(0, 44 + 3001));

    const { left } = renderMix(fixture, 1);

    expect(measureMaxDifference(left, createConstant(0, 1).fill(0.5, start, end))).toBe(0);
  });
});
