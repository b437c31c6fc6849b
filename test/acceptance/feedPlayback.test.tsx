import { fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';

import type { FakeServices } from '../fakes/createFakeServices';
import { renderFeed, selectMenuItem } from '../utilities/feedInput';
import { advanceTime, pressButton, restartApp } from '../utilities/renderApp';
import { createSineSignal, measurePeak, sampleSignal } from '../utilities/signals';
import { fireGesture } from '../utilities/timelineInput';

function describeClip(amplitude: number, startSec = 0) {
  return { samples: sampleSignal(createSineSignal(220, amplitude), 1), startSec };
}

const QUIET_THEN_LOUD = { lanes: [{ clips: [describeClip(0.2), describeClip(0.6, 5)] }] };

/** Plays on for half a second, and returns the peak of its end. */
async function measureOutputPeak(services: FakeServices) {
  await advanceTime(services, 0.5);
  return measurePeak(services.audioOutput.getPlayedAudio().left.subarray(-2000));
}

async function playInList() {
  const { services } = await renderFeed([QUIET_THEN_LOUD]);
  await pressButton('Show as list');
  await pressButton('Play Night Drive');
  return services;
}

it('plays the mix of a card, without its muted lane', async () => {
  const lanes = [{ clips: [describeClip(0.2)] }, { muted: true, clips: [describeClip(0.5)] }];
  const { services } = await renderFeed([{ lanes }]);
  await pressButton('Play Night Drive');
  expect(await measureOutputPeak(services)).toBeCloseTo(0.2);
});

it('plays one idea at a time', async () => {
  const other = { name: 'Uptown', lanes: [{ clips: [describeClip(0.4)] }] };
  const { services } = await renderFeed([QUIET_THEN_LOUD, other]);
  await pressButton('Play Night Drive');
  await pressButton('Play Uptown');
  expect(await measureOutputPeak(services)).toBeCloseTo(0.4);
});

it('plays through a loop region', async () => {
  const loopRegion = { startSec: 0, endSec: 0.5, enabled: true };
  const lanes = [{ clips: [describeClip(0.2), describeClip(0.6, 1)] }];
  const { services } = await renderFeed([{ lanes, loopRegion }]);
  await pressButton('Play Night Drive');
  await advanceTime(services, 1);
  expect(await measureOutputPeak(services)).toBeCloseTo(0.6);
});

it('continues from where the waveform is scrubbed to', async () => {
  const services = await playInList();
  const layout = { width: 600, height: 110 };
  fireEvent(screen.getByTestId('feed-waveform'), 'layout', { nativeEvent: { layout } });
  await fireGesture('feed scrub', [
    { state: State.ACTIVE, x: 10 },
    { state: State.END, x: 500 },
  ]);
  expect(await measureOutputPeak(services)).toBeCloseTo(0.6);
});

it('does not render the open row while it plays', async () => {
  const services = await playInList();
  const spy = jest.spyOn(
    jest.requireActual('@/src/screens/editor/useTransportPlayhead'),
    'useTransportPlayhead',
  );
  await advanceTime(services, 2);
  const playingRenderCount = spy.mock.calls.length;
  await pressButton('Pause Night Drive');
  expect(playingRenderCount).toBe(0);
  expect(spy).toHaveBeenCalled();
});

it('skips forward by five seconds', async () => {
  const services = await playInList();
  await pressButton('Forward 5 seconds');
  expect(await measureOutputPeak(services)).toBeCloseTo(0.6);
});

it('stops when the playing idea is deleted', async () => {
  const services = await playInList();
  await selectMenuItem('Night Drive', 'Delete');
  await pressButton('Delete');
  expect(await measureOutputPeak(services)).toBe(0);
});

it('pauses when the user leaves the feed', async () => {
  const services = await playInList();
  await pressButton('New idea');
  expect(await measureOutputPeak(services)).toBe(0);
});

it('remembers the list layout', async () => {
  const { services } = await renderFeed([{}]);
  await pressButton('Show as list');
  await restartApp(services);
  expect(screen.getByRole('button', { name: 'Show as grid' })).toBeOnTheScreen();
});
