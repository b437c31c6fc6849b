export const audioRouteModule = {
  getRoute: () => ({
    outputKind: 'speaker',
    outputName: 'Speaker',
    inputLatencySec: null,
    outputLatencySec: null,
  }),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
};
