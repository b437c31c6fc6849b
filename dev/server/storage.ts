import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';
const CONNECTION_TIMEOUT_MS = 5000;

export class DatabaseUnavailableError extends Error {}

function getAdminUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

/** Runs `sql` on the database at DATABASE_URL and returns the row count. */
async function runAdminQuery(sql: string, values: string[] = []): Promise<number> {
  const client = new Client({
    connectionString: getAdminUrl(),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: unknown) => {
    throw new DatabaseUnavailableError(`PostgreSQL at DATABASE_URL does not answer (${error})`);
  });
  try {
    return (await client.query(sql, values)).rows.length;
  } finally {
    await client.end();
  }
}

export async function checkDatabaseServer(): Promise<void> {
  await runAdminQuery('SELECT 1');
}

/** Creates database `name` on the server at DATABASE_URL unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const rowCount = await runAdminQuery('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) await runAdminQuery(`CREATE DATABASE ${escapeIdentifier(name)}`);
  const url = new URL(getAdminUrl());
  url.pathname = name;
  return url.href;
}

export type Storage = { databaseUrl: string; mediaDirectory: string };
type TemporaryStorage = Storage & { remove(): Promise<void> };

export async function createTemporaryStorage(): Promise<TemporaryStorage> {
  const databaseName = `sixteens_temporary_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'sixteens-media-'));
  return {
    databaseUrl,
    mediaDirectory,
    async remove() {
      await runAdminQuery(`DROP DATABASE ${escapeIdentifier(databaseName)} WITH (FORCE)`);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
