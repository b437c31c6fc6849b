export const androidAudioModule = {
  isCallActive: jest.fn(() => false),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
};
