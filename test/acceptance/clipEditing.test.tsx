import { fireEvent, screen, within } from 'expo-router/testing-library';

import { toFrames } from '@/src/domain/units';

import { advanceTime, pressButton, pressControl } from '../utilities/renderApp';
import { createRamp } from '../utilities/renderedMix';
import { measureMaxDifference, measureMaxStep, measurePeak } from '../utilities/signals';
import {
  adjustControl,
  dragOnTimeline,
  renderEditor,
  scrubBy,
  tapLane,
  touchTimeline,
} from '../utilities/timelineInput';

const RAMP = createRamp(2);

/** Two lanes at 120 BPM. The first has a two-second clip at 0:00. */
async function renderSelectedClip(clipFields = {}) {
  const editor = await renderEditor({
    lanes: [{ name: 'Verse', clips: [{ samples: RAMP, ...clipFields }] }, { name: 'Hook' }],
  });
  await tapLane(1);
  return editor;
}

describe('check 4: a selected clip', () => {
  it('plays backwards after Reverse', async () => {
    const { services } = await renderSelectedClip();

    await pressButton('Reverse');
    await pressButton('Play');
    await advanceTime(services, 2.25);

    const { left } = services.audioOutput.getLatestStreamAudio();
    expect(measureMaxDifference(RAMP.slice().reverse(), left)).toBe(0);
  });

  it('is silent after Mute', async () => {
    const { services } = await renderSelectedClip();

    await pressButton('Mute');
    await pressButton('Play');
    await advanceTime(services, 1.5);

    const { left } = services.audioOutput.getLatestStreamAudio();
    expect(left.length).toBeGreaterThan(toFrames(1));
    expect(measurePeak(left)).toBe(0);
  });
});

it('plays an edit within 200 ms, without a click', async () => {
  const { services } = await renderSelectedClip();
  await pressButton('Play');
  await advanceTime(services, 1);
  const editFrame = services.audioOutput.clockFrame;

  await pressButton('Mute');
  await advanceTime(services, 0.5);

  const { left } = services.audioOutput.getPlayedAudio(editFrame);
  expect(left[0]).toBeGreaterThan(0.3);
  expect(measurePeak(left.subarray(toFrames(0.2)))).toBe(0);
  expect(measureMaxStep(left)).toBeLessThan(0.01);
});

it('opens the actions as a menu on a long press', async () => {
  const { readIdea } = await renderEditor({ lanes: [{ clips: [{ samples: RAMP }] }] });

  await touchTimeline('lane-long-press', { positionSec: 1 });
  fireEvent.press(within(screen.getByTestId('clip-menu')).getByRole('button', { name: 'Delete' }));

  expect(readIdea().clips).toEqual([]);
});

it('clears the selection on a tap beside the clip', async () => {
  await renderSelectedClip();

  await tapLane(4);

  expect(screen.queryByRole('button', { name: 'Trim' })).toBeNull();
});

describe('dragging a clip', () => {
  it('snaps it to the beat', async () => {
    const { readIdea } = await renderSelectedClip();

    await dragOnTimeline('clip-drag', { positionSec: 1 }, { positionSec: 2.4 });

    expect(readIdea().clips[0].startSec).toBe(1.5);
  });

  it('moves it freely with snap off', async () => {
    const { readIdea } = await renderSelectedClip();
    await pressControl('switch', 'Snap to grid');

    await dragOnTimeline('clip-drag', { positionSec: 1 }, { positionSec: 2.4 });

    expect(readIdea().clips[0].startSec).toBeCloseTo(1.4);
  });

  it('moves it to the lane under the finger', async () => {
    const { idea, readIdea } = await renderSelectedClip();

    await dragOnTimeline('clip-drag', { positionSec: 1 }, { positionSec: 1, laneIndex: 1 });

    expect(readIdea().clips[0].laneId).toBe(idea.lanes[1].id);
  });

  it('is one undo step', async () => {
    const { idea, readIdea } = await renderSelectedClip();
    await dragOnTimeline('clip-drag', { positionSec: 1 }, { positionSec: 3, laneIndex: 1 });

    await pressButton('Undo');

    expect(readIdea().clips).toEqual(idea.clips);
    expect(screen.getByRole('button', { name: 'Redo' })).toBeEnabled();
  });
});

it('reveals a pickup when the start handle is dragged before 0:00', async () => {
  const { readIdea } = await renderSelectedClip({ inSec: 0.5 });
  await pressButton('Trim');

  await dragOnTimeline('clip-drag', { positionSec: 0 }, { positionSec: -1 });

  expect(readIdea().clips[0]).toMatchObject({ startSec: 1.5, inSec: 0 });
});

it('trims the end to the playhead', async () => {
  const { readIdea } = await renderSelectedClip();
  await pressButton('Trim');
  await scrubBy(1.5);

  await pressButton('End here');

  expect(readIdea().clips[0].outSec).toBe(1.5);
});

it('says why a clip cannot be split at its edge', async () => {
  await renderSelectedClip();

  await pressButton('Split');

  expect(screen.getByText('Move the playhead into the clip to split it.')).toBeOnTheScreen();
});

it('puts a duplicate after the clip', async () => {
  const { readIdea } = await renderSelectedClip();

  await pressButton('Duplicate');

  expect(readIdea().clips.map((clip) => clip.startSec)).toEqual([0, 2]);
});

it('nudges a clip by 10 ms', async () => {
  const { readIdea } = await renderSelectedClip();

  await pressButton('Nudge');
  await pressButton('Nudge later');

  expect(readIdea().clips[0].startSec).toBe(0.01);
});

it.each([
  ['Fade', 'Fade out', 'increment', { fadeOutSec: expect.closeTo(0.01, 5) }],
  ['Loop', 'Loop count', 'increment', { loopCount: 2 }],
  ['Gain', 'Clip gain', 'decrement', { gainDb: -1 }],
  ['Trim', 'Trim end', 'decrement', { outSec: 1.5 }],
])(
  'lets a screen reader adjust the %s tool',
  async (toolName, name, actionName, expectedFields) => {
    const { readIdea } = await renderSelectedClip();
    await pressButton(toolName);

    await adjustControl(name, actionName);

    expect(readIdea().clips[0]).toMatchObject(expectedFields);
  },
);

it('lets a screen reader move a clip in time and between lanes', async () => {
  const { idea, readIdea } = await renderSelectedClip();

  await adjustControl('Verse clip', 'increment');
  await adjustControl('Verse clip', 'Move down a lane');

  expect(readIdea().clips[0]).toMatchObject({ startSec: 0.5, laneId: idea.lanes[1].id });
});
