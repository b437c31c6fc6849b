import { errorResponseSchema } from '@/common/api/errors';
import type { HttpClient, HttpRequest, HttpResponse } from '@/src/services/HttpClient';

const DEFAULT_TIMEOUT_MS = 15_000;
/** For a request with a large body in either direction. */
export const TRANSFER_TIMEOUT_MS = 90_000;

/** The server answered with an error status. `message` can be shown to the user. */
class RefusalError extends Error {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {
    // A proxy in front of the API can answer with any body.
    const message = errorResponseSchema.safeParse(body).data?.message;
    super(message ?? 'The server has a problem. Try again later.');
  }
}

/** No response arrived: the phone is offline, or the request timed out or was aborted. */
export class UnreachableError extends Error {
  constructor(cause: unknown) {
    super("The server can't be reached. Check your connection and try again.", { cause });
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): error is RefusalError {
  return error instanceof RefusalError && statuses.includes(error.status);
}

export function isApiError(error: unknown): error is RefusalError | UnreachableError {
  return error instanceof RefusalError || error instanceof UnreachableError;
}

/** Refusals and being offline are part of normal operation, so it logs only other errors. */
export function logApiFailure(error: unknown): void {
  if (!isApiError(error)) console.warn('An API operation failed on the client', error);
}

/** Returns the sentence that tells the user why a request failed. */
export function describeApiError(error: unknown): string {
  return isApiError(error) ? error.message : "That didn't work. Try again.";
}

export type Connection = { httpClient: HttpClient; token?: string; signal?: AbortSignal };

type ApiRequest = Omit<HttpRequest, 'timeoutMs' | 'signal'> & { timeoutMs?: number };

/** Rejects with `RefusalError` or `UnreachableError`. */
export async function sendApiRequest(
  { httpClient, token, signal }: Connection,
  request: ApiRequest,
): Promise<HttpResponse> {
  const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) };
  const response = await httpClient
    .sendRequest({ timeoutMs: DEFAULT_TIMEOUT_MS, ...request, headers, signal })
    .catch((error: unknown) => {
      // The client's error holds the request with its token, which must not reach a log.
      throw new UnreachableError(String(error));
    });
  if (response.status >= 300) throw new RefusalError(response.status, response.data);
  return response;
}
