import { fireEvent, screen } from 'expo-router/testing-library';
import { getAnimatedStyle } from 'react-native-reanimated';

import { toFrames } from '@/src/domain/units';

import { encodeWav } from '../utilities/encodedAudio';
import {
  advanceTime,
  advanceTimers,
  pressButton,
  pressControl,
  renderApp,
} from '../utilities/renderApp';
import { createConstant, createRamp } from '../utilities/renderedMix';
import { findOnsetFrames, measureMaxDifference } from '../utilities/signals';
import {
  adjustControl,
  dragOnTimeline,
  fireGesture,
  getTimecode,
  renderEditor,
  scrubBy,
} from '../utilities/timelineInput';

const SIXTEEN_SECONDS = { lanes: [{ clips: [{ samples: createRamp(2), loopCount: 8 }] }] };

describe('the playhead', () => {
  it('keeps moving after a fling, up to the end of the idea', async () => {
    await renderEditor(SIXTEEN_SECONDS);

    await scrubBy(12, -5000);
    await advanceTimers(1000);

    expect(getTimecode()).toBe('00:16.00');
  });

  it('plays on from where a scrub during playback ends', async () => {
    const { services } = await renderEditor(SIXTEEN_SECONDS);
    await pressButton('Play');

    await scrubBy(5);
    await advanceTime(services, 1.5);

    expect(getTimecode()).toMatch(/^00:06/);
  });

  it('returns to 0:00 on Back to start', async () => {
    await renderEditor(SIXTEEN_SECONDS);
    await scrubBy(5);

    await pressButton('Back to start');

    expect(screen.getByLabelText('Position')).toHaveAccessibilityValue({ text: '00:00.00' });
  });

  it('moves by one beat for a screen reader', async () => {
    await renderEditor(SIXTEEN_SECONDS);

    await adjustControl('Position', 'increment');

    expect(getTimecode()).toBe('00:00.50');
  });
});

describe('the loop region', () => {
  it('repeats up to the edge that was dragged', async () => {
    const { services } = await renderEditor(SIXTEEN_SECONDS);
    await pressControl('switch', 'Loop region');

    await dragOnTimeline('loop-drag', { positionSec: 4, y: 8 }, { positionSec: 1.1, y: 8 });
    await pressButton('Play');
    await advanceTime(services, 2);

    const { left } = services.audioOutput.getLatestStreamAudio();
    const secondPass = left.subarray(toFrames(1.1), toFrames(1.9));
    expect(measureMaxDifference(secondPass, createRamp(1).subarray(toFrames(0.1)))).toBe(0);
  });

  it('is drawn by a drag along the empty strip', async () => {
    const { readIdea } = await renderEditor(SIXTEEN_SECONDS);

    await dragOnTimeline('loop-drag', { positionSec: 3.1, y: 8 }, { positionSec: 0.9, y: 8 });

    expect(readIdea().loopRegion).toEqual({ startSec: 1, endSec: 3, enabled: true });
  });
});

describe('the lane menu', () => {
  async function renderLaneMenu() {
    const editor = await renderEditor({ lanes: [{ name: 'Verse' }, { name: 'Hook' }] });
    await pressButton('Verse, selected');
    return editor;
  }

  it('renames the lane', async () => {
    const { readIdea } = await renderLaneMenu();

    await pressButton('Rename');
    fireEvent.changeText(screen.getByLabelText('Lane name'), ' Intro ');
    await pressButton('Save');

    expect(readIdea().lanes[0].name).toBe('Intro');
  });

  it('recolours the lane', async () => {
    const { readIdea } = await renderLaneMenu();

    await pressControl('radio', 'Orange');

    expect(readIdea().lanes[0].colour).toBe('#FF9500');
  });

  it.each([
    ['Move Down', ['Hook', 'Verse']],
    [/^Delete Lane/, ['Hook']],
  ])('changes the lanes with %s', async (name, expectedNames) => {
    const { readIdea } = await renderLaneMenu();

    await pressButton(name);

    expect(readIdea().lanes.map((lane) => lane.name)).toEqual(expectedNames);
  });

  it('imports a sample onto the lane at the playhead', async () => {
    const { services, idea, readIdea } = await renderEditor({ lanes: [{ name: 'Verse' }] });
    services.filePicker.queueFile('stab.wav', encodeWav([createConstant(0.5, 0.5)]));
    await scrubBy(3);

    await pressButton('Verse, selected');
    await pressButton('Import at Playhead');
    await advanceTime(services, 0.5);

    expect(readIdea().clips).toMatchObject([{ laneId: idea.lanes[0].id, startSec: 3 }]);
  });
});

