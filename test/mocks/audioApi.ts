const libraryMock = jest.requireActual('react-native-audio-api/mock');

/** The library's own mock, with the session functions that it omits. */
module.exports = {
  ...libraryMock,
  AudioContext: jest.fn((options) => new libraryMock.AudioContext(options)),
  AudioManager: {
    addSystemEventListener: jest.fn(libraryMock.AudioManager.addSystemEventListener),
    getDevicePreferredSampleRate: jest.fn(() => 48_000),
    observeAudioInterruptions: jest.fn(),
    setAudioSessionActivity: jest.fn(async () => {}),
    setAudioSessionOptions: jest.fn(),
  },
};
