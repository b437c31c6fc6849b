import { AudioManager } from 'react-native-audio-api';

import { androidAudioModule } from '@/modules/android-audio';

import { createDeviceAudioSession } from './audioSession';

jest.mock('react-native-audio-api', () => jest.requireActual('@/test/mocks/audioApi'));
jest.mock('@/modules/android-audio', () => jest.requireActual('@/test/mocks/androidAudio'));
jest.mock('@/modules/audio-route', () => jest.requireActual('@/test/mocks/audioRoute'));

const audioManager = jest.mocked(AudioManager);
const session = createDeviceAudioSession();

beforeEach(() => jest.clearAllMocks());

it('records with the loudspeaker or Bluetooth A2DP as the output', async () => {
  await session.activate('record');

  expect(audioManager.setAudioSessionOptions.mock.lastCall![0]).toMatchObject({
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
  });
});

it('plays in a category without input', async () => {
  await session.activate('playback');

  expect(audioManager.setAudioSessionOptions.mock.lastCall![0]).toMatchObject({
    iosCategory: 'playback',
    iosOptions: [],
  });
});

it('holds exclusive audio focus while recording', async () => {
  await session.activate('record');

  expect(audioManager.observeAudioInterruptions).toHaveBeenLastCalledWith('gainTransientExclusive');
});

it('rejects when the system refuses the session', async () => {
  audioManager.setAudioSessionActivity.mockRejectedValueOnce(new Error('insufficient priority'));

  await expect(session.activate('playback')).rejects.toThrow('insufficient priority');
});

it('rejects recording during a call on Android', async () => {
  jest.mocked(androidAudioModule!.isCallActive).mockReturnValueOnce(true);

  await expect(session.activate('record')).rejects.toThrow('during a call');
});

it('releases the session and the audio focus on deactivate', async () => {
  await session.deactivate();

  expect(audioManager.setAudioSessionActivity).toHaveBeenCalledWith(false);
  expect(audioManager.observeAudioInterruptions).toHaveBeenCalledWith(false);
});

it('reports the start of an interruption but not its end', () => {
  const listener = jest.fn();
  session.addInterruptionListener(listener);
  const emitEvent = audioManager.addSystemEventListener.mock.lastCall![1];

  emitEvent({ type: 'began', shouldResume: false });
  expect(listener).toHaveBeenCalledTimes(1);
  emitEvent({ type: 'ended', shouldResume: true });
  expect(listener).toHaveBeenCalledTimes(1);
});
