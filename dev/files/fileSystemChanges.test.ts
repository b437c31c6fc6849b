import { appendText, readText, writeText } from '@/src/storage/files';

import { applyChange, createSnapshot } from './fileSystemChanges';
import { MemoryFileSystem } from './MemoryFileSystem';

const ROOT = new MemoryFileSystem().documentDirectory;

function restoreSnapshot(original: MemoryFileSystem) {
  const copy = new MemoryFileSystem();
  createSnapshot(original).forEach((change) => applyChange(copy, change));
  return copy;
}

it('reproduces a file system from its changes', () => {
  const original = new MemoryFileSystem();
  const copy = new MemoryFileSystem();
  original.onChange = (change) => applyChange(copy, change);

  original.createDirectory(`${ROOT}/staging`);
  writeText(original, `${ROOT}/staging/take`, 'first');
  appendText(original, `${ROOT}/staging/take`, ' second');
  writeText(original, `${ROOT}/staging/obsolete`, 'third');
  original.move(`${ROOT}/staging`, `${ROOT}/idea`);
  original.remove(`${ROOT}/idea/obsolete`);

  const files = copy.listFileUris().map((uri) => [uri, readText(copy, uri)]);
  expect(files).toEqual([[`${ROOT}/idea/take`, 'first second']]);
});

it('restores a file with a percent-encoded name from a snapshot', () => {
  const original = new MemoryFileSystem();
  writeText(original, `${ROOT}/night%20drive.mp3`, 'beat');

  expect(readText(restoreSnapshot(original), `${ROOT}/night%20drive.mp3`)).toBe('beat');
});

it('restores an empty directory from a snapshot', () => {
  const original = new MemoryFileSystem();
  original.createDirectory(`${ROOT}/journals`);

  expect(restoreSnapshot(original).exists(`${ROOT}/journals`)).toBe(true);
});
