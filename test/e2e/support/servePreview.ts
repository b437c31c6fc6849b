import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';

import sirv from 'sirv';

import { runExpoCli } from '@/dev/scripts/expoCli';

/**
 * Playwright's global setup: exports the preview, serves it on a free loopback port, and passes
 * the address to the workers as `PREVIEW_URL`. Returns the teardown.
 */
export default async function servePreview(): Promise<() => Promise<void>> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'sixteens-preview-'));
  const exitCode = await runExpoCli([
    'export',
    '--platform',
    'web',
    // Without minification, the export is faster and stack traces are readable.
    '--no-minify',
    `--max-workers=${availableParallelism()}`,
    '--output-dir',
    outputDirectory,
  ]);
  if (exitCode !== 0) throw new Error(`expo export failed with exit code ${exitCode}`);

  const server = createServer(sirv(outputDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return async () => {
    server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
