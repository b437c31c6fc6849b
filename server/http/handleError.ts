import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';

import type { ErrorResponse } from '../../common/api/errors';
import { isDatabaseUnavailable } from '../database/isDatabaseUnavailable';
import { HttpError } from './HttpError';

/** What Express and its body parsers throw for a bad request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  type: z.string().optional(),
  limit: z.number().optional(),
});

function convertError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (isDatabaseUnavailable(error)) {
    return new HttpError(503, "The server isn't available right now. Try again later.");
  }

  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) return new HttpError(500, 'Something went wrong on our side. Try again later.');
  switch (clientError.type) {
    case 'entity.too.large':
      return new HttpError(413, `The request body exceeds ${clientError.limit} bytes.`);
    case 'entity.parse.failed':
      return new HttpError(400, 'The request body is not a valid JSON object.');
    default:
      return new HttpError(clientError.status, 'The request URL or body cannot be decoded.');
  }
}

/** Sets the status and headers for `error`, logs a server fault, and returns the body to send. */
export function prepareErrorResponse(error: unknown, response: Response): ErrorResponse {
  const { status, message, options } = convertError(error);
  if (status >= 500) response.log.error({ err: error }, 'request failed');
  response.status(status).set(options.headers ?? {});
  return { message, ...options.details };
}

/** Express recognises an error handler by its four parameters. */
export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  _next: NextFunction,
): void {
  if (response.headersSent || request.socket.destroyed) {
    request.log.info({ err: error }, 'transfer interrupted');
    response.destroy();
    return;
  }
  // Some clients read the response only after they have sent the whole body.
  request.resume();
  response.json(prepareErrorResponse(error, response));
}
