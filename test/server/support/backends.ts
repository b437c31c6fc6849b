import { randomUUID } from 'node:crypto';

import { add } from 'date-fns/add';
import supertest from 'supertest';

import { createMemoryDatabase } from '../../../dev/server/in-memory/memoryDatabase';
import { createMemoryMediaStore } from '../../../dev/server/in-memory/memoryMediaStore';
import { createStandInDependencies } from '../../../dev/server/standInDependencies';
import { createTemporaryStorage } from '../../../dev/server/storage';
import { setSyncActive } from '../../../dev/server/testLogins';
import { createSession } from '../../../server/accounts/sessions';
import { createApp } from '../../../server/createApp';
import { openDatabase } from '../../../server/database/openDatabase';
import { startHttpServer } from '../../../server/http/startHttpServer';
import { createLogger } from '../../../server/logger';
import { createSmtpMailer } from '../../../server/mail/smtpMailer';
import { createDiskMediaStore } from '../../../server/media/diskMediaStore';
import { startSmtpInbox } from './smtpInbox';

export const BACKENDS = ['PostgreSQL', 'memory'];
export const MAIL_FROM = 'codes@sixteens.test';

export function createEmail() {
  return `${randomUUID()}@example.test`;
}

/** Returns a function that serves `listener` on loopback until the end of the test. */
export function setUpLoopback() {
  const servers = [];
  afterEach(() => Promise.all(servers.splice(0).map((server) => server.stop(0))));
  return async (listener) => {
    const server = await startHttpServer(listener, { port: 0, host: '127.0.0.1' });
    servers.push(server);
    return `http://127.0.0.1:${server.port}`;
  };
}

/** Gives each test of the block a new app on the block's storage and SMTP server. */
export function setUpServer(backend) {
  const serveOnLoopback = setUpLoopback();
  let now;
  const server = {
    getNow: () => now,
    advanceClock(duration) {
      now = add(now, duration);
    },
    /** Starts another app on the same storage, and directs `guest` and new users to it. */
    async restartApp({ settings, ...overrides } = {}) {
      const standIns = createStandInDependencies();
      server.dependencies = {
        ...standIns,
        settings: { ...standIns.settings, ...settings },
        database: server.database,
        mediaStore: server.mediaStore,
        mailer: createSmtpMailer(server.inbox.url, MAIL_FROM),
        logger: createLogger('info', { write: (line) => server.logLines.push(line) }),
        getNow: server.getNow,
        ...overrides,
      };
      server.url = await serveOnLoopback(createApp(server.dependencies));
      server.guest = supertest(server.url);
    },
    createClient: (token) => supertest.agent(server.url).auth(token, { type: 'bearer' }),
    async createUser({ email = createEmail(), syncActive = false } = {}) {
      const { token, userId } = await createSession(server.dependencies, email);
      if (syncActive) await setSyncActive(server.dependencies, email, true);
      return { email, token, userId, url: server.url, api: server.createClient(token) };
    },
    async requestCode(email) {
      await server.guest.post('/auth/request-code').send({ email }).expect(204);
      return server.inbox.getCode(email);
    },
  };

  beforeAll(async () => {
    server.inbox = await startSmtpInbox();
    if (backend === 'memory') {
      server.database = createMemoryDatabase();
      server.mediaStore = createMemoryMediaStore();
    } else {
      server.storage = await createTemporaryStorage();
      server.database = await openDatabase(server.storage.databaseUrl);
      server.mediaStore = createDiskMediaStore(server.storage.mediaDirectory);
    }
  });
  beforeEach(() => {
    now = new Date();
    server.logLines = [];
    return server.restartApp();
  });
  afterAll(async () => {
    await server.inbox.stop();
    await server.database.close?.();
    await server.storage?.remove();
  });
  return server;
}
