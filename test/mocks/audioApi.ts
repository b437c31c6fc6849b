const libraryMock = jest.requireActual('react-native-audio-api/mock');

function createNotificationManager() {
  return {
    addEventListener: jest.fn(() => ({ remove: jest.fn() })),
    enableControl: jest.fn(async () => {}),
    hide: jest.fn(async () => {}),
    show: jest.fn(async () => {}),
  };
}

/** The library's own mock, with the session and notification functions that it omits. */
module.exports = {
  ...libraryMock,
  AudioContext: jest.fn((options) => new libraryMock.AudioContext(options)),
  PlaybackNotificationManager: createNotificationManager(),
  RecordingNotificationManager: createNotificationManager(),
  AudioManager: {
    addSystemEventListener: jest.fn(libraryMock.AudioManager.addSystemEventListener),
    getDevicePreferredSampleRate: jest.fn(() => 48_000),
    observeAudioInterruptions: jest.fn(),
    setAudioSessionActivity: jest.fn(async () => {}),
    setAudioSessionOptions: jest.fn(),
  },
};
