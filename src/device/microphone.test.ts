import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { AudioBuffer, AudioRecorder } from 'react-native-audio-api';

import { createDeviceMicrophone } from './microphone';

jest.mock('react-native-audio-api', () => jest.requireActual('@/test/mocks/audioApi'));
jest.mock('expo-audio', () => jest.requireActual('@/test/mocks/expoAudio'));
jest.useFakeTimers();

const onAudioReady = jest.spyOn(AudioRecorder.prototype, 'onAudioReady');
const onError = jest.spyOn(AudioRecorder.prototype, 'onError');
const listener = { onBuffer: jest.fn(), onError: jest.fn() };

function setPermission(response: { granted: boolean; canAskAgain: boolean }) {
  (getRecordingPermissionsAsync as jest.Mock).mockResolvedValueOnce(response);
}

function emitBuffer() {
  const buffer = new AudioBuffer({ numberOfChannels: 1, length: 800, sampleRate: 16_000 });
  onAudioReady.mock.lastCall![1]({ buffer, numFrames: 800, when: 0 });
}

async function startMicrophone() {
  const microphone = createDeviceMicrophone();
  await microphone.start(listener);
  return microphone;
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('reports the permission as %s for %j', async (expectedStatus, response) => {
  setPermission(response);

  expect(await createDeviceMicrophone().getPermission()).toBe(expectedStatus);
});

it('does not request a permission that is already granted', async () => {
  setPermission({ granted: true, canAskAgain: true });

  await createDeviceMicrophone().requestPermission();

  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a refused request as denied', async () => {
  (requestRecordingPermissionsAsync as jest.Mock).mockResolvedValueOnce({ granted: false });

  expect(await createDeviceMicrophone().requestPermission()).toBe('denied');
});

it("requests 50 ms mono buffers at the hardware's sample rate", async () => {
  await startMicrophone();

  expect(onAudioReady.mock.lastCall![0]).toEqual({
    sampleRate: 48_000,
    bufferLength: 2400,
    channelCount: 1,
  });
});

it('reads the sample rate and the length from each buffer', async () => {
  await startMicrophone();

  emitBuffer();

  expect(listener.onBuffer).toHaveBeenCalledWith({
    samples: new Float32Array(800),
    sampleRate: 16_000,
  });
});

it('rejects when the recorder returns an error result', async () => {
  jest
    .spyOn(AudioRecorder.prototype, 'start')
    .mockResolvedValueOnce({ status: 'error', message: 'Failed to open audio stream' });

  await expect(startMicrophone()).rejects.toThrow('Failed to open audio stream');
});

it('reports a capture failure to the listener', async () => {
  await startMicrophone();

  onError.mock.lastCall![0]({ message: 'ErrorInternal' });

  expect(listener.onError).toHaveBeenCalledWith(new Error('ErrorInternal'));
});

it('stops only after the buffer in progress has arrived', async () => {
  const stopPromise = (await startMicrophone()).stop();
  await jest.advanceTimersByTimeAsync(40);
  expect(AudioRecorder.isRecordingOngoing()).toBe(true);

  emitBuffer();
  await stopPromise;

  expect(AudioRecorder.isRecordingOngoing()).toBe(false);
});

it('stops after a timeout when no buffer arrives', async () => {
  void (await startMicrophone()).stop();

  await jest.advanceTimersByTimeAsync(200);

  expect(AudioRecorder.isRecordingOngoing()).toBe(false);
});

it('stops without a timer when the system has interrupted the recorder', async () => {
  const microphone = await startMicrophone();
  jest.spyOn(AudioRecorder.prototype, 'isRecording').mockReturnValueOnce(false);

  await microphone.stop();

  expect(AudioRecorder.isRecordingOngoing()).toBe(false);
});

it('ignores stop when it is not started', async () => {
  await expect(createDeviceMicrophone().stop()).resolves.toBeUndefined();
});

it('stops without a timer after a capture failure', async () => {
  const microphone = await startMicrophone();
  onError.mock.lastCall![0]({ message: 'ErrorInternal' });

  await microphone.stop();

  expect(AudioRecorder.isRecordingOngoing()).toBe(false);
});
