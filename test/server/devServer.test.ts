import supertest from 'supertest';

import { createStandInProof } from '../../dev/server/standInProof';
import { startTemporaryDevServer } from '../../dev/server/startDevServer';
import { SUBSCRIBER_EMAIL } from '../../dev/server/testLogins';
import { createEmail } from './support/backends';

const printLine = jest.spyOn(console, 'log').mockImplementation();
let server;
beforeAll(async () => {
  server = await startTemporaryDevServer();
});
afterAll(() => server.stop());

async function signIn(email) {
  const guest = supertest(server.url);
  await guest.post('/auth/request-code').send({ email });
  const { code } = (await guest.get(`/dev/codes/${email}`)).body;
  const { token } = (await guest.post('/auth/verify').send({ email, code }).expect(200)).body;
  return { code, api: supertest.agent(server.url).auth(token, { type: 'bearer' }) };
}

it('prints the code', async () => {
  const { code } = await signIn('artist@sixteens.test');

  expect(printLine).toHaveBeenCalledWith(`Code for artist@sixteens.test: ${code}`);
});

it('gives the subscriber login Cloud Sync', async () => {
  const { api } = await signIn(SUBSCRIBER_EMAIL);

  await api.get('/ideas').expect(200);
});

it('accepts a stand-in purchase', async () => {
  const { api } = await signIn(createEmail());
  const proof = createStandInProof({ purchaseId: '1', expiresAt: new Date('2999-01-01') });

  await api.put('/subscription').send(proof).expect(200);
});

it('lets the preview send an upload from its own origin', async () => {
  await supertest(server.url)
    .options('/media/take')
    .set({ Origin: 'http://localhost:8081', 'Access-Control-Request-Headers': 'content-range' })
    .expect('Access-Control-Allow-Origin', '*')
    .expect('Access-Control-Allow-Headers', 'content-range');
});
