import { SUBSCRIBER_EMAIL } from '@/dev/server/testLogins';
import { requestCode, signIn } from '@/test/e2e/support/signIn';

import { test } from './support/fixtures';

function refuseRequests(page, url, status, message) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return page.route(url, (route) => route.fulfill({ status, headers, json: { message } }));
}

test('signing in', async ({ api, page, openScenario, captureState }) => {
  await openScenario('new-install', '/account');
  await captureState('signed-out');

  await page.route(`${api.url}/**`, (route) => route.abort(), { times: 1 });
  await page.getByRole('textbox', { name: 'E-mail' }).fill('mia@sixteens.test');
  await page.getByRole('button', { name: 'Send code' }).tap();
  await page.getByText("The server can't be reached").waitFor();
  await captureState('server-unreachable');

  const code = await requestCode(page, api, 'mia@sixteens.test');
  await captureState('code-sent');

  await page.getByLabel('6-digit code').fill(code === '482913' ? '482914' : '482913');
  await page.getByText("That code isn't right").waitFor();
  await captureState('wrong-code');

  await page.getByLabel('6-digit code').fill(code);
  await page.getByText('Cloud storage').waitFor();
  await captureState('signed-in');
});

test('Cloud Sync', async ({ api, page, openScenario, captureState }) => {
  test.slow();
  await openScenario('trial-expired', '/account');
  await signIn(page, api, SUBSCRIBER_EMAIL);
  await captureState('sync-off');

  const fullMessage = 'Your cloud storage is full. Delete ideas you no longer need.';
  await refuseRequests(page, `${api.url}/ideas/*`, 413, fullMessage);
  await page.getByRole('switch', { name: 'Cloud Sync' }).tap();
  await page.getByText('Not up to date').waitFor();
  await captureState('sync-failed');

  await page.getByRole('button', { name: /^Back$/ }).tap();
  await page.getByText('Sync failed').first().waitFor();
  await captureState('feed-sync-failed');

  await page.route(`${api.url}/**`, (route) => route.abort());
  await page.getByRole('button', { name: 'Retry' }).tap();
  await captureState('feed-sync-pending');

  await page.unrouteAll();
  await refuseRequests(page, `${api.url}/ideas/*`, 403, 'Cloud Sync needs an active subscription.');
  await openScenario('trial-expired', '/account');
  await page.getByRole('button', { name: 'Renew' }).waitFor();
  await captureState('sync-stopped');

  await page.unrouteAll();
  await page.reload();
  await page.getByText('Up to date', { exact: true }).waitFor();
  await captureState('sync-on');

  await page.getByRole('button', { name: 'Delete account' }).tap();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureState('confirm-delete');

  await refuseRequests(page, `${api.url}/account`, 401, 'Sign in to continue.');
  await openScenario('trial-expired');
  await page.getByText('You were signed out').waitFor();
  await captureState('feed-signed-out');
});

test('cloud backup', async ({ api, page, openScenario, captureState }) => {
  await openScenario('trial-expired', '/backup');
  await page.getByRole('button', { name: 'Sign in to back up' }).tap();
  await signIn(page, api, 'jay@sixteens.test');
  await captureState('backup-never');

  const heldRoute = new Promise((resolve) =>
    page.route(`${api.url}/backup/ideas/*-*`, resolve, { times: 1 }),
  );
  await page.getByRole('button', { name: 'Back up now' }).tap();
  await heldRoute;
  await captureState('backup-running');

  await (await heldRoute).abort();
  await page.getByText('Backup failed').waitFor();
  await captureState('backup-failed');

  await page.getByRole('button', { name: 'OK' }).tap();
  await page.getByRole('button', { name: 'Back up now' }).tap();
  await page.getByText('3 ideas uploaded').waitFor();
  await captureState('backup-done');
});
