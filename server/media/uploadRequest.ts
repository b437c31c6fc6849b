import { parse as parseContentRange } from 'content-range';
import type { Request } from 'express';
import { z } from 'zod';

import { MAX_MEDIA_BYTES, MD5_HEADER } from '../../common/api/media';
import { HttpError } from '../http/HttpError';
import { parseInput } from '../http/parseInput';

/** `bodyBytes` and `totalBytes` are null for a whole file in chunked transfer encoding. */
type UploadRange = { start: number; bodyBytes: number | null; totalBytes: number | null };

export type UploadRequest = UploadRange & { md5: string | null; body: AsyncIterable<Uint8Array> };

const md5Schema = z.union(
  [
    z.hash('md5').transform((hex) => hex.toLowerCase()),
    z
      .hash('md5', { enc: 'base64' })
      .transform((text) => Buffer.from(text, 'base64').toString('hex')),
  ],
  'Content-MD5 must be an MD5 digest in hex or base64.',
);

function parseUploadRange(request: Request): UploadRange {
  const lengthHeader = request.get('Content-Length');
  const contentLength = lengthHeader === undefined ? null : Number(lengthHeader);
  const rangeHeader = request.get('Content-Range');
  if (rangeHeader === undefined) {
    return { start: 0, bodyBytes: contentLength, totalBytes: contentLength };
  }

  const { unit, start = null, end = null, size = null } = parseContentRange(rangeHeader) ?? {};
  if (unit !== 'bytes' || start === null || end === null || size === null) {
    throw new HttpError(400, 'Content-Range must have the form "bytes START-END/TOTAL".');
  }
  if (start > end || end >= size) {
    throw new HttpError(400, `Content-Range (${rangeHeader}) must satisfy START <= END < TOTAL.`);
  }
  const bodyBytes = end - start + 1;
  if (contentLength !== null && contentLength !== bodyBytes) throw createLengthError(bodyBytes);
  return { start, bodyBytes, totalBytes: size };
}

function createLengthError(expectedBytes: number): HttpError {
  return new HttpError(400, `The body must have the ${expectedBytes} bytes of its Content-Range.`);
}

function checkFileSize(byteCount: number): void {
  if (byteCount === 0) throw new HttpError(400, "An empty file can't be uploaded.");
  if (byteCount > MAX_MEDIA_BYTES) {
    throw new HttpError(413, `Files over ${MAX_MEDIA_BYTES / 2 ** 30} GB can't be uploaded.`);
  }
}

async function* readBody(request: Request, expectedBytes: number | null): AsyncGenerator<Buffer> {
  let byteCount = 0;
  // The connection stays open after an error, so that the client receives the response.
  for await (const chunk of request.iterator({ destroyOnReturn: false })) {
    byteCount += chunk.length;
    if (expectedBytes !== null && byteCount > expectedBytes) throw createLengthError(expectedBytes);
    checkFileSize(byteCount);
    yield chunk;
  }
  if (expectedBytes !== null && byteCount < expectedBytes) throw createLengthError(expectedBytes);
  checkFileSize(byteCount);
}

/** Validates the headers. The body is validated against them while it is read. */
export function parseUploadRequest(request: Request): UploadRequest {
  const range = parseUploadRange(request);
  if (range.totalBytes !== null) checkFileSize(range.totalBytes);
  const md5 = parseInput(md5Schema.optional(), request.get(MD5_HEADER)) ?? null;
  return { ...range, md5, body: readBody(request, range.bodyBytes) };
}
