import * as fc from 'fast-check';

import { findClicks, getCountInStartFrame } from './clickSchedule';

it('puts beat 400 of 130 BPM at frame 8,141,538', () => {
  const span = { timelineFrame: 0, blockOffset: 0, frameCount: 190 * 44_100 };

  expect(findClicks({ bpm: 130, timeSignature: '4/4' }, span)[400].blockOffset).toBe(8_141_538);
});

it('accents the first beat of each bar, also before frame 0', () => {
  const span = { timelineFrame: -66_150, blockOffset: 0, frameCount: 88_200 };

  const clicks = findClicks({ bpm: 120, timeSignature: '3/4' }, span);

  expect(clicks.map((click) => click.isAccent)).toEqual([true, false, false, true]);
});

it('counts in four clicks a bar at any tempo and position', () => {
  const bpmArbitrary = fc.integer({ min: 4000, max: 24_000 }).map((value) => value / 100);
  fc.assert(
    fc.property(
      bpmArbitrary,
      fc.nat(500),
      fc.integer({ min: -2, max: 2 }),
      fc.nat(2),
      (bpm, beatIndex, offsetFrames, barCount) => {
        const meter = { bpm, timeSignature: '4/4' };
        const recordFrame = Math.round(((beatIndex * 60) / bpm) * 44_100) + offsetFrames;

        const timelineFrame = getCountInStartFrame(meter, recordFrame, barCount);

        const span = { timelineFrame, blockOffset: 0, frameCount: recordFrame - timelineFrame };
        expect(findClicks(meter, span)).toHaveLength(4 * barCount);
      },
    ),
  );
});
