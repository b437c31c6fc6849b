// expo-audio ships no mock.

export const getRecordingPermissionsAsync = jest.fn(async () => ({
  granted: false,
  canAskAgain: true,
}));

export const requestRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));

export const createAudioPlayer = jest.fn(() => {
  const listeners = new Set<(status: object) => void>();
  return {
    addListener(_eventName: string, listener: (status: object) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (_eventName: string, status: object) => listeners.forEach((listener) => listener(status)),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
});
