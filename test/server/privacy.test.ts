import { randomUUID } from 'node:crypto';

import { runMaintenance } from '../../server/maintenance';
import { createEmail, setUpServer } from './support/backends';
import { createDocument, putIdea } from './support/documents';
import { dumpDatabase } from './support/dumpDatabase';
import { putFile } from './support/uploads';

const server = setUpServer('PostgreSQL');
const readDump = () => dumpDatabase(server.storage.databaseUrl);

describe('the database', () => {
  it('holds no code or token in plain text', async () => {
    const user = await server.createUser();
    const code = await server.requestCode(user.email);

    const dump = await readDump();

    expect(dump).toContain(user.email);
    expect(dump).not.toMatch(new RegExp(`\\b${code}\\b|${user.token}`));
  });

  it('holds no row of a deleted account', async () => {
    const user = await server.createUser({ syncActive: true });
    await server.requestCode(user.email);
    await putFile(user, 'take', Buffer.alloc(10));
    await putIdea(user, createDocument({ remoteKeys: ['take'] }));
    await user.api.put('/backup/folders').send({ folders: [{ id: randomUUID(), name: 'Demos' }] });

    await user.api.delete('/account').expect(204);

    expect(await readDump()).not.toMatch(new RegExp(`${user.userId}|${user.email}`));
  });

  it('drops an address whose code was never used', async () => {
    const email = createEmail();
    await server.requestCode(email);
    server.advanceClock({ minutes: 10 });

    await runMaintenance(server.dependencies);

    expect(await readDump()).not.toContain(email);
  });
});

describe('the log', () => {
  it('holds no address, code, token or coordinates', async () => {
    const email = createEmail();
    const code = await server.requestCode(email);
    const { body } = await server.guest.post('/auth/verify').send({ email, code });
    await server.createClient(body.token).get('/weather?lat=48.13&lon=11.57').expect(200);

    const log = server.logLines.join('');

    expect(log).toContain('"path":"/weather"');
    expect(log).not.toMatch(new RegExp(`${email}|\\b${code}\\b|${body.token}|48\\.13|11\\.57`));
  });

  it("omits a failed query's parameters", async () => {
    const user = await server.createUser();
    const error = Object.assign(new Error('query failed'), { parameters: ['{"lat":48.13}'] });
    jest.spyOn(server.database, 'runWithLock').mockRejectedValueOnce(error);

    await putIdea(user, createDocument()).expect(500);

    expect(server.logLines.join('')).toContain('query failed');
    expect(server.logLines.join('')).not.toContain('48.13');
  });
});
