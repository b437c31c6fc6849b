import { parseArgs } from 'node:util';

import { Client } from 'pg';

import { runExpoCli } from './expoCli';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';
const DATABASE_TIMEOUT_MS = 2000;

async function checkDatabase(): Promise<void> {
  try {
    const client = new Client({
      connectionString: process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    });
    await client.connect();
    await client.end();
  } catch (error) {
    console.log(
      `PostgreSQL at DATABASE_URL does not answer, so the app runs as a guest (${error})`,
    );
  }
}

async function main(): Promise<void> {
  const { port } = parseArgs({ options: { port: { type: 'string', default: '8081' } } }).values;
  await checkDatabase();
  console.log(`Preview: http://localhost:${port} (docs/testing.md lists its scenarios)`);
  process.exitCode = await runExpoCli(['start', '--dev-client', '--port', port]);
}

void main();
