import { promisify } from 'node:util';

import { json, type Request, type Response } from 'express';
import { z } from 'zod';

import { HttpError } from './HttpError';

const MAX_BODY_BYTES = 64 * 2 ** 10;

/**
 * `safeParse` collects every issue: a large invalid body has millions, which would exhaust the
 * memory. Above this size `z.validate` runs first, and stops at the first issue without naming it.
 */
const MAX_DIAGNOSED_BODY_BYTES = 16 * 2 ** 10;

/** Throws a 400 that describes the first issue. */
export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const { path, message } = result.error.issues[0]!;
  // A message that ends in a full stop is a schema's own sentence for the user.
  const isComplete = path.length === 0 || message.endsWith('.');
  throw new HttpError(400, isComplete ? message : `${path.join('.')}: ${message}`);
}

/** Routes call this after authentication, so a guest cannot make the server parse a large body. */
export async function readJsonBody<Value>(
  schema: z.ZodType<Value>,
  request: Request,
  response: Response,
  maxBytes = MAX_BODY_BYTES,
): Promise<Value> {
  let byteCount = 0;
  const parser = json({
    limit: maxBytes,
    verify(_request, _response, bytes) {
      byteCount = bytes.length;
    },
  });
  await promisify(parser)(request, response);
  const body: unknown = request.body;
  if (body === undefined) {
    throw new HttpError(400, 'The request needs a body with Content-Type application/json.');
  }
  if (byteCount > MAX_DIAGNOSED_BODY_BYTES && !z.validate(schema, body)) {
    throw new HttpError(400, "The request body does not match this route's schema.");
  }
  return parseInput(schema, body);
}
