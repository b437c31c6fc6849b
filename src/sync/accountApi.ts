import { accountResponseSchema, type AccountResponse } from '@/common/api/account';
import { verifyResponseSchema, type VerifyRequest, type VerifyResponse } from '@/common/api/auth';
import { syncStatusSchema, type PurchaseProof, type SyncStatus } from '@/common/api/subscription';

import { sendApiRequest, type Connection } from './apiRequest';

export async function postCodeRequest(connection: Connection, email: string): Promise<void> {
  await sendApiRequest(connection, { method: 'POST', url: '/auth/request-code', data: { email } });
}

export async function postCode(
  connection: Connection,
  data: VerifyRequest,
): Promise<VerifyResponse> {
  const response = await sendApiRequest(connection, { method: 'POST', url: '/auth/verify', data });
  return verifyResponseSchema.parse(response.data);
}

export async function revokeToken(connection: Connection): Promise<void> {
  await sendApiRequest(connection, { method: 'POST', url: '/auth/sign-out' });
}

export async function fetchAccount(connection: Connection): Promise<AccountResponse> {
  const response = await sendApiRequest(connection, { method: 'GET', url: '/account' });
  return accountResponseSchema.parse(response.data);
}

export async function deleteRemoteAccount(connection: Connection): Promise<void> {
  await sendApiRequest(connection, { method: 'DELETE', url: '/account' });
}

export async function putSubscription(
  connection: Connection,
  data: PurchaseProof,
): Promise<SyncStatus> {
  const response = await sendApiRequest(connection, { method: 'PUT', url: '/subscription', data });
  return syncStatusSchema.parse(response.data);
}
