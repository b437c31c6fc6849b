import { readBytes } from '@/src/storage/files';
import { getAudioUri, getIdeaDirectory } from '@/src/storage/libraryLayout';

import { readStoredIdeas } from '../utilities/storedIdeas';
import { expect, test } from './support/fixtures';
import { copyFileSystem } from './support/previewFiles';
import { signIn } from './support/signIn';

const EMAIL = 'account-spec@sixteens.test';

/** Returns the bytes of every audio file in the library. */
async function readAudioBytes(page) {
  const fileSystem = await copyFileSystem(page);
  const files = readStoredIdeas({ fileSystem }).flatMap(({ id, audioFiles }) =>
    audioFiles.map((file) =>
      readBytes(fileSystem, getAudioUri(getIdeaDirectory(fileSystem, id), file)),
    ),
  );
  return Buffer.concat(files);
}

test('signs in, backs up, restores on a new install and deletes the account', async ({
  api,
  page,
  openScenario,
}) => {
  const tapButton = (name) => page.getByRole('button', { name }).tap();

  // Each scenario has its own storage, so it stands for a phone.
  async function signInOnPhone(scenario) {
    await openScenario(scenario, '/backup');
    await tapButton('Sign in to back up');
    await signIn(page, api, EMAIL);
  }

  const backedUpBytes = await test.step('back up', async () => {
    await signInOnPhone('trial-expired');
    await tapButton('Back up now');
    await expect(page.getByText('3 ideas uploaded')).toBeVisible();
    return readAudioBytes(page);
  });

  await test.step('restore', async () => {
    await signInOnPhone('new-install');
    await tapButton(/^Restore/);
    await tapButton('Done');
    expect((await readAudioBytes(page)).equals(backedUpBytes)).toBe(true);
  });

  await test.step('delete the account', async () => {
    await openScenario('new-install', '/account');
    await tapButton('Delete account');
    await page.getByLabel('Type DELETE to confirm').fill('DELETE');
    await tapButton(/^Delete$/);
    await expect(page.getByText('Sign in or sign up')).toBeVisible();
    expect((await readAudioBytes(page)).equals(backedUpBytes)).toBe(true);
  });

  await test.step('the first phone is signed out, and the backup is gone', async () => {
    await signInOnPhone('trial-expired');
    await tapButton(/^Restore/);
    await expect(page.getByText('This account has no cloud backup yet')).toBeVisible();
  });
});
