import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { compileWasm, listLibrarySources } from '../../dev/dsp/compileWasm';
import {
  createTemporaryDirectory,
  findFiles,
  MODULES_DIRECTORY,
  ROOT_DIRECTORY,
  runTool,
} from './project';

const MODULE_DIRECTORY = path.join(MODULES_DIRECTORY, 'audio-dsp');
const GENERATED_DIRECTORY = path.join(MODULE_DIRECTORY, 'nitrogen/generated');
const STRICT_OPTIONS = ['-std=c++20', '-Wall', '-Wextra', '-Werror'];
const SUCCESS = { status: 0, stderr: '' };

const outputDirectory = createTemporaryDirectory();

function runCommand(command: string, args: string[]) {
  const { status, stderr } = spawnSync(command, args, { cwd: ROOT_DIRECTORY, encoding: 'utf8' });
  return { status, stderr };
}

/** Nitro's builds publish all of its headers in one directory named NitroModules. */
function collectNitroHeaders() {
  const headerDirectory = path.join(outputDirectory, 'NitroModules');
  fs.mkdirSync(headerDirectory);
  const sourceDirectory = path.join(ROOT_DIRECTORY, 'node_modules/react-native-nitro-modules/cpp');
  for (const headerPath of findFiles(sourceDirectory, '.hpp')) {
    fs.copyFileSync(headerPath, path.join(headerDirectory, path.basename(headerPath)));
  }
  return headerDirectory;
}

it('has a committed WebAssembly build of the current source', () => {
  const wasmPath = path.join(outputDirectory, 'audio-dsp.wasm');

  compileWasm(wasmPath);

  const committedWasm = fs.readFileSync(path.join(ROOT_DIRECTORY, 'dev/dsp/audio-dsp.wasm'));
  expect(committedWasm.equals(fs.readFileSync(wasmPath))).toBe(true);
});

it('gives the results of WebAssembly as native code under sanitizers', () => {
  const programPath = path.join(outputDirectory, 'replay');
  const messagesPath = path.join(outputDirectory, 'messages');
  const options = [
    '-O1',
    '-fsanitize=address,undefined',
    '-fno-sanitize-recover=all',
    '-D_GLIBCXX_ASSERTIONS',
  ];
  const sources = ['test/native/audioDspReplay.cpp', ...listLibrarySources()];
  execFileSync('clang++', [...STRICT_OPTIONS, ...options, ...sources, '-o', programPath], {
    cwd: ROOT_DIRECTORY,
  });
  const wasmResults: number[] = JSON.parse(
    runTool('tsx', ['test/native/audioDspWorkload.ts', messagesPath]),
  );

  const output = execFileSync(programPath, {
    input: fs.readFileSync(messagesPath),
    encoding: 'utf8',
  });

  const nativeResults = output.trim().split('\n').map(Number);
  expect(nativeResults).toEqual(wasmResults.map((result) => expect.closeTo(result, 3)));
});

it('compiles the Nitro binding against the installed Nitro and JSI headers', () => {
  const specDirectory = path.join(GENERATED_DIRECTORY, 'shared/c++');
  const jsiDirectory = 'node_modules/react-native/ReactCommon/jsi';
  const includes = [outputDirectory, collectNitroHeaders(), jsiDirectory, specDirectory].map(
    (directory) => `-isystem${directory}`,
  );
  const sources = [path.join(MODULE_DIRECTORY, 'nitro'), specDirectory].flatMap((directory) =>
    findFiles(directory, '.cpp'),
  );

  const result = runCommand('clang++', [
    ...STRICT_OPTIONS,
    '-fsyntax-only',
    ...includes,
    ...sources,
  ]);

  expect(result).toEqual(SUCCESS);
});

it('has committed Nitro code for the current spec', () => {
  const freshDirectory = path.join(outputDirectory, 'generated');

  runTool('nitrogen', ['--out', freshDirectory], MODULE_DIRECTORY);

  const [committedSpec, freshSpec] = [GENERATED_DIRECTORY, freshDirectory].map((directory) =>
    findFiles(path.join(directory, 'shared'), 'pp')
      .sort()
      .map((filePath) => fs.readFileSync(filePath, 'utf8')),
  );
  expect(committedSpec).toEqual(freshSpec);
});

it('has formatted C++', () => {
  const directories = [
    ...['cpp', 'nitro', 'android/src'].map((name) => path.join(MODULE_DIRECTORY, name)),
    path.join(ROOT_DIRECTORY, 'dev/dsp'),
    __dirname,
  ];
  const files = directories.flatMap((directory) => [
    ...findFiles(directory, '.cpp'),
    ...findFiles(directory, '.hpp'),
  ]);
  const style = `--style=file:${path.join(MODULE_DIRECTORY, '.clang-format')}`;

  expect(runCommand('clang-format', [style, '--dry-run', '-Werror', ...files])).toEqual(SUCCESS);
});
