import * as fc from 'fast-check';

import { changeClip, splitClip } from '@/src/domain/arrangement/clipEdits';
import { getClipPeriodSec } from '@/src/domain/arrangement/clips';
import { trimClip } from '@/src/domain/arrangement/clipTrim';
import { RANGE_EDGES } from '@/src/domain/timing/timeRanges';
import { toFrames } from '@/src/domain/units';
import { loadPeaks } from '@/src/storage/loadPeaks';
import { createMixFixture, createRamp, renderMix } from '@/test/utilities/renderedMix';
import { measurePeak } from '@/test/utilities/signals';

import { getClipPeak } from './clipWaveform';

const BAR_SEC = 0.006;

const edits = fc.record({
  changes: fc.record({
    reversed: fc.boolean(),
    loopCount: fc.integer({ min: 1, max: 3 }),
    gainDb: fc.integer({ min: -6, max: 6 }),
    fadeInSec: fc.constantFrom(0, 0.3),
    fadeOutSec: fc.constantFrom(0, 0.3),
  }),
  trimEdge: fc.constantFrom(...RANGE_EDGES),
  trimMs: fc.integer({ min: 300, max: 700 }),
  splitMs: fc.nat(2000),
});

it('draws what is heard after a clip is reversed, looped, trimmed and split', () => {
  const fixture = createMixFixture({ lanes: [{ clips: [{ samples: createRamp(1) }] }] });
  const peaks = loadPeaks(fixture.services, fixture.directory, fixture.idea.audioFiles[0]);

  const property = fc.property(edits, ({ changes, trimEdge, trimMs, splitMs }) => {
    const changed = changeClip(fixture.idea, fixture.idea.clips[0], changes);
    const trimmed = trimClip(changed, changed.clips[0], trimEdge, trimMs / 1000).idea;
    const idea = splitClip(trimmed, trimmed.clips[0], splitMs / 1000);

    const { left } = renderMix({ ...fixture, idea }, 2.5);
    for (const clip of idea.clips) {
      const positionSec = clip.startSec + (clip.loopCount - 0.75) * getClipPeriodSec(clip);
      const playedPeak = measurePeak(
        left.subarray(toFrames(positionSec - BAR_SEC / 2), toFrames(positionSec + BAR_SEC / 2)),
      );
      const drawnPeak = getClipPeak(clip, peaks, positionSec, BAR_SEC);
      expect(Math.abs(drawnPeak - playedPeak)).toBeLessThan(0.02);
    }
  });
  fc.assert(property, { numRuns: 40 });
});
