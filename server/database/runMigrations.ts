import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';
import { Umzug, type UmzugStorage } from 'umzug';

import { CREATE_TABLES } from './migrations/001-create-tables';

/** Append only. The previous release keeps serving while a migration runs. */
const MIGRATIONS = [{ name: '001-create-tables', sql: CREATE_TABLES }];

/** Unlike umzug's SequelizeStorage, this commits a migration and its log entry together. */
function createStorage(sequelize: Sequelize, transaction: Transaction): UmzugStorage {
  const runQuery = (sql: string, bind?: string[]): Promise<{ name: string }[]> =>
    sequelize.query<{ name: string }>(sql, { bind, transaction, type: QueryTypes.SELECT });
  return {
    async executed() {
      await runQuery('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
      return (await runQuery('SELECT name FROM migrations')).map(({ name }) => name);
    },
    async logMigration({ name }) {
      await runQuery('INSERT INTO migrations VALUES ($1)', [name]);
    },
    async unlogMigration({ name }) {
      await runQuery('DELETE FROM migrations WHERE name = $1', [name]);
    },
  };
}

export async function runMigrations(sequelize: Sequelize, transaction: Transaction): Promise<void> {
  const migrations = MIGRATIONS.map(({ name, sql }) => ({
    name,
    up: () => sequelize.query(sql, { transaction }),
  }));
  const storage = createStorage(sequelize, transaction);
  await new Umzug({ migrations, storage, logger: undefined }).up();
}
