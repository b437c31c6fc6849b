import type { Clip } from '@/common/arrangementSchemas';
import { toFrames } from '@/src/domain/units';
import { createMixFixture, createRamp, RAMP_STEP, renderMix } from '@/test/utilities/renderedMix';
import { measureMaxDifference } from '@/test/utilities/signals';

import { changeClip, createClipCopy } from './clipEdits';
import { getClipRange } from './clipRanges';
import { getClipFrames } from './clips';
import { trimClip } from './clipTrim';

function createFixture(fields: Partial<Clip>) {
  const fixture = createMixFixture({ lanes: [{ clips: [{ samples: createRamp(1), ...fields }] }] });
  return { ...fixture, clip: fixture.idea.clips[0] };
}

it.each([
  ['start', false, 0.25],
  ['start', true, 0.25],
  ['end', false, 0.75],
  ['end', true, 0.75],
] as const)(
  'keeps the audio in position on trimming the %s (reversed: %s)',
  (edge, reversed, edgeSec) => {
    const fixture = createFixture({ reversed });
    const renderMiddle = (idea = fixture.idea) =>
      renderMix({ ...fixture, idea }, 0.7).left.subarray(toFrames(0.3));

    const { idea } = trimClip(fixture.idea, fixture.clip, edge, edgeSec);

    expect(getClipRange(idea.clips[0])[`${edge}Sec`]).toBe(edgeSec);
    expect(measureMaxDifference(renderMiddle(idea), renderMiddle())).toBe(0);
  },
);

it('reverses only the part that a trim has kept', () => {
  const fixture = createFixture({});
  const trimmedIdea = trimClip(fixture.idea, fixture.clip, 'end', 0.5).idea;

  const idea = changeClip(trimmedIdea, trimmedIdea.clips[0], { reversed: true });

  expect(renderMix({ ...fixture, idea }, 0.1).left[1000]).toBe((22_049 - 1000) * RAMP_STEP);
});

it('stops at the minimum clip duration', () => {
  const { idea, clip } = createFixture({});

  expect(trimClip(idea, clip, 'end', 0).idea.clips[0].outSec).toBe(0.05);
});

it('stops at the start of the audio file', () => {
  const { idea, clip } = createFixture({ startSec: 2, inSec: 0.25 });

  expect(trimClip(idea, clip, 'start', 0).idea.clips[0]).toMatchObject({
    startSec: 1.75,
    inSec: 0,
  });
});

it('moves everything one bar later on revealing a pickup at 0:00', () => {
  const { idea, clip } = createFixture({ inSec: 0.5 });
  const arrangedIdea = {
    ...idea,
    clips: [{ ...clip, id: 'later', startSec: 4 }, clip],
    takes: [{ ...clip, recordedAt: idea.createdAt }],
    loopRegion: { startSec: 0, endSec: 4, enabled: true },
    lyricLines: [{ id: 'a', ideaId: idea.id, sectionId: 'b', order: 0, text: 'Yo', stampSec: 1 }],
  };

  expect(trimClip(arrangedIdea, clip, 'start', -0.25).idea).toMatchObject({
    clips: [{ startSec: 6 }, { startSec: 1.75, inSec: 0.25 }],
    takes: [{ startSec: 2 }],
    loopRegion: { startSec: 2, endSec: 6 },
    lyricLines: [{ stampSec: 3 }],
  });
});

it('keeps clips adjacent when a pickup moves them', () => {
  const { idea, clip } = createFixture({ inSec: 0.5 });
  // 1.005 s is halfway between two frames.
  const laterClip = { ...clip, id: 'later', startSec: 1.005 };
  const arrangedIdea = { ...idea, clips: [laterClip, createClipCopy(laterClip, null), clip] };

  const { clips } = trimClip(arrangedIdea, clip, 'start', -0.25).idea;

  expect(getClipFrames(clips[1]).startFrame).toBe(getClipFrames(clips[0]).endFrame);
});
