import { type ChildProcess, spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { Storage } from './storage';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

export type ServerProcess = {
  url: string;
  child: ChildProcess;
  /** Resolves to the exit code, or null if the signal killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

/** Runs the production entry point on a free port, and resolves once it listens. */
export async function startServerProcess(
  storage: Storage,
  smtpUrl: string,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    cwd: PROJECT_DIRECTORY,
    env: {
      NODE_ENV: 'production',
      DATABASE_URL: storage.databaseUrl,
      MEDIA_DIRECTORY: storage.mediaDirectory,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'codes@sixteens.test',
      PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = new Promise<number | null>((resolve) => child.once('exit', resolve));
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).once('line', (line) => resolve(JSON.parse(line).port));
    child.once('exit', (code) => reject(new Error(`the server exited with code ${code}`)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    child,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
