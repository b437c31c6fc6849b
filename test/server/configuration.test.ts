import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createMemoryDatabase } from '../../dev/server/in-memory/memoryDatabase';
import { readConfiguration } from '../../server/configuration';
import { createDependencies } from '../../server/createDependencies';
import { createAppStore, createTransaction } from './support/appStore';
import { GOOGLE_OPTIONS } from './support/googlePlay';

const directory = mkdtempSync(path.join(tmpdir(), 'sixteens-configuration-'));
afterAll(() => rmSync(directory, { recursive: true }));

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://user:secret@database.invalid/sixteens',
  SMTP_URL: 'smtps://user:secret@mail.invalid',
  MAIL_FROM: 'Sixteens <codes@sixteens.test>',
  MEDIA_DIRECTORY: directory,
};

function configureServer(variables) {
  return createDependencies(
    readConfiguration({ ...REQUIRED_VARIABLES, ...variables }),
    createMemoryDatabase(),
  );
}

function writeTemporaryFile(name, content) {
  writeFileSync(path.join(directory, name), content);
  return path.join(directory, name);
}

it('names every missing variable at once', () => {
  expect(() => readConfiguration({})).toThrow(
    /DATABASE_URL.*SMTP_URL.*MAIL_FROM.*MEDIA_DIRECTORY/s,
  );
});

it.each([
  ['DATABASE_URL', 'mysql://database.invalid'],
  ['SMTP_URL', 'mail.invalid'],
  ['PORT', 'http'],
  ['QUOTA_BYTES', '10GB'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['WEATHER_PROVIDER_URL', 'ftp://weather.invalid'],
  ['APPLE_APP_ID', '1616'],
])('refuses %s=%s', (name, value) => {
  expect(() => configureServer({ [name]: value })).toThrow(name);
});

it.each(['MEDIA_DIRECTORY', 'APPLE_ROOT_CERTIFICATE_FILE', 'GOOGLE_SERVICE_ACCOUNT_FILE'])(
  'refuses an unrelated file as %s',
  (name) => {
    expect(() => configureServer({ [name]: __filename })).toThrow(`${name} (${__filename})`);
  },
);

it('turns the optional services off when their variables are unset or empty', () => {
  expect(configureServer({ WEATHER_PROVIDER_URL: '' })).toMatchObject({
    weatherProvider: null,
    purchaseVerifiers: { apple: null, google: null },
  });
});

it('verifies App Store transactions against the configured root', async () => {
  const { verifierOptions, signPayload } = await createAppStore();
  const { purchaseVerifiers } = configureServer({
    APPLE_APP_ID: String(verifierOptions.appId),
    APPLE_ROOT_CERTIFICATE_FILE: writeTemporaryFile('root.cer', verifierOptions.rootCertificate),
  });

  const signedTransaction = signPayload(createTransaction({ originalTransactionId: '16' }));

  expect((await purchaseVerifiers.apple.verifyTransaction(signedTransaction)).purchaseId).toBe(
    '16',
  );
});

it('turns Google Play on with a service account', () => {
  const filePath = writeTemporaryFile('key.json', JSON.stringify(GOOGLE_OPTIONS.serviceAccount));

  expect(
    configureServer({ GOOGLE_SERVICE_ACCOUNT_FILE: filePath }).purchaseVerifiers.google,
  ).not.toBeNull();
});
