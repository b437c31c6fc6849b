import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const DEV_DIRECTORY = path.dirname(__dirname);

/** Runs the Expo CLI on the dev entry point, without network access. Returns its exit code. */
export async function runExpoCli(cliArguments: string[]): Promise<number> {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: DEV_DIRECTORY,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
    stdio: 'inherit',
  });
  const stopChild = (): boolean => child.kill();
  process.once('SIGTERM', stopChild);
  await once(child, 'exit');
  process.off('SIGTERM', stopChild);
  return child.exitCode ?? 1;
}
