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

/** With `microphoneWavPath`, Chromium has a microphone that plays that file in a loop. */
export function createLaunchOptions(microphoneWavPath?: string): LaunchOptions {
  const microphoneArguments = microphoneWavPath
    ? [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        `--use-file-for-fake-audio-capture=${microphoneWavPath}`,
      ]
    : [];
  return { executablePath: findChromium(), args: [...OFFLINE_ARGUMENTS, ...microphoneArguments] };
}
