import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { PlaybackNotificationManager, RecordingNotificationManager } from 'react-native-audio-api';

import { androidAudioModule } from '@/modules/android-audio';

import { createDeviceMediaControls } from './mediaControls';

jest.mock('expo-notifications', () => jest.requireActual('@/test/mocks/expoNotifications'));
jest.mock('react-native-audio-api', () => jest.requireActual('@/test/mocks/audioApi'));
jest.mock('@/modules/android-audio', () => jest.requireActual('@/test/mocks/androidAudio'));

const playbackManager = jest.mocked(PlaybackNotificationManager);
const recordingManager = jest.mocked(RecordingNotificationManager);

async function showStatuses(platform, ...statuses) {
  jest.replaceProperty(Platform, 'OS', platform);
  const controls = createDeviceMediaControls();
  for (const status of statuses) {
    await controls.show({ title: 'Night Drive', status, positionSec: 3, durationSec: 30 });
  }
  return controls;
}

beforeEach(() => jest.clearAllMocks());

it('stops the progress bar while paused', async () => {
  await showStatuses('ios', 'paused');

  expect(playbackManager.show.mock.lastCall![0]).toMatchObject({ state: 'paused', speed: 0 });
});

it.each([
  ['playbackNotificationPlay', {}, { kind: 'play' }],
  ['playbackNotificationPause', {}, { kind: 'pause' }],
  ['playbackNotificationSkipBackward', { value: 15 }, { kind: 'jumpBack', intervalSec: 15 }],
  ['playbackNotificationSeekTo', { value: 4 }, { kind: 'seek', positionSec: 4 }],
  ['recordingNotificationPause', {}, { kind: 'pause' }],
  ['onPlayButton', {}, { kind: 'play' }],
  ['onPauseButton', {}, { kind: 'pause' }],
])('reports %s as a command', (eventName, event, expectedCommand) => {
  const listener = jest.fn();
  createDeviceMediaControls().addCommandListener(listener);
  const callbacks = Object.fromEntries([
    ...playbackManager.addEventListener.mock.calls,
    ...recordingManager.addEventListener.mock.calls,
    ...jest.mocked(androidAudioModule!.addListener).mock.calls,
  ]);

  callbacks[eventName](event);

  expect(listener).toHaveBeenCalledWith(expectedCommand);
});

describe('on Android', () => {
  it('starts no microphone service for playback', async () => {
    await showStatuses('android', 'playing');

    expect(recordingManager.show).not.toHaveBeenCalled();
  });

  it('starts the microphone service for a take', async () => {
    await showStatuses('android', 'recording');

    expect(recordingManager.show.mock.lastCall![0]).toMatchObject({ contentText: 'Night Drive' });
  });

  it('removes the recording notification after the take', async () => {
    await showStatuses('android', 'recording', 'paused');

    expect(recordingManager.hide).toHaveBeenCalled();
  });

  it('enables the buttons again after hiding has cleared them', async () => {
    const controls = await showStatuses('android', 'playing');
    await controls.hide();
    playbackManager.enableControl.mockClear();

    await controls.show({ title: 'Day Trip', status: 'playing', positionSec: 0, durationSec: 9 });

    expect(playbackManager.enableControl).toHaveBeenCalledWith('skipBackward', true);
  });

  it('requests no permission for a take', async () => {
    await showStatuses('android', 'recording');

    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  it('posts a notice for a take', async () => {
    await showStatuses('ios', 'recording');

    expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall![0]).toMatchObject({
      content: { title: 'Recording', body: 'Night Drive' },
    });
  });

  it('requests only the permission that needs no prompt', async () => {
    await showStatuses('ios', 'recording');

    expect(jest.mocked(Notifications.requestPermissionsAsync).mock.calls).toMatchObject([
      [{ ios: { allowProvisional: true } }],
    ]);
  });

  it('removes the notice that an earlier launch left behind', async () => {
    await (await showStatuses('ios')).hide();

    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('recording');
  });
});
