import { type DestinationStream, type Level, type Logger, pino } from 'pino';

/** Omits every other property, because a database error carries its query's parameters. */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack, cause } = error;
  return { name, message, stack, cause: cause === undefined ? undefined : serializeError(cause) };
}

export function createLogger(level: Level | 'silent', destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
