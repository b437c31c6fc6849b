import express, { type RequestHandler } from 'express';

import { createApp } from '../../../server/createApp';
import type { Dependencies } from '../../../server/Dependencies';
import { startHttpServer } from '../../../server/http/startHttpServer';
import { createSyncInactiveError } from '../../../server/subscriptions/syncStatus';
import { createStandInDependencies } from '../standInDependencies';
import { StandInMailer } from '../StandInMailer';
import { setSyncActive } from '../testLogins';
import { createMemoryDatabase } from './memoryDatabase';
import { createMemoryMediaStore } from './memoryMediaStore';

/** A test may change these at any time. They apply to every route. */
type Switches = {
  /** Delays each request. It uses the global timer, so Jest's fake timers control it. */
  delayMs: number;
  /** Resets each connection, so the client sees a network error. */
  isOffline: boolean;
  /** Answers each request with the 403 of an inactive subscription. */
  isForbidden: boolean;
};

export type MemoryServer = {
  url: string;
  switches: Switches;
  /** `METHOD /path?query` of every request, including those that a switch refused. */
  requests: string[];
  dependencies: Dependencies;
  getCode(email: string): string | null;
  setSyncActive(email: string, isActive: boolean): Promise<void>;
  stop(): Promise<void>;
};

function createSwitchHandler(switches: Switches, requests: string[]): RequestHandler {
  return (request, response, next) => {
    requests.push(`${request.method} ${request.url}`);
    if (switches.isOffline) {
      request.socket.destroy();
    } else if (switches.isForbidden) {
      const { status, message } = createSyncInactiveError();
      response.status(status).json({ message });
    } else if (switches.delayMs > 0) {
      setTimeout(next, switches.delayMs);
    } else {
      next();
    }
  };
}

/** Serves the real app on loopback, without PostgreSQL or a disk. */
export async function startMemoryServer(
  overrides: Partial<Dependencies> = {},
): Promise<MemoryServer> {
  const mailer = new StandInMailer();
  const dependencies = {
    ...createStandInDependencies(),
    database: createMemoryDatabase(),
    mediaStore: createMemoryMediaStore(),
    mailer,
    ...overrides,
  };
  const switches = { delayMs: 0, isOffline: false, isForbidden: false };
  const requests: string[] = [];
  const app = express().use(createSwitchHandler(switches, requests), createApp(dependencies));
  const server = await startHttpServer(app, { port: 0, host: '127.0.0.1' });
  return {
    url: `http://127.0.0.1:${server.port}`,
    switches,
    requests,
    dependencies,
    getCode: (email) => mailer.getCode(email),
    setSyncActive: (email, isActive) => setSyncActive(dependencies, email, isActive),
    stop: () => server.stop(0),
  };
}
