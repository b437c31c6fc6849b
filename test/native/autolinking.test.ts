import fs from 'node:fs';
import path from 'node:path';

import {
  listLinkedDirectories,
  listLocalModules,
  MODULES_DIRECTORY,
  readExpoModuleConfig,
} from './project';

it.each(['android', 'apple'] as const)('links every local module on %s', (platform) => {
  const expectedNames = listLocalModules().filter(
    (name) => readExpoModuleConfig(name)?.platforms.includes(platform) ?? true,
  );

  const linkedNames = listLinkedDirectories(platform).map(
    (directory) => path.relative(MODULES_DIRECTORY, fs.realpathSync(directory)).split(path.sep)[0],
  );

  expect(expectedNames).toContain('audio-route');
  expect(linkedNames).toEqual(expect.arrayContaining(expectedNames));
});
