import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices } from '../fakes/createFakeServices';
import { HEADPHONES_ROUTE } from '../fakes/FakeAudioSession';
import { advanceAudio } from '../utilities/advanceAudio';
import { connectNoisyLoopback, UNREPORTED_ROUTE } from '../utilities/noisyLoopback';
import {
  advanceTime,
  advanceTimers,
  pressButton,
  renderApp,
  restartApp,
} from '../utilities/renderApp';
import { readStoredIdeas, storeIdea } from '../utilities/storedIdeas';

const SCREEN_PATH = '/settings/vocal-timing';
const BLUETOOTH_ROUTE = {
  ...HEADPHONES_ROUTE,
  outputKind: 'bluetooth',
  outputName: 'Buds',
} as const;

async function calibrateLoopback(levels = {}) {
  const services = await renderApp(createFakeServices(), SCREEN_PATH);
  connectNoisyLoopback(services, 0.18, levels);
  await pressButton('Start calibration');
  act(() => advanceAudio(services, 7));
  await advanceTimers();
  return services;
}

it('shows the measured delay', async () => {
  await calibrateLoopback();

  expect(screen.getByText('Calibrated · 180 ms delay')).toBeOnTheScreen();
});

it('keeps the calibration after a restart', async () => {
  await restartApp(await calibrateLoopback(), '/settings');

  expect(screen.getByRole('button', { name: 'Vocal timing, Calibrated' })).toBeOnTheScreen();
});

it('does not apply the calibration to another route', async () => {
  const { audioSession } = await calibrateLoopback();

  act(() => audioSession.changeRoute(BLUETOOTH_ROUTE));

  expect(screen.getByText('Estimated · 250 ms delay')).toBeOnTheScreen();
});

it('returns to the reported delay after a reset', async () => {
  await calibrateLoopback();

  await pressButton('Reset timing');
  fireEvent.press(screen.getByLabelText('Reset'));
  await advanceTimers();

  expect(screen.getByText('Automatic · 0 ms delay')).toBeOnTheScreen();
});

it('says what to try after a noisy measurement', async () => {
  await calibrateLoopback({ gain: 0.02, noiseAmplitude: 0.2 });

  expect(screen.getByText(/Move somewhere quieter/)).toBeOnTheScreen();
});

it.each(['Cancel', 'Back'])('releases the microphone on %s', async (buttonName) => {
  const { microphone } = await renderApp(createFakeServices(), SCREEN_PATH);
  await pressButton('Start calibration');

  await pressButton(buttonName);

  expect(microphone.isCapturing).toBe(false);
});

it('shows the manual offset in Settings', async () => {
  await renderApp(createFakeServices(), '/settings');
  await pressButton(/^Vocal timing/);

  await pressButton('Move new takes earlier');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Vocal timing, 5 ms earlier' })).toBeOnTheScreen();
});

describe('the offer after a first take', () => {
  const queryOffer = () => screen.queryByText('Vocals off the beat?');

  async function recordShortTake(services) {
    await pressButton('Record');
    await advanceTime(services, 1.6);
    await pressButton('Stop recording');
  }

  async function recordFirstTake(route) {
    const services = createFakeServices();
    services.audioSession.route = route;
    await renderApp(services, `/idea/${storeIdea(services, { bpm: 240 }).id}`);
    await recordShortTake(services);
    return services;
  }

  it('leads to the calibration on Bluetooth', async () => {
    await recordFirstTake(BLUETOOTH_ROUTE);

    await pressButton('Calibrate');

    expect(screen.getByRole('button', { name: 'Start calibration' })).toBeOnTheScreen();
  });

  it('is made once on a route without a reported latency', async () => {
    const services = await recordFirstTake(UNREPORTED_ROUTE);
    expect(queryOffer()).toBeOnTheScreen();

    await recordShortTake(services);

    expect(queryOffer()).toBeNull();
  });

  it('is not made on a route that reports its latency', async () => {
    const services = await recordFirstTake(HEADPHONES_ROUTE);

    expect(readStoredIdeas(services)[0].takes).toHaveLength(1);
    expect(queryOffer()).toBeNull();
  });
});
