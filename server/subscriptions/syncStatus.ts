import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { max } from 'date-fns/max';

import type { SyncStatus } from '../../common/api/subscription';
import type { Dependencies } from '../Dependencies';
import { HttpError } from '../http/HttpError';
import type { PurchaseRecord } from '../Repositories';
import { InvalidPurchaseError } from './PurchaseVerifiers';
import { recordPurchase } from './recordPurchase';

/** How long a refund can go unnoticed. */
const ACTIVE_REFRESH_MINUTES = 6 * 60;
/** How long a recovered payment can go unnoticed. */
const EXPIRED_REFRESH_MINUTES = 15;
/** Google stops answering for a token this long after its expiry. */
const TOKEN_LIFETIME_DAYS = 60;

function isRefreshDue({ expiresAt, reportedAt }: PurchaseRecord, now: Date): boolean {
  const ageMinutes = differenceInMinutes(now, reportedAt);
  if (now < expiresAt) return ageMinutes >= ACTIVE_REFRESH_MINUTES;
  const mayHaveRenewed = reportedAt < expiresAt;
  const mayRecover = differenceInDays(reportedAt, expiresAt) < TOKEN_LIFETIME_DAYS;
  return mayHaveRenewed || (mayRecover && ageMinutes >= EXPIRED_REFRESH_MINUTES);
}

/** Asks Google for renewals and refunds. Apple sends them as notifications instead. */
async function refreshPurchase(
  { database, purchaseVerifiers, logger, getNow }: Dependencies,
  record: PurchaseRecord,
): Promise<PurchaseRecord> {
  const { google } = purchaseVerifiers;
  if (record.store !== 'google' || !google || !isRefreshDue(record, getNow())) return record;
  try {
    return await recordPurchase(database, await google.verifyToken(record.purchaseId), null);
  } catch (error) {
    if (error instanceof InvalidPurchaseError && record.expiresAt <= getNow()) {
      // Google has forgotten the token. Recording that answer ends the refreshes.
      return recordPurchase(database, { ...record, accountId: null, reportedAt: getNow() }, null);
    }
    logger.warn({ err: error }, 'purchase refresh failed, so the stored expiry applies');
    return record;
  }
}

export async function getSyncStatus(
  dependencies: Dependencies,
  userId: string,
): Promise<SyncStatus> {
  const records = await dependencies.database.purchases.listByUser(userId);
  if (records.length === 0) return { syncActive: false, syncExpiresAt: null };

  const purchases = await Promise.all(
    records.map((record) => refreshPurchase(dependencies, record)),
  );
  const expiresAt = max(purchases.map((purchase) => purchase.expiresAt));
  return { syncActive: dependencies.getNow() < expiresAt, syncExpiresAt: expiresAt.toISOString() };
}

export function createSyncInactiveError(): HttpError {
  return new HttpError(403, 'Cloud Sync needs an active subscription.');
}

export async function requireActiveSync(dependencies: Dependencies, userId: string): Promise<void> {
  const { syncActive } = await getSyncStatus(dependencies, userId);
  if (!syncActive) throw createSyncInactiveError();
}
