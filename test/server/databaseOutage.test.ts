import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { openDatabase } from '../../server/database/openDatabase';
import { createEmail, setUpServer } from './support/backends';

const QUERY_TIMEOUT_MS = 3000;

const server = setUpServer('PostgreSQL');
let proxy;
let database;

/** Forwards connections to the database, so that a test can interrupt only its own. */
async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  const listener = createServer((socket) => {
    sockets.push(socket);
    pipeline(socket, connect(target), socket, () => socket.destroy());
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${listener.address().port}`;
  return {
    url: url.href,
    stallConnections: () => sockets.forEach((socket) => socket.unpipe()),
    stop() {
      listener.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

beforeEach(async () => {
  proxy = await startDatabaseProxy(server.storage.databaseUrl);
  database = await openDatabase(proxy.url, QUERY_TIMEOUT_MS);
  await server.restartApp({ database });
});
afterEach(async () => {
  proxy.stop();
  await database.close();
});

it('answers 503 while the database refuses connections', async () => {
  proxy.stop();

  await server.guest.post('/auth/request-code').send({ email: createEmail() }).expect(503);
});

it('replaces a connection that stops answering', async () => {
  await server.guest.get('/health').expect(200);
  proxy.stallConnections();

  await server.createClient('token').get('/account').expect(503);

  await server.guest.get('/health').expect(200);
});
