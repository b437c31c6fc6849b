import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Licence } from '@/src/screens/settings/Licence';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

const APP_DIRECTORIES = ['app', 'src', 'common'];
const IMPORTED_PACKAGE = /from '((?:@[\w.-]+\/)?[\w.-]+)/g;
const LICENCE_FILE = /^(licen[cs]e|notice)/i;

/** Expo and React Native depend on these to build an app. They are not part of it. */
const BUILD_TOOLS = [
  /^@babel\/(?!runtime)/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build|metro$|metro-config|plist|prebuild)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)/,
  /^@types\//,
  /^babel-/,
  /^(commander|expo-modules-autolinking|metro-source-map|react-devtools-core|tinyglobby|ws|yargs)$/,
];

type PackageJson = {
  name: string;
  license?: string;
  author?: string | { name: string };
  homepage?: string;
  dependencies?: Record<string, string>;
};

export function readLicenceText(fileName: string): string {
  return readFileSync(path.join(__dirname, 'texts', fileName), 'utf8');
}

function readPackageJson(directory: string): PackageJson {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** The server shares package.json, so this takes what the app imports or Expo links into it. */
function listDirectPackageNames(): string[] {
  const importedNames = APP_DIRECTORIES.map((name) => path.join(ROOT_DIRECTORY, name))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
        .map((name) => readFileSync(path.join(directory, name), 'utf8')),
    )
    .flatMap((source) => [...source.matchAll(IMPORTED_PACKAGE)].map((match) => match[1]));
  return Object.keys(readPackageJson(ROOT_DIRECTORY).dependencies ?? {}).filter(
    (name) => importedNames.includes(name) || name.startsWith('expo'),
  );
}

function findPackageDirectory(name: string, dependentDirectory: string): string {
  // The suffix keeps Node from taking a name such as `buffer` for its built-in module.
  const directory = createRequire(path.join(dependentDirectory, 'package.json'))
    .resolve.paths(`${name}/package.json`)
    ?.map((modulesDirectory) => path.join(modulesDirectory, name))
    .find((candidate) => existsSync(candidate));
  if (!directory) throw new Error(`package ${name} is not installed for ${dependentDirectory}`);
  return directory;
}

function readLicence(directory: string): Licence {
  const { name, license = 'See text', author, homepage } = readPackageJson(directory);
  const texts = readdirSync(directory)
    .filter((fileName) => LICENCE_FILE.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
  if (texts.length === 0) {
    const authorName = typeof author === 'object' ? author.name : author;
    texts.push(`Copyright © ${authorName || `the ${name} authors`}`);
    if (license === 'MIT') texts.push(readLicenceText('mit.txt'));
  }
  return { name, licence: license, url: homepage, licenceText: texts.join('\n\n') };
}

/** Returns the licences of the app's packages and of their dependencies, sorted by name. */
export function listPackageLicences(): Licence[] {
  const licencesByName = new Map<string, Licence>();
  function addPackage(name: string, dependentDirectory: string): void {
    if (licencesByName.has(name) || BUILD_TOOLS.some((pattern) => pattern.test(name))) return;
    const directory = findPackageDirectory(name, dependentDirectory);
    licencesByName.set(name, readLicence(directory));
    const { dependencies = {} } = readPackageJson(directory);
    for (const dependency of Object.keys(dependencies)) addPackage(dependency, directory);
  }
  for (const name of listDirectPackageNames()) addPackage(name, ROOT_DIRECTORY);
  return [...licencesByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
}
