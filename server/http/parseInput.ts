import { promisify } from 'node:util';

import { json, type Request, type Response } from 'express';
import type { z } from 'zod';

import { HttpError } from './HttpError';

const MAX_BODY_BYTES = 64 * 2 ** 10;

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
export async function readJsonBody(
  request: Request,
  response: Response,
  maxBytes = MAX_BODY_BYTES,
): Promise<unknown> {
  await promisify(json({ limit: maxBytes }))(request, response);
  if (request.body === undefined) {
    throw new HttpError(400, 'The request needs a body with Content-Type application/json.');
  }
  return request.body;
}
