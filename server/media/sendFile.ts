import { pipeline } from 'node:stream/promises';

import type { Request, Response } from 'express';

import { HttpError } from '../http/HttpError';
import type { MediaRecord } from '../Repositories';
import type { ByteRange, MediaStore } from './MediaStore';
import { checkStoredSize } from './uploadStatus';

function getEntityTag(file: MediaRecord): string {
  return `"${file.md5}"`;
}

export function createFileHeaders(file: MediaRecord): Record<string, string> {
  return {
    'Content-Type': 'application/octet-stream',
    'Accept-Ranges': 'bytes',
    ETag: getEntityTag(file),
  };
}

/** Returns null where HTTP lets a server ignore `Range`: malformed, multiple or outdated ranges. */
function getRequestedRange(request: Request, file: MediaRecord): ByteRange | null {
  const expectedTag = request.get('If-Range');
  if (expectedTag !== undefined && expectedTag !== getEntityTag(file)) return null;

  const ranges = request.range(file.byteCount, { combine: true });
  if (ranges === -1) {
    throw new HttpError(416, `Range is outside the file's ${file.byteCount} bytes.`, {
      headers: { 'Content-Range': `bytes */${file.byteCount}` },
    });
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
    ? ranges[0]!
    : null;
}

export async function sendFile(
  mediaStore: MediaStore,
  file: MediaRecord,
  request: Request,
  response: Response,
): Promise<void> {
  await checkStoredSize(mediaStore, file);
  const requestedRange = getRequestedRange(request, file);
  const { start, end } = requestedRange ?? { start: 0, end: file.byteCount - 1 };
  const stream = await mediaStore.openFile(file, { start, end });

  response.set(createFileHeaders(file)).set('Content-Length', String(end - start + 1));
  if (requestedRange) {
    response.status(206).set('Content-Range', `bytes ${start}-${end}/${file.byteCount}`);
  }
  await pipeline(stream, response);
}
