import type { Runtime } from '@/src/state/runtime';
import { hasStatus, type Connection } from '@/src/sync/apiRequest';

const TOKEN_KEY = 'session-token';

export async function readToken({ services }: Runtime): Promise<string | undefined> {
  return (await services.secureStore.getItem(TOKEN_KEY)) ?? undefined;
}

export function saveToken({ services }: Runtime, token: string): Promise<void> {
  return services.secureStore.setItem(TOKEN_KEY, token);
}

export function removeToken({ services }: Runtime): Promise<void> {
  return services.secureStore.removeItem(TOKEN_KEY);
}

/** Null for a guest. */
export function getUserId(runtime: Runtime): string | null {
  return runtime.accountStore.getState().account?.userId ?? null;
}

async function expireSession(runtime: Runtime, refusedToken: string | undefined): Promise<void> {
  // The user can have signed in again while the refused request was under way.
  if ((await readToken(runtime)) !== refusedToken) return;
  const { account } = runtime.accountStore.getState();
  if (!account) return;
  runtime.accountStore.setState({ account: null, expiredEmail: account.email });
  await removeToken(runtime);
}

/** Runs requests with the stored token. A 401 signs the user out, and still rejects. */
export async function runWithSession<Result>(
  runtime: Runtime,
  sendRequests: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const token = await readToken(runtime);
  try {
    return await sendRequests({ httpClient: runtime.services.httpClient, token });
  } catch (error) {
    if (hasStatus(error, 401)) await expireSession(runtime, token);
    throw error;
  }
}

/** Stops asking the user to sign in again. */
export function dismissExpiredSession(runtime: Runtime): void {
  runtime.accountStore.setState({ expiredEmail: null });
}
