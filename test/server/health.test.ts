import { openDatabase } from '../../server/database/openDatabase';
import { setUpServer } from './support/backends';

const server = setUpServer('PostgreSQL');

it('answers 200 while the database answers', async () => {
  await server.guest.get('/health').expect(200, { status: 'ok' });
});

it('answers 503 without a database connection', async () => {
  const database = await openDatabase(server.storage.databaseUrl);
  await server.restartApp({ database });
  await database.close();

  await server.guest.get('/health').expect(503);
});
