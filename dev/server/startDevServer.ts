import path from 'node:path';

import cors from 'cors';
import express, { type Express } from 'express';

import { createApp } from '../../server/createApp';
import { openDatabase } from '../../server/database/openDatabase';
import type { Dependencies } from '../../server/Dependencies';
import { startHttpServer } from '../../server/http/startHttpServer';
import { runMaintenance } from '../../server/maintenance';
import { createDiskMediaStore } from '../../server/media/diskMediaStore';
import { createStandInDependencies } from './standInDependencies';
import { StandInMailer } from './StandInMailer';
import { createTemporaryStorage, ensureDatabase, type Storage } from './storage';
import { setSyncActive, SUBSCRIBER_EMAIL } from './testLogins';

const DEV_DATABASE_NAME = 'sixteens_dev';
const DEV_MEDIA_DIRECTORY = path.join(__dirname, '../../build/dev-media');

export type DevServer = { url: string; stop(): Promise<void> };

function createDevApp(dependencies: Dependencies, mailer: StandInMailer): Express {
  const app = express();
  // For Playwright. It precedes CORS, so no web page can read a code.
  app.get('/dev/codes/:email', (request, response) => {
    response.json({ code: mailer.getCode(request.params.email) });
  });
  app.use(cors({ exposedHeaders: '*', maxAge: 600 }));
  return app.use(createApp(dependencies));
}

async function startServer(storage: Storage, port: number): Promise<DevServer> {
  const database = await openDatabase(storage.databaseUrl);
  try {
    const mailer = new StandInMailer(console.log);
    const mediaStore = createDiskMediaStore(storage.mediaDirectory);
    const dependencies = { ...createStandInDependencies(), database, mediaStore, mailer };
    await runMaintenance(dependencies);
    await setSyncActive(dependencies, SUBSCRIBER_EMAIL, true);
    const server = await startHttpServer(createDevApp(dependencies, mailer), { port });
    return {
      url: `http://localhost:${server.port}`,
      async stop() {
        await server.stop(0);
        await database.close();
      },
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Keeps its data between runs. Rejects with `DatabaseUnavailableError` without PostgreSQL. */
export async function startDevServer(port: number): Promise<DevServer> {
  const databaseUrl = await ensureDatabase(DEV_DATABASE_NAME);
  return startServer({ databaseUrl, mediaDirectory: DEV_MEDIA_DIRECTORY }, port);
}

/** For end-to-end tests: starts empty, and `stop` deletes its data. Port 0 picks a free port. */
export async function startTemporaryDevServer(port = 0): Promise<DevServer> {
  const storage = await createTemporaryStorage();
  const server = await startServer(storage, port).catch(async (error: unknown) => {
    await storage.remove();
    throw error;
  });
  return { url: server.url, stop: () => server.stop().then(storage.remove) };
}
