import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { joinUri, type FileSystem } from '@/src/services/FileSystem';
import { writeBytes } from '@/src/storage/files';

/** Copies a directory of `test/fixtures/` to `targetUri`. */
export function loadFixture(fileSystem: FileSystem, fixturePath: string, targetUri: string) {
  const directory = path.join(__dirname, '../fixtures', fixturePath);
  fileSystem.createDirectory(targetUri);
  for (const entry of readdirSync(directory, { withFileTypes: true })) {
    const uri = joinUri(targetUri, entry.name);
    if (entry.isDirectory()) loadFixture(fileSystem, path.join(fixturePath, entry.name), uri);
    else writeBytes(fileSystem, uri, readFileSync(path.join(directory, entry.name)));
  }
}
