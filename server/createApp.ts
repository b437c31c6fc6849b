import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { pinoHttp, type StdSerializedResults } from 'pino-http';

import { COLLECTION_PATHS } from '../common/api/ideas';
import { createAccountRouter } from './accounts/accountRouter';
import { createDeletionPageRouter } from './deletion-page/deletionPageRouter';
import type { Dependencies } from './Dependencies';
import { handleError } from './http/handleError';
import { HttpError } from './http/HttpError';
import { createRateLimiters } from './http/rateLimiters';
import { createFolderRouter } from './ideas/folderRouter';
import { createIdeaRouter } from './ideas/ideaRouter';
import { serializeError } from './logger';
import { createMediaRouter } from './media/mediaRouter';
import { createRhymeRouter } from './rhymes/rhymeRouter';
import { createSubscriptionRouter } from './subscriptions/subscriptionRouter';
import { createWeatherRouter } from './weather/weatherRouter';

/** Omits headers, which hold the token, and the query, which holds coordinates and lyrics. */
function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    serializers: {
      req: ({ id, method, url }: StdSerializedResults['req']) => ({
        id,
        method,
        path: url.split('?')[0],
      }),
      res: ({ statusCode }: StdSerializedResults['res']) => ({ statusCode }),
      err: ({ raw }: StdSerializedResults['err']) => serializeError(raw),
    },
    // `prepareErrorResponse` logs the cause of a 5xx, so this line needs no synthetic error.
    customErrorObject: (_request, _response, _error, { res, responseTime }) => ({
      res,
      responseTime,
    }),
  });
}

export function createApp(dependencies: Dependencies): Express {
  const context = { ...dependencies, rateLimiters: createRateLimiters(dependencies) };
  const app = express();
  app.set('trust proxy', context.settings.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger));
  // TLS ends at the proxy. Upgrading requests would break the web page's forms without one.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    await context.database.checkConnection().catch((cause: unknown) => {
      throw new HttpError(503, 'The database does not answer.', { cause });
    });
    response.json({ status: 'ok' });
  });
  app.use(createAccountRouter(context));
  app.use(createDeletionPageRouter(context));
  app.use(COLLECTION_PATHS.sync, createIdeaRouter(context, 'sync'));
  app.use(COLLECTION_PATHS.backup, createIdeaRouter(context, 'backup'));
  app.use('/backup/folders', createFolderRouter(context));
  app.use('/media', createMediaRouter(context));
  app.use('/subscription', createSubscriptionRouter(context));
  app.use('/weather', createWeatherRouter(context));
  app.use('/rhymes', createRhymeRouter());

  app.use(() => {
    throw new HttpError(404, 'This route does not exist.');
  });
  app.use(handleError);
  return app;
}
