import { ConnectionError } from 'sequelize';

/** The message of pg's error for `query_timeout`, which has no class or code of its own. */
const QUERY_TIMEOUT_MESSAGE = 'Query read timeout';

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  return error instanceof Error && error.message === QUERY_TIMEOUT_MESSAGE;
}
