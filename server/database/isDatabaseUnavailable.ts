/** Matched by name, so that the in-memory server does not load Sequelize. */
const CONNECTION_ERROR_NAME = /^Sequelize(Connection|Host)/;

/** The message of pg's error for `query_timeout`, which has no class or code of its own. */
const QUERY_TIMEOUT_MESSAGE = 'Query read timeout';

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return CONNECTION_ERROR_NAME.test(error.name) || error.message === QUERY_TIMEOUT_MESSAGE;
}
