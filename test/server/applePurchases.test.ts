import { createAppleVerifier } from '../../server/subscriptions/appleVerifier';
import { createAppStore, createTransaction, DAY_MS, encodeJson } from './support/appStore';
import { BACKENDS, setUpServer } from './support/backends';

describe.each(BACKENDS)('App Store purchases on %s', (backend) => {
  const server = setUpServer(backend);
  let appStore;
  let user;

  async function configureVerifier(options) {
    const apple = createAppleVerifier({ ...appStore.verifierOptions, ...options });
    await server.restartApp({ purchaseVerifiers: { apple, google: null } });
    user = await server.createUser();
  }
  beforeAll(async () => {
    appStore = await createAppStore();
  });
  beforeEach(() => configureVerifier());

  const putProof = (client, signedTransaction, signedRenewalInfo) =>
    client.api.put('/subscription').send({ store: 'apple', signedTransaction, signedRenewalInfo });
  const putTransaction = (client, transaction) =>
    putProof(client, appStore.signPayload(transaction));
  const postNotification = (signedPayload) =>
    server.guest.post('/subscription/apple-notifications').send({ signedPayload });
  const isSyncActive = async (client) => (await client.api.get('/account')).body.syncActive;

  function postRefund(transaction) {
    const refund = {
      ...transaction,
      revocationDate: server.getNow().getTime(),
      signedDate: Date.now() + 60_000,
    };
    return postNotification(appStore.signNotification('REFUND', refund)).expect(204);
  }

  it('turns sync on for a signed transaction', async () => {
    const transaction = createTransaction();
    const syncExpiresAt = new Date(transaction.expiresDate).toISOString();

    await putTransaction(user, transaction).expect(200, { syncActive: true, syncExpiresAt });

    await user.api.get('/ideas').expect(200);
  });

  it('answers 503 for a store that is not configured', async () => {
    await user.api.put('/subscription').send({ store: 'google', purchaseToken: 'a' }).expect(503);
  });

  describe('verification', () => {
    it.each([
      ['that has expired', { expiresDate: Date.now() - 1 }],
      ['that was refunded', { revocationDate: Date.now() - 1 }],
      ['of another app', { bundleId: 'app.other' }],
      ['of another product', { productId: 'pro' }],
      ['from the sandbox', { environment: 'Sandbox' }],
      ['from Xcode', { environment: 'Xcode' }],
    ])('refuses a transaction %s', async (_description, fields) => {
      await putTransaction(user, createTransaction(fields)).expect(422);

      expect(await isSyncActive(user)).toBe(false);
    });

    it('accepts the sandbox when test purchases are allowed', async () => {
      await configureVerifier({ allowTestPurchases: true });

      await putTransaction(user, createTransaction({ environment: 'Sandbox' })).expect(200);
    });

    it('refuses a chain to another root', async () => {
      await putProof(user, (await createAppStore()).signPayload(createTransaction())).expect(422);
    });

    it.each([
      ['without the App Store extension', { leafOid: '1.2.3.4' }],
      ['that expired before it signed', { leafNotAfter: new Date(Date.now() - DAY_MS) }],
    ])('refuses a leaf certificate %s', async (_description, options) => {
      const otherStore = await createAppStore(options);
      await configureVerifier(otherStore.verifierOptions);

      await putProof(user, otherStore.signPayload(createTransaction())).expect(422);
    });

    it('refuses a changed payload', async () => {
      const [header, , signature] = appStore.signPayload(createTransaction()).split('.');
      const payload = encodeJson(createTransaction({ signedDate: Date.now() }));

      await putProof(user, `${header}.${payload}.${signature}`).expect(422);
    });

    it('refuses the algorithm "none"', async () => {
      const [header, payload] = appStore.signPayload(createTransaction()).split('.');
      const { x5c } = JSON.parse(Buffer.from(header, 'base64url'));

      await putProof(user, `${encodeJson({ alg: 'none', x5c })}.${payload}.`).expect(422);
    });

    it('refuses text that is no JWS', async () => {
      await putProof(user, 'trust me').expect(422);
    });

    it('refuses a forged notification', async () => {
      const otherStore = await createAppStore();

      await postNotification(otherStore.signNotification('DID_RENEW', createTransaction())).expect(
        422,
      );
    });

    it('acknowledges a notification without a transaction', async () => {
      await postNotification(appStore.signNotification('TEST')).expect(204);
    });
  });

  it('gives a purchase to one of several concurrent accounts', async () => {
    const transaction = createTransaction();
    const users = await Promise.all(Array.from({ length: 4 }, () => server.createUser()));

    const responses = await Promise.all(users.map((client) => putTransaction(client, transaction)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  it('refuses a purchase that names another account', async () => {
    const transaction = createTransaction({ appAccountToken: user.userId });

    await putTransaction(await server.createUser(), transaction).expect(409);
  });

  describe('after a purchase', () => {
    let transaction;
    let renewal;
    beforeEach(async () => {
      transaction = createTransaction({ appAccountToken: user.userId });
      const { expiresDate } = transaction;
      renewal = {
        ...transaction,
        purchaseDate: expiresDate,
        expiresDate: expiresDate + 30 * DAY_MS,
      };
      await putTransaction(user, transaction).expect(200);
    });

    it('turns sync off at expiry', async () => {
      server.advanceClock({ days: 30 });

      await user.api.get('/ideas').expect(403);
    });

    it('extends sync on a renewal notification', async () => {
      await postNotification(appStore.signNotification('DID_RENEW', renewal)).expect(204);
      server.advanceClock({ days: 30 });

      expect(await isSyncActive(user)).toBe(true);
    });

    it.each([
      ['its own', {}, 200],
      ["another purchase's", { originalTransactionId: 'other' }, 422],
    ])(
      'answers %s billing grace period %j with %i',
      async (_description, fields, expectedStatus) => {
        const renewalInfo = {
          ...transaction,
          gracePeriodExpiresDate: renewal.expiresDate,
          ...fields,
        };
        server.advanceClock({ days: 30 });

        await putProof(
          user,
          appStore.signPayload(transaction),
          appStore.signPayload(renewalInfo),
        ).expect(expectedStatus);
      },
    );

    it('turns sync off on a refund notification', async () => {
      await postRefund(transaction);

      expect(await isSyncActive(user)).toBe(false);
    });

    it('keeps sync on when an earlier period is refunded', async () => {
      await putTransaction(user, renewal);

      await postRefund(transaction);

      expect(await isSyncActive(user)).toBe(true);
    });

    it('refuses the proof from before a refund, even after account deletion', async () => {
      await postRefund(transaction);
      await user.api.delete('/account');

      await putTransaction(await server.createUser(), transaction).expect(422);
    });

    it('releases the purchase when its account is deleted', async () => {
      await user.api.delete('/account');

      await putTransaction(await server.createUser(), transaction).expect(200);
    });

    it('moves the purchase to the account that a later payment names', async () => {
      const otherUser = await server.createUser();

      await putTransaction(otherUser, { ...renewal, appAccountToken: otherUser.userId });

      expect([await isSyncActive(user), await isSyncActive(otherUser)]).toEqual([false, true]);
    });
  });
});
