import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { STORAGE_RESERVE_BYTES } from '@/src/storage/files';

import { createFakeServices } from '../fakes/createFakeServices';
import { copyStorage } from '../utilities/copyStorage';
import { encodeWav } from '../utilities/encodedAudio';
import { advanceTime, pressButton, renderApp, restartApp } from '../utilities/renderApp';
import { findOnsetFrames, sampleSignal } from '../utilities/signals';
import { connectLoopback } from '../utilities/recordTake';
import { readStoredIdeas } from '../utilities/storedIdeas';

const AUTOMATIC_NAME = /^Idea \d{4}-\d\d-\d\d \d\d:\d\d/;

const getPosition = () => screen.getByLabelText('Position');

async function startFirstTake() {
  const services = await renderApp();
  await pressButton('New idea');
  fireEvent.changeText(screen.getByLabelText('BPM'), '120');
  await pressButton('REC');
  return services;
}

it('check 1: lists one automatically named idea with a waveform after the first take', async () => {
  const services = await renderApp();

  await pressButton('New idea');
  await pressButton('REC');
  await advanceTime(services, 8);
  await pressButton('Stop recording');
  await pressButton('Close idea');

  const card = screen.getByRole('button', { name: AUTOMATIC_NAME });
  expect(within(card).getByTestId('cover-waveform', { includeHiddenElements: true })).toBeTruthy();
  expect(card).toHaveTextContent(/0:05/);
});

describe('check 3: a one-bar count-in at 120 BPM', () => {
  it('clicks four times in two seconds', async () => {
    const services = await startFirstTake();

    await advanceTime(services, 4);

    const clickFrames = findOnsetFrames(services.audioOutput.getLatestStreamAudio().left);
    expect(clickFrames).toEqual(
      [0, 22_050, 44_100, 66_150].map((frame) => expect.closeTo(frame, -1)),
    );
  });

  it('holds the recording head for those two seconds', async () => {
    const services = await startFirstTake();

    await advanceTime(services, 2);
    expect(getPosition()).toHaveAccessibilityValue({ text: '00:00.00' });

    await advanceTime(services, 1.5);
    expect(getPosition()).toHaveAccessibilityValue({ text: /^00:01/ });
  });
});

it('lists the idea after a restart', async () => {
  const services = await startFirstTake();
  await advanceTime(services, 3);
  await pressButton('Stop recording');

  await restartApp(services);

  expect(await screen.findByRole('button', { name: AUTOMATIC_NAME })).toBeOnTheScreen();
});

it('lists the idea after a kill during its first take', async () => {
  const services = await startFirstTake();
  await advanceTime(services, 5.25);

  await restartApp(createFakeServices({ fileSystem: copyStorage(services.fileSystem) }));

  expect(await screen.findByRole('button', { name: AUTOMATIC_NAME })).toHaveTextContent(/0:03/);
});

it('plays a take in time with the beat that it was recorded over', async () => {
  const services = await renderApp();
  services.audioSession.route = { ...services.audioSession.route, outputLatencySec: 0.2 };
  connectLoopback(services, 0.2);
  const beat = sampleSignal((timeSec) => (timeSec % 1.1 < 0.01 ? 0.2 : 0), 3);
  services.filePicker.queueFile('beat.wav', encodeWav([beat]));
  await pressButton('New idea');
  await pressButton('Choose a beat');
  await advanceTime(services, 0.5);
  await pressButton('REC');
  await advanceTime(services, 5.5);
  await pressButton('Stop recording');

  await pressButton('Play');
  await advanceTime(services, 2.75);

  // The take is an echo of the beat, so any offset between them would add onsets.
  expect(readStoredIdeas(services)[0].clips).toHaveLength(2);
  expect(findOnsetFrames(services.audioOutput.getLatestStreamAudio().left)).toHaveLength(3);
});

it.each([
  [
    'Your phone is out of space',
    ({ fileSystem }) => fileSystem.setAvailableBytes(STORAGE_RESERVE_BYTES),
  ],
  ['Recording was interrupted', ({ audioSession }) => audioSession.startCall()],
])('stops with "%s" and says that the take is saved', async (expectedTitle, causeProblem) => {
  const services = await startFirstTake();
  await advanceTime(services, 3);

  act(() => causeProblem(services));
  await advanceTime(services, 1.25);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText(/Your take is saved/)).toBeOnTheScreen();
});
