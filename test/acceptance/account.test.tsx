import { fireEvent, screen, within } from 'expo-router/testing-library';

import { Dialog } from '@/src/components/Dialog';

import { createFakeServices } from '../fakes/createFakeServices';
import { createOnlineInput } from '../utilities/onlineInput';
import { advanceTimers, pressButton, renderApp, restartApp } from '../utilities/renderApp';
import { createConstant } from '../utilities/renderedMix';
import { storeIdea } from '../utilities/storedIdeas';
import { EMAIL, SERVER_ERROR, setUpTestServer } from '../utilities/testServer';

const api = setUpTestServer();
const { pressAndWait, requestCode, enterCode } = createOnlineInput(api);

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const listUsersWithFiles = () => api.server.dependencies.mediaStore.listUserIds();

/** Opens `url` on a phone that has the idea "Night Drive". */
async function openApp(services, url) {
  storeIdea(services, { lanes: [{ clips: [{ samples: createConstant(0.25, 0.1) }] }] });
  await renderApp(services, url);
  await api.waitUntilIdle();
  return services;
}

async function deleteAccount(confirmation = 'DELETE') {
  await pressButton('Delete account');
  typeText('Type DELETE to confirm', confirmation);
  await pressAndWait('Delete');
}

describe('signing in', () => {
  it('lasts across a restart without a connection', async () => {
    const services = await openApp(api.createPhone(), '/account');
    await requestCode(' Mia@Sixteens.test ');
    await enterCode();

    api.server.switches.isOffline = true;
    await restartApp(services, '/account');
    await api.waitUntilIdle();

    expectText(EMAIL);
  });

  it('returns to the screen that asked for it', async () => {
    await openApp(api.createPhone(), '/backup');
    await pressButton(/^Sign in to back up/);

    await requestCode();
    await enterCode();

    expect(screen).toHavePathname('/backup');
  });

  it('refuses an invalid address without a request', async () => {
    await openApp(api.createPhone(), '/account');

    await requestCode('mia@');

    expectText('Enter a valid e-mail address.');
    expect(api.takeRequests()).toEqual([]);
  });

  it("shows the server's message for an expired code, and accepts a new one", async () => {
    await openApp(api.createPhone(), '/account');
    await requestCode();
    jest.setSystemTime(Date.now() + 11 * 60_000);

    await enterCode();
    expectText('That code has expired. Ask for a new one.');

    await pressAndWait('Send a new code');
    await enterCode();
    expectText(EMAIL);
  });

  it('says so when the server is unreachable', async () => {
    await openApp(api.createPhone(), '/account');
    api.server.switches.isOffline = true;

    await requestCode();

    expectText(/The server can't be reached/);
  });

  it('does not outlast a reinstall, although the keychain does', async () => {
    const { secureStore } = await api.createSignedInPhone();

    await renderApp(createFakeServices({ secureStore }));

    expect(await secureStore.getItem('session-token')).toBeNull();
  });
});

it('revokes the token on sign-out', async () => {
  const { secureStore } = await openApp(await api.createSignedInPhone(), '/account');

  await pressButton('Sign out');
  const dialog = within(screen.UNSAFE_getByType(Dialog));
  fireEvent.press(dialog.getByRole('button', { name: 'Sign out' }));
  await advanceTimers();
  await api.waitUntilIdle();

  expect(api.takeRequests()).toContain('POST /auth/sign-out');
  expect(await secureStore.getItem('session-token')).toBeNull();
});

it('shows the feed while the server has not answered', async () => {
  const services = await api.createSyncingPhone();
  storeIdea(services);
  api.interceptRequest = () => new Promise(() => {});

  await renderApp(services);

  expectText('Night Drive');
});

describe('deleting the account', () => {
  it('check 12: signs out, removes the remote data and keeps the local ideas', async () => {
    await openApp(await api.createSyncingPhone(), '/account');
    const [userId] = await listUsersWithFiles();
    expect(await api.readDocuments(userId, 'sync')).toHaveLength(1);

    await deleteAccount();

    expectText('Sign in or sign up');
    expect([await api.readDocuments(userId, 'sync'), await listUsersWithFiles()]).toEqual([[], []]);
    await pressButton('Back');
    expectText('Night Drive');
  });

  it('needs the word DELETE', async () => {
    await openApp(await api.createSignedInPhone(), '/account');

    await deleteAccount('delete');

    expect(api.takeRequests()).not.toContain('DELETE /account');
  });

  it('keeps the dialog open with the reason when it fails', async () => {
    await openApp(await api.createSignedInPhone(), '/account');
    api.server.switches.isOffline = true;

    await deleteAccount();

    expectText(/The server can't be reached/);
  });
});

describe('Cloud Sync', () => {
  it('is offered through the paywall', async () => {
    await openApp(await api.createSignedInPhone(), '/account');

    await pressAndWait(/^Cloud Sync/);

    expect(screen).toHavePathname('/paywall');
  });

  it("uploads a subscriber's ideas only once it is turned on", async () => {
    await api.server.setSyncActive(EMAIL, true);
    await openApp(await api.createSignedInPhone(), '/account');
    expect(await listUsersWithFiles()).toEqual([]);

    fireEvent.press(screen.getByRole('switch', { name: /^Cloud Sync/ }));
    await api.waitUntilIdle();

    expectText('Up to date');
  });

  it('shows an error after five failures, and uploads after Retry', async () => {
    const services = await api.createSyncingPhone();
    api.interceptRequest = async () => SERVER_ERROR;
    await openApp(services, '/');
    expectText('Waiting to sync');

    await api.advanceTime(35);
    expectText('Sync failed');

    api.interceptRequest = (_request, send) => send();
    await pressButton('Retry');
    await api.advanceTime(4);
    expect(screen.queryByText(/sync/i)).toBeNull();
  });

  it("reads an idea's sync state to a screen reader", async () => {
    const services = await api.createSyncingPhone();
    api.interceptRequest = async () => SERVER_ERROR;

    await openApp(services, '/');

    expect(screen.getByLabelText(/^Night Drive, .*, Waiting to sync$/)).toBeOnTheScreen();
  });

  it('shows the reason for a 403', async () => {
    const services = await api.createSyncingPhone();
    api.server.switches.isForbidden = true;

    await openApp(services, '/');
    await api.advanceTime(4);

    expectText('Cloud Sync needs an active subscription.');
  });

  it('asks for a new sign-in after a 401, and then continues', async () => {
    const services = await api.createSyncingPhone();
    await services.secureStore.setItem('session-token', 'revoked');
    await openApp(services, '/');

    await pressButton('Sign in');
    await pressAndWait('Send code');
    await enterCode();

    expect(await listUsersWithFiles()).toHaveLength(1);
  });
});

describe('cloud backup', () => {
  it('brings the ideas to the feed of a new phone', async () => {
    await openApp(await api.createSignedInPhone(), '/backup');
    await pressAndWait(/^Back up now/);

    await restartApp(await api.createSignedInPhone(), '/backup');
    await pressAndWait(/^Restore/);
    await pressButton('Done');
    await pressButton('Back');

    expectText('Night Drive');
  });

  it('names the ideas that do not fit the quota', async () => {
    await openApp(await api.createSignedInPhone(), '/backup');
    api.server.dependencies.settings.quotaBytes = 1000;

    await pressAndWait(/^Back up now/);

    expectText('Not backed up: Night Drive');
    expectText(/Your cloud storage is full/);
  });
});
