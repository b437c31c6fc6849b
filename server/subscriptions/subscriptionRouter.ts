import { Router } from 'express';

import {
  appleNotificationSchema,
  type PurchaseProof,
  purchaseProofSchema,
} from '../../common/api/subscription';
import { requireSession } from '../accounts/sessions';
import type { Context } from '../Context';
import { HttpError } from '../http/HttpError';
import { readJsonBody } from '../http/parseInput';
import type { PurchaseVerifiers, VerifiedPurchase } from './PurchaseVerifiers';
import { recordPurchase } from './recordPurchase';
import { getSyncStatus } from './syncStatus';

function requireVerifier<Verifier>(verifier: Verifier | null): Verifier {
  if (!verifier) throw new HttpError(503, "Cloud Sync isn't available for this store yet.");
  return verifier;
}

function verifyProof(
  { apple, google }: PurchaseVerifiers,
  proof: PurchaseProof,
): Promise<VerifiedPurchase> {
  return proof.store === 'apple'
    ? requireVerifier(apple).verifyTransaction(proof.signedTransaction, proof.signedRenewalInfo)
    : requireVerifier(google).verifyToken(proof.purchaseToken);
}

export function createSubscriptionRouter(context: Context): Router {
  const { database, purchaseVerifiers, rateLimiters, getNow } = context;
  const router = Router();

  router.put('/', async (request, response) => {
    const { userId } = await requireSession(context, request);
    const proof = await readJsonBody(purchaseProofSchema, request, response);
    await rateLimiters.purchases.countRequest(userId);

    const purchase = await verifyProof(purchaseVerifiers, proof);
    const record = await recordPurchase(database, purchase, userId);
    if (record.userId !== userId) {
      throw new HttpError(409, 'This subscription belongs to another Sixteens account.');
    }
    if (record.expiresAt <= getNow()) throw new HttpError(422, 'This subscription has ended.');
    response.json(await getSyncStatus(context, userId));
  });

  // The payload's signature authenticates the App Store.
  router.post('/apple-notifications', async (request, response) => {
    const body = await readJsonBody(appleNotificationSchema, request, response);
    const verifier = requireVerifier(purchaseVerifiers.apple);
    const purchase = await verifier.verifyNotification(body.signedPayload);
    if (purchase) await recordPurchase(database, purchase, null);
    response.sendStatus(204);
  });

  return router;
}
