import fs from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, findFiles, runTool } from './project';

/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

describe.each(['android', 'ios'])('%s release bundle', (platform) => {
  const outputDirectory = path.join(createTemporaryDirectory(), 'dist');
  let sourcePaths: string[];

  beforeAll(() => {
    runTool('expo', [
      'export',
      `--platform=${platform}`,
      `--output-dir=${outputDirectory}`,
      '--source-maps',
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ]);
    const [sourceMapPath] = findFiles(
      outputDirectory,
      HAS_HERMES_COMPILER ? '.hbc.map' : '.js.map',
    );
    sourcePaths = JSON.parse(fs.readFileSync(sourceMapPath!, 'utf8')).sources;
  });

  it('contains the routes and the device services', () => {
    expect(sourcePaths).toContain('/app/_layout.tsx');
    expect(sourcePaths).toContain('/src/device/createDeviceServices.ts');
  });

  it('contains nothing from dev/, test/ or server/', () => {
    expect(sourcePaths.filter((source) => /^\/(dev|test|server)\//.test(source))).toEqual([]);
  });

  it('contains no test file', () => {
    expect(sourcePaths.filter((source) => /\.test\.tsx?$/.test(source))).toEqual([]);
  });
});
