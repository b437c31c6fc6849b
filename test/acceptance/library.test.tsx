import { fireEvent, screen } from 'expo-router/testing-library';

import { writeText } from '@/src/storage/files';
import { writeFolderFile } from '@/src/storage/folderFile';
import { getIdeaDirectory } from '@/src/storage/libraryLayout';

import { createFakeServices } from '../fakes/createFakeServices';
import { enterText, listFeedNames, renderFeed, selectMenuItem } from '../utilities/feedInput';
import {
  advanceTime,
  advanceTimers,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../utilities/renderApp';
import { readStoredIdeas, storeIdea } from '../utilities/storedIdeas';

const MIXTAPE = { id: '01970000-0000-7000-9000-000000000001', name: 'Mixtape' };

function renderLibrary() {
  const services = createFakeServices();
  writeFolderFile(services.fileSystem, [MIXTAPE]);
  const descriptions = [
    { name: 'Night Drive', tags: ['hook', 'rnb'], folderId: MIXTAPE.id },
    { name: 'Slow Burn', tags: ['hook'] },
    { name: 'Off the hook', tags: ['hooks'] },
  ];
  return renderFeed(descriptions, services);
}

describe('search', () => {
  it('check 11: "#hook" lists only the ideas tagged hook', async () => {
    await renderLibrary();
    await enterText('Search ideas', '#hook');
    expect(listFeedNames()).toEqual(['Night Drive', 'Slow Burn']);
  });

  it('completes a partly typed tag', async () => {
    await renderLibrary();
    await enterText('Search ideas', '#r');
    await pressButton('#rnb');
    expect(listFeedNames()).toEqual(['Night Drive']);
  });

  it('keeps the folder pills after a # within a word', async () => {
    await renderLibrary();
    await enterText('Search ideas', 'F#');
    expect(screen.queryByLabelText('Mixtape, 1 idea')).toBeOnTheScreen();
  });

  it('widens a search without results from a folder to all ideas', async () => {
    await renderLibrary();
    await pressControl('radio', 'Mixtape, 1 idea');
    await enterText('Search ideas', 'burn');
    await pressButton('Search all ideas');
    expect(listFeedNames()).toEqual(['Slow Burn']);
  });
});

describe('menu', () => {
  it('renames an idea', async () => {
    await renderLibrary();
    await selectMenuItem('Slow Burn', 'Rename');
    await enterText('Idea name', ' Fast Burn ');
    await pressButton('Save');
    expect(listFeedNames()).toEqual(['Fast Burn', 'Night Drive', 'Off the hook']);
  });

  it('duplicates an idea', async () => {
    await renderFeed([{}]);
    await selectMenuItem('Night Drive', 'Duplicate');
    expect(listFeedNames()).toEqual(['Night Drive', 'Night Drive (2)']);
  });
});

describe('folders', () => {
  it('moves an idea to a new folder that outlasts a restart', async () => {
    const { services } = await renderLibrary();
    await selectMenuItem('Slow Burn', 'Move to Folder');
    await pressButton('New Folder');
    await enterText('Folder name', 'Ballads');
    await pressButton('Create');
    await restartApp(services);
    await pressControl('radio', 'Ballads, 1 idea');
    expect(listFeedNames()).toEqual(['Slow Burn']);
  });

  it('confirms a move', async () => {
    await renderLibrary();
    await selectMenuItem('Slow Burn', 'Move to Folder');
    await pressControl('radio', 'Mixtape');
    expect(screen.getByText('Moved to “Mixtape”')).toBeOnTheScreen();
  });

  it('refuses the name of another folder', async () => {
    await renderLibrary();
    await pressButton('Folders');
    await pressButton('New folder');
    await enterText('Folder name', 'mixtape');
    expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
  });

  it('opens a renamed folder with its ideas', async () => {
    await renderLibrary();
    await pressButton('Folders');
    await selectMenuItem('Mixtape', 'Rename');
    await enterText('Folder name', 'Album');
    await pressButton('Save');
    await pressButton('Album, 1');
    expect(listFeedNames()).toEqual(['Night Drive']);
  });

  it('shows all ideas after the selected folder is deleted', async () => {
    await renderLibrary();
    await pressControl('radio', 'Mixtape, 1 idea');
    await pressButton('Folders');
    await selectMenuItem('Mixtape', 'Delete Folder');
    await pressButton('Delete');
    await pressButton('Back');
    expect(listFeedNames()).toHaveLength(3);
  });

  it('records into the selected folder', async () => {
    const { services } = await renderLibrary();
    await pressControl('radio', 'Mixtape, 1 idea');
    await pressButton('Record now');
    await advanceTime(services, 0.5);
    await pressButton('Stop recording');
    expect(readStoredIdeas(services)[0]).toMatchObject({ folderId: MIXTAPE.id, tags: [] });
  });
});

describe('selecting several', () => {
  it('moves the selected ideas', async () => {
    await renderLibrary();
    await pressButton('Select ideas');
    fireEvent.press(screen.getByRole('checkbox', { name: /^Slow Burn/ }));
    fireEvent.press(screen.getByRole('checkbox', { name: /^Off the hook/ }));
    await pressButton('Move selected ideas');
    await pressControl('radio', 'Mixtape');
    expect(screen.getByRole('radio', { name: 'Mixtape, 3 ideas' })).toBeOnTheScreen();
  });

  it('does not delete a selected idea that the search hides', async () => {
    await renderLibrary();
    await pressButton('Select ideas');
    await pressButton('Select all');
    await enterText('Search ideas', '#hook');
    await pressButton('Delete selected ideas');
    await pressButton('Delete 2');
    await pressButton('Clear search');
    expect(listFeedNames()).toEqual(['Off the hook']);
  });
});

describe('Recently Deleted', () => {
  async function deleteIdea(name: string) {
    await selectMenuItem(name, 'Delete');
    await pressButton('Delete');
    await pressButton('Folders');
    await pressButton('Recently Deleted, 1');
  }

  it('holds a deleted idea for 30 days', async () => {
    await renderFeed([{}]);
    await deleteIdea('Night Drive');
    expect(screen.getByRole('button', { name: /^Night Drive, 30 days left/ })).toBeOnTheScreen();
  });

  it('restores an idea to its folder', async () => {
    await renderLibrary();
    await deleteIdea('Night Drive');
    await pressButton('Restore Night Drive');
    await pressButton('Back');
    await pressButton('Mixtape, 1');
    expect(listFeedNames()).toEqual(['Night Drive']);
  });

  it('leaves no file of a new recording that is deleted for good', async () => {
    const services = await renderApp();
    const expectedUris = services.fileSystem.listFileUris();
    await pressButton('Record now');
    await advanceTime(services, 0.5);
    await pressButton('Stop recording');
    await pressButton('Close idea');
    await advanceTimers(100);
    await deleteIdea(readStoredIdeas(services)[0].name);
    await pressButton('Delete all');
    await pressButton('Delete');
    expect(services.fileSystem.listFileUris()).toEqual(expectedUris);
  });
});

it.each([
  ['Remove', false],
  ['Cancel', true],
])('after "%s" on a damaged idea, its directory exists: %s', async (answer, isExpected) => {
  const services = createFakeServices();
  const directory = getIdeaDirectory(services.fileSystem, storeIdea(services).id);
  writeText(services.fileSystem, `${directory}/idea.1.json`, '{');
  await renderApp(services);
  await pressButton('Remove damaged idea');
  await pressButton(answer);
  expect(services.fileSystem.exists(directory)).toBe(isExpected);
});
