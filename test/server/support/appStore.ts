import { KeyObject, randomUUID, sign } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';

import { SYNC_PRODUCT_ID } from '../../../common/api/subscription';

export const DAY_MS = 86_400_000;
const APP = { bundleId: 'app.sixteens', appId: 1616 };
const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([5, 0]);

async function createCertificate(
  name,
  issuer,
  extensions,
  notAfter = new Date(Date.now() + 999 * DAY_MS),
) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const parameters = {
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date(Date.now() - 999 * DAY_MS),
    notAfter,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  };
  return { keys, certificate: await X509CertificateGenerator.create(parameters, crypto) };
}

export function encodeJson(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Signs as the App Store does, with a certificate chain generated for the test. */
export async function createAppStore({ leafOid = LEAF_OID, leafNotAfter } = {}) {
  const authority = new BasicConstraintsExtension(true);
  const root = await createCertificate('Root', null, [authority]);
  const intermediateMarker = new Extension(INTERMEDIATE_OID, false, ASN1_NULL);
  const intermediate = await createCertificate('Intermediate', root, [
    authority,
    intermediateMarker,
  ]);
  const leafMarker = new Extension(leafOid, false, ASN1_NULL);
  const leaf = await createCertificate('Leaf', intermediate, [leafMarker], leafNotAfter);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  function signPayload(payload) {
    const content = [
      { alg: 'ES256', x5c },
      { signedDate: Date.now(), ...payload },
    ]
      .map(encodeJson)
      .join('.');
    const key = { key: KeyObject.from(leaf.keys.privateKey), dsaEncoding: 'ieee-p1363' };
    return `${content}.${sign('sha256', Buffer.from(content), key).toString('base64url')}`;
  }

  return {
    verifierOptions: {
      ...APP,
      rootCertificate: Buffer.from(x5c[2], 'base64'),
      allowTestPurchases: false,
    },
    signPayload,
    signNotification(notificationType, transaction) {
      const data = { bundleId: APP.bundleId, appAppleId: APP.appId, environment: 'Production' };
      const signedTransactionInfo = transaction && signPayload(transaction);
      return signPayload({ notificationType, data: { ...data, signedTransactionInfo } });
    },
  };
}

export function createTransaction(fields = {}) {
  return {
    bundleId: APP.bundleId,
    environment: 'Production',
    productId: SYNC_PRODUCT_ID,
    originalTransactionId: randomUUID(),
    purchaseDate: Date.now() - DAY_MS,
    expiresDate: Date.now() + 29 * DAY_MS,
    ...fields,
  };
}
