import { request } from 'node:http';
import { setImmediate } from 'node:timers/promises';

import { startMemoryServer } from './startMemoryServer';

// These tests run in the app's Jest environment with fake timers, as acceptance tests do.
const email = 'artist@sixteens.test';
let server;
beforeEach(async () => {
  jest.useFakeTimers();
  server = await startMemoryServer();
});
afterEach(() => server.stop());

function sendRequest(method, path, body, token) {
  const headers = { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` };
  return new Promise((resolve, reject) => {
    request(server.url + path, { method, headers }, async (response) => {
      resolve({ status: response.statusCode, text: (await response.toArray()).join('') });
    })
      .on('error', reject)
      .end(JSON.stringify(body));
  });
}

async function createToken() {
  await sendRequest('POST', '/auth/request-code', { email });
  const { text } = await sendRequest('POST', '/auth/verify', {
    email,
    code: server.getCode(email),
  });
  return JSON.parse(text).token;
}

it('stores and returns a file', async () => {
  const token = await createToken();
  await sendRequest('PUT', '/media/take', [1, 6], token);

  expect(await sendRequest('GET', '/media/take', undefined, token)).toEqual({
    status: 200,
    text: '[1,6]',
  });
});

it('turns Cloud Sync on for an address', async () => {
  await server.setSyncActive(email, true);

  expect((await sendRequest('GET', '/ideas', undefined, await createToken())).status).toBe(200);
});

it('breaks the connection while offline', async () => {
  server.switches.isOffline = true;

  await expect(sendRequest('GET', '/health')).rejects.toMatchObject({ code: 'ECONNRESET' });
});

it('answers 403 while forbidden', async () => {
  server.switches.isForbidden = true;

  expect((await sendRequest('GET', '/health')).status).toBe(403);
});

it('handles a request only after delayMs', async () => {
  const checkConnection = jest.spyOn(server.dependencies.database, 'checkConnection');
  server.switches.delayMs = 5000;
  const response = sendRequest('GET', '/health');
  while (server.requests.length === 0) await setImmediate();

  await jest.advanceTimersByTimeAsync(4999);
  expect(checkConnection).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect((await response).status).toBe(200);
});
