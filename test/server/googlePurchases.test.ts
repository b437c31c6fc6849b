import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { SYNC_PRODUCT_ID } from '../../common/api/subscription';
import { createGoogleVerifier } from '../../server/subscriptions/googleVerifier';
import { BACKENDS, setUpLoopback, setUpServer } from './support/backends';
import { createGooglePlay, createTransporterOptions, GOOGLE_OPTIONS } from './support/googlePlay';

describe.each(BACKENDS)('Google Play purchases on %s', (backend) => {
  const server = setUpServer(backend);
  const serveOnLoopback = setUpLoopback();
  let play;
  let user;
  let purchaseToken;

  async function configureVerifier(options) {
    const transporterOptions = createTransporterOptions(await serveOnLoopback(play.app));
    const google = createGoogleVerifier(
      { ...GOOGLE_OPTIONS, ...options },
      server.getNow,
      transporterOptions,
    );
    await server.restartApp({ purchaseVerifiers: { apple: null, google } });
    user = await server.createUser();
  }

  function setSubscription({
    state = 'ACTIVE',
    remainingDays = 30,
    productId = SYNC_PRODUCT_ID,
    ...fields
  } = {}) {
    play.subscriptions.set(purchaseToken, {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      startTime: '2027-01-01T00:00:00.123456789Z',
      lineItems: [{ productId, expiryTime: addDays(server.getNow(), remainingDays) }],
      ...fields,
    });
  }

  const putToken = (client = user) =>
    client.api.put('/subscription').send({ store: 'google', purchaseToken });

  beforeEach(async () => {
    play = createGooglePlay();
    purchaseToken = randomUUID();
    setSubscription();
    await configureVerifier();
  });

  it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('turns sync on in state %s', async (state) => {
    setSubscription({ state });

    await putToken().expect(200);

    await user.api.get('/ideas').expect(200);
  });

  it.each([
    { state: 'EXPIRED', remainingDays: -1 },
    { state: 'CANCELED', remainingDays: -1 },
    { state: 'PENDING', startTime: undefined },
    { state: 'ON_HOLD' },
    { state: 'PAUSED' },
    { productId: 'other' },
    { testPurchase: {} },
  ])('refuses a subscription with %j', async (fields) => {
    setSubscription(fields);

    await putToken().expect(422);

    await user.api.get('/ideas').expect(403);
  });

  it('accepts a test purchase when those are allowed', async () => {
    await configureVerifier({ allowTestPurchases: true });
    setSubscription({ testPurchase: {} });

    await putToken().expect(200);
  });

  it('refuses a forged token', async () => {
    purchaseToken = 'forged';

    await putToken().expect(422);
  });

  it("refuses another app's token", async () => {
    await configureVerifier({ packageName: 'app.other' });

    await putToken().expect(422);
  });

  it('refuses a purchase that names another account', async () => {
    setSubscription({ externalAccountIdentifiers: { obfuscatedExternalAccountId: user.userId } });

    await putToken(await server.createUser()).expect(409);
  });

  it('answers 502 while Google is unavailable, without logging the token', async () => {
    play.isAvailable = false;

    await putToken().expect(502);

    expect(server.logLines.join('')).not.toContain(purchaseToken);
  });

  describe('after a purchase', () => {
    beforeEach(() => putToken().expect(200));

    it('refuses the token from a second account', async () => {
      await putToken(await server.createUser()).expect(409);
    });

    it('does not ask Google on each request', async () => {
      await user.api.get('/ideas');

      expect(play.lookupCount).toBe(1);
    });

    it('detects a renewal without the phone', async () => {
      server.advanceClock({ days: 31 });
      setSubscription();

      await user.api.get('/ideas').expect(200);
    });

    it('turns sync off at expiry', async () => {
      server.advanceClock({ days: 31 });

      await user.api.get('/ideas').expect(403);
    });

    it('detects a revocation within six hours', async () => {
      setSubscription({ state: 'EXPIRED', remainingDays: 0 });
      server.advanceClock({ hours: 6 });

      await user.api.get('/ideas').expect(403);
    });

    it('keeps a paid period while Google is unavailable', async () => {
      play.isAvailable = false;
      server.advanceClock({ days: 1 });

      await user.api.get('/ideas').expect(200);
    });

    it('stops asking about a token that Google no longer knows', async () => {
      play.subscriptions.clear();
      server.advanceClock({ days: 100 });
      await user.api.get('/ideas');
      server.advanceClock({ days: 1 });

      await user.api.get('/ideas');

      expect(play.lookupCount).toBe(2);
    });
  });
});
