import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import type { FakeServices } from '../fakes/createFakeServices';
import { findRenderedIndexes, openTab } from '../utilities/editorTabs';
import { advanceTime, advanceTimers, pressButton, pressControl } from '../utilities/renderApp';
import { createSineSignal, measurePeak, sampleSignal } from '../utilities/signals';
import { adjustControl, fireGesture, renderEditor } from '../utilities/timelineInput';

const TRACK_WIDTH = 200;

function describeLane(name: string, amplitude: number, frequencyHz = 100) {
  const samples = sampleSignal(createSineSignal(frequencyHz, amplitude), 3);
  return { name, clips: [{ samples }] };
}

// The tones are in phase, so their peaks add up to 0.3.
const VOCAL = describeLane('Vocal', 0.2);
const BEAT = describeLane('Beat', 0.1);

async function playMixer(lanes: object[] = [VOCAL, BEAT]) {
  const editor = await renderEditor({ lanes });
  await openTab('Mixer');
  await pressButton('Play');
  await advanceTime(editor.services, 0.5);
  return editor;
}

/** The peak of each channel, from 0.2 to 0.25 s from now. */
async function measureOutput(services: FakeServices) {
  await advanceTime(services, 0.25);
  const { left, right } = services.audioOutput.getPlayedAudio();
  return [left, right].map((samples) => Number(measurePeak(samples.subarray(-2205)).toFixed(2)));
}

function layOutSlider(name: string) {
  const nativeEvent = { layout: { width: TRACK_WIDTH + 28 } };
  fireEvent(screen.getByRole('adjustable', { name }), 'layout', { nativeEvent });
}

/** Each step is a distance from the start of the drag, as a fraction of the track. */
async function dragSlider(name: string, ...steps: number[]) {
  layOutSlider(name);
  const events = [0, ...steps].map((step) => ({
    state: State.ACTIVE,
    translationX: step * TRACK_WIDTH,
  }));
  await fireGesture(`${name} drag`, events);
}

function getMeterLevel(name: string) {
  return getAnimatedStyle(screen.getByTestId(`${name} meter`)).transform[0].scaleX;
}

describe('while a fader is held', () => {
  async function holdFaderAtTop(name: string) {
    layOutSlider(name);
    const { handlers } = getByGestureTestId(`${name} drag`);
    act(() => {
      handlers.onStart({});
      handlers.onUpdate({ translationX: TRACK_WIDTH });
    });
    await advanceTimers(50);
  }

  it('plays the new level', async () => {
    const { services } = await playMixer();

    await holdFaderAtTop('Vocal volume');

    expect(await measureOutput(services)).toEqual([0.5, 0.5]);
  });

  it('renders its own lane, but no other lane, the master or the Timeline', async () => {
    await playMixer();
    const faders = screen.getAllByRole('adjustable', { name: /volume$/ });
    const timelineLanes = screen.getAllByTestId('lane', { includeHiddenElements: true });

    const indexes = await findRenderedIndexes([...faders, ...timelineLanes], () =>
      holdFaderAtTop('Beat volume'),
    );

    expect(indexes).toEqual([1]);
  });
});

describe('a fader', () => {
  it.each([
    [-1, -60],
    [1, 6],
  ])('saves a drag by %d tracks as %d dB', async (distance, expectedGainDb) => {
    const { readIdea } = await playMixer();

    await dragSlider('Vocal volume', distance);

    expect(readIdea().lanes[0].gainDb).toBe(expectedGainDb);
  });

  it('undoes a whole drag in one step', async () => {
    const { services } = await playMixer();
    await dragSlider('Vocal volume', -0.1, -0.3, -0.5);

    await pressButton('Undo');

    expect(await measureOutput(services)).toEqual([0.3, 0.3]);
  });

  it('returns to 0 dB on a double tap', async () => {
    const { services } = await playMixer([{ ...VOCAL, gainDb: -20 }]);

    await fireGesture('Vocal volume reset', []);

    expect(await measureOutput(services)).toEqual([0.2, 0.2]);
  });

  it('moves by 1 dB for a screen reader', async () => {
    await playMixer();

    await adjustControl('Vocal volume', 'decrement');

    expect(screen.getByLabelText('Vocal volume')).toHaveAccessibilityValue({ text: '−1.0 dB' });
  });
});

it('scales the whole mix with the master fader', async () => {
  const { services } = await playMixer();

  await dragSlider('Master volume', 1);

  expect(await measureOutput(services)).toEqual([0.6, 0.6]);
});

it('pans the lane that was tapped', async () => {
  const { services } = await playMixer();

  await pressButton('Beat, preset None');
  await dragSlider('Beat pan', -0.5);

  expect(await measureOutput(services)).toEqual([0.3, 0.2]);
});

it.each([
  ['Mute Vocal', 0.1],
  ['Solo Vocal', 0.2],
])('plays one lane after %s', async (switchName, expectedPeak) => {
  const { services } = await playMixer();

  await pressControl('switch', switchName);

  expect(await measureOutput(services)).toEqual([expectedPeak, expectedPeak]);
});

it('filters rumble once the Clean preset is picked', async () => {
  const { services } = await playMixer([describeLane('Vocal', 0.2, 20)]);

  await pressControl('radio', 'Clean');

  expect((await measureOutput(services))[0]).toBeLessThan(0.03);
});

describe('the meters', () => {
  it('reach the 0 dB mark for a full-scale lane', async () => {
    await playMixer([describeLane('Vocal', 1)]);

    expect(getMeterLevel('Vocal')).toBeCloseTo(0.8);
  });

  it('stay empty for a muted lane', async () => {
    await playMixer([{ ...VOCAL, muted: true }, BEAT]);

    expect(getMeterLevel('Vocal')).toBe(0);
  });

  it('empty on pause', async () => {
    await playMixer();

    await pressButton('Pause');
    await advanceTimers(200);

    expect(getMeterLevel('Master')).toBe(0);
  });

  it('move without a React render', async () => {
    const { services } = await playMixer([
      { ...VOCAL, clips: [{ ...VOCAL.clips[0], fadeInSec: 1.5 }] },
    ]);

    const indexes = await findRenderedIndexes(screen.getAllByTestId(/meter$/), () =>
      advanceTime(services, 1),
    );

    expect(indexes).toEqual([]);
  });
});

it.each([
  [0.25, 'Peak −6.0 dB'],
  [0.75, 'Too loud · Peak +3.5 dB'],
])('reads two lanes at %d as "%s"', async (amplitude, expectedText) => {
  await playMixer([describeLane('Vocal', amplitude), describeLane('Beat', amplitude)]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