it('adds lanes up to the sixteenth', async () => {
  const { readIdea } = await renderEditor({ lanes: Array(15).fill({}) });

  await pressButton('Add lane');

  expect(readIdea().lanes).toHaveLength(16);
  expect(screen.getByRole('button', { name: 'Add lane' })).toBeDisabled();
});

describe('the metronome', () => {
  it('starts off', async () => {
    await renderEditor();

    expect(screen.getByRole('switch', { name: 'Metronome' })).not.toBeChecked();
  });

  it('pulses on a beat although it is off', async () => {
    const { services } = await renderEditor({ ...SIXTEEN_SECONDS, bpm: 60 });
    const getPulseOpacity = () => getAnimatedStyle(screen.getByTestId('metronome-pulse')).opacity;
    await pressButton('Play');

    await advanceTime(services, 1);
    expect(getPulseOpacity()).toBeLessThan(0.05);

    await advanceTime(services, 0.25);
    expect(getPulseOpacity()).toBeGreaterThan(0.25);
  });
});

it('moves no clip when the tempo changes', async () => {
  const { idea, readIdea } = await renderEditor({
    lanes: [{ clips: [{ samples: createRamp(1), startSec: 2 }] }],
  });

  await pressButton('Idea menu');
  await pressButton(/^Tempo and Count-in/);
  await pressButton('Halve the tempo');

  expect(readIdea()).toMatchObject({ bpm: 60, clips: idea.clips });
});

it('clicks at the tempo that the tempo sheet sets', async () => {
  const { services } = await renderEditor({
    lanes: [{ clips: [{ samples: createConstant(0, 3) }] }],
  });
  await pressControl('switch', 'Metronome');

  await pressButton('Idea menu');
  await pressButton(/^Tempo and Count-in/);
  await pressButton('Halve the tempo');
  await pressButton('Play');
  await advanceTime(services, 1.75);

  const clickFrames = findOnsetFrames(services.audioOutput.getLatestStreamAudio().left);
  expect(clickFrames).toEqual([expect.closeTo(0, -1), expect.closeTo(44_100, -1)]);
});

it.each([
  ['Hook', 'Hook'],
  ['Verse', 'Verse (2)'],
])('applies the suggestion %s as the lane name %s', async (suggestion, expectedName) => {
  const { readIdea } = await renderEditor({ lanes: [{ name: 'Lane 1' }, { name: 'Verse' }] });

  await pressButton('Lane 1, selected');
  await pressButton(`Rename to ${suggestion}`);

  expect(readIdea().lanes[0].name).toBe(expectedName);
});

it('renames the idea after a tap on its name', async () => {
  const { readIdea } = await renderEditor(SIXTEEN_SECONDS);

  await pressButton('Rename idea');
  fireEvent.changeText(screen.getByLabelText('Idea name'), 'Rooftop');
  await pressButton('Save');

  expect(screen.getByRole('header', { name: 'Rooftop' })).toBeOnTheScreen();
  expect(readIdea().name).toBe('Rooftop');
});

describe('a ten-minute idea with a clip every 20 seconds', () => {
  const clips = Array.from({ length: 30 }, (_, index) => ({
    samples: createConstant(0.5, 0.5),
    startSec: 20 * index,
  }));

  it('draws only the clip near the screen', async () => {
    await renderEditor({ lanes: [{ name: 'Verse', clips }] });

    await scrubBy(300);

    expect(screen.getByLabelText('Verse clip')).toHaveAccessibilityValue({
      text: 'Starts at 05:00.00',
    });
  });

  it('draws more clips after zooming out', async () => {
    await renderEditor({ lanes: [{ name: 'Verse', clips }] });

    await fireGesture('zoom', [{ scale: 1 }, { scale: 0.01 }]);

    expect(screen.getAllByLabelText('Verse clip')).toHaveLength(6);
  });
});

it('offers a way back from a link to an unknown idea', async () => {
  await renderApp(undefined, '/idea/unknown');

  expect(screen.getByRole('button', { name: 'Back to Ideas' })).toBeOnTheScreen();
});
