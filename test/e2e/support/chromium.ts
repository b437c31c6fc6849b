import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const OFFLINE_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
];

function findChromium(): string {
  const command = process.env.CHROMIUM_PATH ?? 'chromium';
  const executablePath = which.sync(command, { nothrow: true });
  if (executablePath) return executablePath;
  throw new Error(`Chromium (${command}) was not found. Add it to PATH, or set CHROMIUM_PATH.`);
}

export function createLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: OFFLINE_ARGUMENTS };
}

/** Gives Chromium a microphone that plays the file at `wavPath` in a loop. */
export function addFileMicrophone(options: LaunchOptions, wavPath: string): LaunchOptions {
  const args = [
    ...(options.args ?? []),
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    `--use-file-for-fake-audio-capture=${wavPath}`,
  ];
  return { ...options, args };
}
