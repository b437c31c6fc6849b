import { createUuid } from '@/src/domain/ids';
import { readText, writeText } from '@/src/storage/files';
import { readFolderFile } from '@/src/storage/folderFile';
import { collectKillStates } from '@/test/utilities/copyStorage';
import { launchRuntime } from '@/test/utilities/launchRuntime';

import { addFolder, mergeFolders, setFolderName } from './folders';

async function launchWithFolder() {
  const { runtime, services } = await launchRuntime();
  return { runtime, fileSystem: services.fileSystem, folderId: addFolder(runtime, 'Mixtape')! };
}

it('leaves the old or the new folders after a kill at any write', async () => {
  const { runtime, fileSystem, folderId } = await launchWithFolder();
  const killStates = collectKillStates(fileSystem);
  setFolderName(runtime, folderId, 'Album');
  const names = new Set(killStates.map((state) => readFolderFile(state)[0]?.name));
  expect(names).toEqual(new Set(['Mixtape', 'Album']));
});

it('reports a change that does not fit on the disk, and does not show it', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { runtime, fileSystem, folderId } = await launchWithFolder();
  fileSystem.setAvailableBytes(0);
  setFolderName(runtime, folderId, 'Album');
  expect(runtime.libraryStore.getState().folders).toMatchObject([{ name: 'Mixtape' }]);
  expect(runtime.noticeStore.getState().notice?.kind).toBe('error');
});

it('does not replace folders that have a newer format', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { runtime, services } = await launchRuntime();
  const { fileSystem } = services;
  writeText(fileSystem, `${fileSystem.documentDirectory}/folders.1.json`, '{"formatVersion":99}');
  addFolder(runtime, 'Mixtape');
  const folderUris = fileSystem.listFileUris().filter((uri) => uri.includes('folders'));
  expect(folderUris.map((uri) => readText(fileSystem, uri))).toEqual(['{"formatVersion":99}']);
});

describe('mergeFolders', () => {
  it('adds an unknown folder under its own id', async () => {
    const { runtime, fileSystem } = await launchWithFolder();
    const restored = { id: createUuid(new Date()), name: 'Hooks' };
    mergeFolders(runtime, [restored]);
    expect(readFolderFile(fileSystem)).toMatchObject([{ name: 'Mixtape' }, restored]);
  });

  it('maps a folder with a known name to the existing one', async () => {
    const { runtime, folderId } = await launchWithFolder();
    const id = createUuid(new Date());
    expect(mergeFolders(runtime, [{ id, name: 'mixtape' }])).toEqual(new Map([[id, folderId]]));
  });

  it('keeps the current name of a folder with a known id', async () => {
    const { runtime, fileSystem, folderId } = await launchWithFolder();
    mergeFolders(runtime, [{ id: folderId, name: 'Old name' }]);
    expect(readFolderFile(fileSystem)).toEqual([{ id: folderId, name: 'Mixtape' }]);
  });
});
