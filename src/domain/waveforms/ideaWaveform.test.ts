import { createFakeServices } from '@/test/fakes/createFakeServices';
import { sampleSignal } from '@/test/utilities/signals';
import { storeIdea, type IdeaDescription } from '@/test/utilities/storedIdeas';

import { computeIdeaWaveform } from './ideaWaveform';

/** One second that is loud in its first quarter only. */
const samples = sampleSignal((timeSec) => (timeSec < 0.25 ? 0.1 : 0), 1);

function computeWaveform(lanes: IdeaDescription['lanes'], peakCount: number) {
  return computeIdeaWaveform(storeIdea(createFakeServices(), { lanes }), peakCount);
}

it('shows a clip at its timeline position, scaled to full height', () => {
  expect(computeWaveform([{ clips: [{ samples, startSec: 0.5 }] }], 6)).toEqual([0, 0, 1, 0, 0, 0]);
});

it('mirrors a reversed clip', () => {
  expect(computeWaveform([{ clips: [{ samples, reversed: true }] }], 4)).toEqual([0, 0, 0, 1]);
});

it('repeats the trimmed part of a looped clip', () => {
  const clips = [{ samples, outSec: 0.5, loopCount: 2 }];
  expect(computeWaveform([{ clips }], 4)).toEqual([1, 0, 1, 0]);
});

it('is flat when no lane is audible', () => {
  expect(computeWaveform([{ muted: true, clips: [{ samples }] }], 4)).toEqual([0, 0, 0, 0]);
});
