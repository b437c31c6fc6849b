import { registerRootComponent } from 'expo';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { render } from 'expo-router/testing-library';
import { AudioContext, AudioManager } from 'react-native-audio-api';

import '@/index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-audio', () => jest.requireActual('@/test/mocks/expoAudio'));
jest.mock('expo-notifications', () => jest.requireActual('@/test/mocks/expoNotifications'));
jest.mock('expo-sharing', () => ({ clearSharedPayloads: jest.fn(), getSharedPayloads: () => [] }));
jest.mock('react-native-audio-api', () => jest.requireActual('@/test/mocks/audioApi'));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: jest.fn() },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@/modules/audio-route', () => jest.requireActual('@/test/mocks/audioRoute'));
jest.mock('@/modules/media-encoder', () => ({ mediaEncoderModule: {} }));
jest.mock('@/modules/store-billing', () => jest.requireActual('@/test/mocks/storeBilling'));
jest.mock('@/src/routeContext', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));

async function launchApp() {
  const App = jest.mocked(registerRootComponent).mock.lastCall![0];
  return render(<App />).findByText('No ideas yet — tap + to record');
}

beforeEach(() => jest.useFakeTimers());

it('shows the feed on the device services', async () => {
  expect(await launchApp()).toBeOnTheScreen();
});

it("leaves other apps' audio playing at launch", async () => {
  await launchApp();

  expect(AudioManager.setAudioSessionActivity).not.toHaveBeenCalled();
  expect(AudioManager.observeAudioInterruptions).not.toHaveBeenCalled();
  expect(AudioContext).not.toHaveBeenCalled();
});

it('does not request the microphone permission at launch', async () => {
  await launchApp();

  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});
