import { hash, randomBytes } from 'node:crypto';

import supertest from 'supertest';

import { startServerProcess } from '../../dev/server/startServerProcess';
import { createTemporaryStorage } from '../../dev/server/storage';
import { openDatabase } from '../../server/database/openDatabase';
import { createEmail } from './support/backends';
import { dumpDatabase } from './support/dumpDatabase';
import { startSmtpInbox } from './support/smtpInbox';
import { downloadFile, getOffset, putRange, sendFirstBytes, waitUntil } from './support/uploads';

const bytes = randomBytes(2 ** 20);
const replicas = [];
let storage;
let inbox;

beforeEach(async () => {
  storage = await createTemporaryStorage();
  inbox = await startSmtpInbox();
});
afterEach(async () => {
  await Promise.all(replicas.splice(0).map((replica) => replica.stop('SIGKILL')));
  await Promise.all([inbox.stop(), storage.remove()]);
});

async function startReplica() {
  const replica = await startServerProcess(storage, inbox.url);
  replicas.push(replica);
  return replica;
}

function requestCode(replica, email) {
  return supertest(replica.url).post('/auth/request-code').send({ email });
}

async function createToken(replica) {
  const email = createEmail();
  await requestCode(replica, email);
  const code = inbox.getCode(email);
  return (await supertest(replica.url).post('/auth/verify').send({ email, code })).body.token;
}

function createClient({ url }, token) {
  return { url, token, api: supertest.agent(url).auth(token, { type: 'bearer' }) };
}

it('migrates once when several replicas open an empty database together', async () => {
  const databases = await Promise.all(
    Array.from({ length: 5 }, () => openDatabase(storage.databaseUrl)),
  );
  await Promise.all(databases.map((database) => database.close()));

  expect((await dumpDatabase(storage.databaseUrl)).match(/001-create-tables/g)).toHaveLength(1);
});

it('finishes an upload on a second replica after the first is killed', async () => {
  const [first, second] = await Promise.all([startReplica(), startReplica()]);
  const token = await createToken(first);
  await sendFirstBytes(createClient(first, token), 'take', bytes, 400_000);
  await first.stop('SIGKILL');

  const client = createClient(second, token);
  const offset = await getOffset(client, 'take');
  await putRange(client, 'take', bytes, offset).expect(200);

  expect(offset).toBe(400_000);
  expect(hash('md5', await downloadFile(client, 'take'))).toBe(hash('md5', bytes));
});

it('shares rate limits between replicas', async () => {
  const [first, second] = await Promise.all([startReplica(), startReplica()]);
  const email = createEmail();
  await Promise.all(Array.from({ length: 5 }, () => requestCode(first, email).expect(204)));

  await requestCode(second, email).expect(429);
});

it('finishes an upload in progress on SIGTERM, and then exits with code 0', async () => {
  const replica = await startReplica();
  const upload = await sendFirstBytes(
    createClient(replica, await createToken(replica)),
    'take',
    bytes,
    400,
  );
  let log = '';
  replica.child.stdout.on('data', (data) => (log += data));

  const exitCode = replica.stop('SIGTERM');
  await waitUntil(() => log.includes('shutting down'));
  upload.stream.end(bytes.subarray(400));

  expect([await upload.status, await exitCode]).toEqual([200, 0]);
});
