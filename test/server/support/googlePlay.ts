import { generateKeyPairSync, randomUUID, verify } from 'node:crypto';

import express, { urlencoded } from 'express';

const ACCESS_TOKEN = randomUUID();
const PACKAGE_NAME = 'app.sixteens';
const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const GOOGLE_OPTIONS = {
  packageName: PACKAGE_NAME,
  serviceAccount: {
    client_email: 'server@sixteens.test',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  },
  allowTestPurchases: false,
};

function isValidAssertion(assertion) {
  const [header, payload, signature] = assertion.split('.');
  const { scope } = JSON.parse(Buffer.from(payload, 'base64url'));
  return (
    scope === 'https://www.googleapis.com/auth/androidpublisher' &&
    verify(
      'sha256',
      Buffer.from(`${header}.${payload}`),
      publicKey,
      Buffer.from(signature, 'base64url'),
    )
  );
}

/** Mocks Google's OAuth token endpoint and `purchases.subscriptionsv2.get`. */
export function createGooglePlay() {
  const play = { app: express(), subscriptions: new Map(), isAvailable: true, lookupCount: 0 };

  play.app.post('/token', urlencoded(), (request, response) => {
    if (!isValidAssertion(request.body.assertion)) return response.sendStatus(400);
    response.json({ access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3600 });
  });
  play.app.get(
    '/androidpublisher/v3/applications/:packageName/purchases/subscriptionsv2/tokens/:token',
    (request, response) => {
      play.lookupCount++;
      if (!play.isAvailable) return response.sendStatus(503);
      if (request.get('Authorization') !== `Bearer ${ACCESS_TOKEN}`)
        return response.sendStatus(401);
      const subscription = play.subscriptions.get(request.params.token);
      if (!subscription || request.params.packageName !== PACKAGE_NAME)
        return response.sendStatus(400);
      response.json(subscription);
    },
  );
  return play;
}

/** Sends every request of the Google client to the mock at `mockUrl`. */
export function createTransporterOptions(mockUrl) {
  return { fetchImplementation: (url, options) => fetch(mockUrl + new URL(url).pathname, options) };
}
