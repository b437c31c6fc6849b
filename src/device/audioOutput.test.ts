import { AudioContext } from 'react-native-audio-api';

import { createDeviceAudioOutput } from './audioOutput';

jest.mock('react-native-audio-api', () => jest.requireActual('@/test/mocks/audioApi'));

/** Returns the context that the output will create next. */
function queueContext(currentTime = 0) {
  const context = { currentTime, close: jest.fn(), resume: jest.fn() };
  jest.mocked(AudioContext).mockImplementationOnce(() => context);
  return context;
}

function queueDisconnectedContext() {
  const context = queueContext();
  context.resume.mockRejectedValue(new Error('Failed to resume audio context.'));
  return context;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

it('runs on a new context once a route change has disconnected the first', async () => {
  queueDisconnectedContext();
  const newContext = queueContext(0.5);
  const output = createDeviceAudioOutput();

  await output.resume();

  expect(newContext.resume).toHaveBeenCalled();
  expect(output.getCurrentTimeSec()).toBe(0.5);
});

it('closes the disconnected context', async () => {
  const disconnectedContext = queueDisconnectedContext();
  queueContext();

  await createDeviceAudioOutput().resume();

  expect(disconnectedContext.close).toHaveBeenCalled();
});

it('rejects when the new context does not start either', async () => {
  queueDisconnectedContext();
  queueDisconnectedContext();

  await expect(createDeviceAudioOutput().resume()).rejects.toThrow('Failed to resume');
});
