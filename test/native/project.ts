import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules');

const TOOL_ENVIRONMENT = {
  ...process.env,
  CI: 'true',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Expo's tools change their output when they detect Jest.
  NODE_ENV: undefined,
  JEST_WORKER_ID: undefined,
};

/** Runs an installed package's command and returns its standard output. */
export function runTool(name: string, args: string[], cwd = ROOT_DIRECTORY) {
  return execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin', name), args, {
    cwd,
    env: TOOL_ENVIRONMENT,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Creates a directory that is removed after the calling suite. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'sixteens-native-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}

export function findFiles(directory: string, suffix: string) {
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith(suffix))
    .map((relativePath) => path.join(directory, relativePath));
}

export function listLocalModules() {
  return fs
    .readdirSync(MODULES_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

/** Returns null for a module that does not use the Expo Modules API. */
export function readExpoModuleConfig(moduleName: string) {
  const configPath = path.join(MODULES_DIRECTORY, moduleName, 'expo-module.config.json');
  return fs.existsSync(configPath) ? JSON.parse(fs.readFileSync(configPath, 'utf8')) : null;
}

/** Returns the directory of each Gradle project or podspec that autolinking adds to the app. */
export function listLinkedDirectories(platform: 'android' | 'apple'): string[] {
  const runAutolinking = (command: string, platformName: string) =>
    JSON.parse(runTool('expo-modules-autolinking', [command, '--json', '-p', platformName]));

  const { modules } = runAutolinking('resolve', platform);
  const reactNativePlatform = platform === 'apple' ? 'ios' : platform;
  const { dependencies } = runAutolinking('react-native-config', reactNativePlatform);
  const libraries = [
    ...modules.flatMap((module: any) => module.projects ?? module.pods ?? []),
    ...Object.values<any>(dependencies).flatMap(
      (dependency) => dependency.platforms[reactNativePlatform] ?? [],
    ),
  ];
  return libraries.map(
    (library) => library.sourceDir ?? library.podspecDir ?? path.dirname(library.podspecPath),
  );
}
