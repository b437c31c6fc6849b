import { parseArgs } from 'node:util';

import { startDevServer, type DevServer } from '@/dev/server/startDevServer';
import { DatabaseUnavailableError } from '@/dev/server/storage';

import { runExpoCli } from './expoCli';

/** Returns null if PostgreSQL does not answer. */
async function startApi(port: number): Promise<DevServer | null> {
  try {
    const api = await startDevServer(port);
    console.log(`API: ${api.url} (sign-in codes are printed here)`);
    return api;
  } catch (error) {
    if (!(error instanceof DatabaseUnavailableError)) throw error;
    console.log(`${error.message}, so the app runs as a guest`);
    return null;
  }
}

async function main(): Promise<void> {
  const { port, 'api-port': apiPort } = parseArgs({
    options: {
      port: { type: 'string', default: '8081' },
      'api-port': { type: 'string', default: '3000' },
    },
  }).values;
  const api = await startApi(Number(apiPort));
  if (api) process.env.EXPO_PUBLIC_API_URL ??= api.url;
  console.log(`Preview: http://localhost:${port} (docs/testing.md lists its scenarios)`);
  process.exitCode = await runExpoCli(['start', '--dev-client', '--port', port]);
  await api?.stop();
}

void main();
