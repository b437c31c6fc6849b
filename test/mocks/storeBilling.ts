export const storeBillingModule = {
  getOffers: jest.fn(async () => []),
  getPurchases: jest.fn(async () => []),
  getUnfinishedPurchases: jest.fn(async () => []),
  finishPurchase: jest.fn(async () => {}),
  getAppPurchase: jest.fn(async () => null),
  purchaseProduct: jest.fn(async () => 'purchased'),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
};
