import { type NextFunction, type Request, type Response, Router } from 'express';

import { remoteKeySchema } from '../../common/api/media';
import { requireSession } from '../accounts/sessions';
import type { Context } from '../Context';
import { HttpError } from '../http/HttpError';
import { parseInput } from '../http/parseInput';
import { MissingFileError } from './MediaStore';
import { receiveUpload } from './receiveUpload';
import { createFileHeaders, sendFile } from './sendFile';
import { createSupersededError } from './uploadRecords';
import { parseUploadRequest } from './uploadRequest';
import { createUploadHeaders, findMedia, getUploadStatus, type MediaKey } from './uploadStatus';

function createNotFoundError(): HttpError {
  return new HttpError(404, "This file isn't in the cloud.");
}

function handleMissingFile(
  error: unknown,
  request: Request,
  _response: Response,
  next: NextFunction,
): void {
  if (!(error instanceof MissingFileError)) return next(error);
  // Frequent warnings mean that the replicas do not share MEDIA_DIRECTORY.
  request.log.warn({ err: error }, 'media record has no file');
  next(request.method === 'PUT' ? createSupersededError() : createNotFoundError());
}

export function createMediaRouter(context: Context): Router {
  const { database, mediaStore } = context;
  const router = Router();

  async function authorizeMedia(request: Request): Promise<MediaKey> {
    const { userId } = await requireSession(context, request);
    return { userId, remoteKey: parseInput(remoteKeySchema, request.params.remoteKey) };
  }

  router.head('/:remoteKey', async (request, response) => {
    const { file, upload } = await findMedia(database.media, await authorizeMedia(request));
    const record = upload ?? file;
    if (!record) throw createNotFoundError();
    const status = await getUploadStatus(mediaStore, record);
    if (record.isComplete) response.set(createFileHeaders(record));
    response.set(createUploadHeaders(status)).set('Content-Length', String(status.receivedBytes));
    response.end();
  });

  router.get('/:remoteKey', async (request, response) => {
    const { file } = await findMedia(database.media, await authorizeMedia(request));
    if (!file) throw createNotFoundError();
    await sendFile(mediaStore, file, request, response);
  });

  router.put('/:remoteKey', async (request, response) => {
    const key = await authorizeMedia(request);
    const status = await receiveUpload(context, key, parseUploadRequest(request));
    response.status(status.receivedBytes === status.totalBytes ? 200 : 202);
    response.set(createUploadHeaders(status)).json(status);
  });

  return router.use(handleMissingFile);
}
