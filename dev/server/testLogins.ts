import { randomUUID } from 'node:crypto';

import { addYears } from 'date-fns/addYears';

import type { Dependencies } from '../../server/Dependencies';
import { recordPurchase } from '../../server/subscriptions/recordPurchase';
import { createVerifiedPurchase } from './standInVerifiers';

/** Has Cloud Sync on the dev server. Any other address signs in without it. */
export const SUBSCRIBER_EMAIL = 'subscriber@sixteens.test';

/** Starts or ends a stand-in subscription for `email`, and creates the account if necessary. */
export async function setSyncActive(
  { database, getNow }: Dependencies,
  email: string,
  isActive: boolean,
): Promise<void> {
  const user = await database.users.findOrCreate({ id: randomUUID(), email, createdAt: getNow() });
  const expiresAt = isActive ? addYears(getNow(), 1) : getNow();
  await recordPurchase(
    database,
    createVerifiedPurchase({ purchaseId: user.id, expiresAt }),
    user.id,
  );
}
