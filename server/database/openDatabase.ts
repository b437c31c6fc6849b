import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { Sequelize, type Transaction } from 'sequelize';

import type { Database } from '../Dependencies';
import type { Repositories } from '../Repositories';
import { createAccountRepositories } from './accountRepositories';
import { createLibraryRepositories } from './libraryRepositories';
import { defineModels } from './models';
import { runMigrations } from './runMigrations';

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 5000;
/** Without it, a database that stops answering holds every pooled connection until TCP times out. */
const QUERY_TIMEOUT_MS = 12_000;

type PostgresDatabase = Database & { close(): Promise<void> };

function runLockedTransaction<Result>(
  sequelize: Sequelize,
  lockName: string,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return sequelize.transaction(async (transaction) => {
    await sequelize.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', {
      bind: [lockName],
      transaction,
    });
    return work(transaction);
  });
}

function createSequelize(databaseUrl: string, queryTimeoutMs?: number): Sequelize {
  return new Sequelize(databaseUrl, {
    logging: false,
    pool: { max: MAX_CONNECTION_COUNT },
    dialectOptions: {
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: queryTimeoutMs,
    },
    define: { freezeTableName: true, timestamps: false, underscored: true },
  });
}

/** Has no query timeout: of replicas that start together, one migrates and the others wait. */
async function migrateDatabase(databaseUrl: string): Promise<void> {
  const sequelize = createSequelize(databaseUrl);
  try {
    await runLockedTransaction(sequelize, 'migrations', (transaction) =>
      runMigrations(sequelize, transaction),
    );
  } catch (cause) {
    throw new Error(`The database at DATABASE_URL cannot be opened: ${cause}`, { cause });
  } finally {
    await sequelize.close();
  }
}

/** Migrates and connects. */
export async function openDatabase(
  databaseUrl: string,
  queryTimeoutMs = QUERY_TIMEOUT_MS,
): Promise<PostgresDatabase> {
  await migrateDatabase(databaseUrl);
  const sequelize = createSequelize(databaseUrl, queryTimeoutMs);
  const models = defineModels(sequelize);
  const createRepositories = (transaction?: Transaction): Repositories => ({
    ...createAccountRepositories(models, transaction),
    ...createLibraryRepositories(sequelize, models, transaction),
  });
  return {
    ...createRepositories(),
    runWithLock: (lockName, work) =>
      runLockedTransaction(sequelize, lockName, (transaction) =>
        work(createRepositories(transaction)),
      ),
    createRateLimiter: ({ name, requestCount, windowSec }) =>
      new RateLimiterPostgres({
        storeClient: sequelize,
        storeType: 'sequelize',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: requestCount,
        duration: windowSec,
      }),
    checkConnection: () => sequelize.authenticate(),
    close: () => sequelize.close(),
  };
}
