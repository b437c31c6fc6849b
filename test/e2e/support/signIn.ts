import type { Page } from '@playwright/test';

import type { DevServer } from '@/dev/server/startDevServer';

/** On the Account screen, asks for a code and returns the one that the API mailed. */
export async function requestCode(page: Page, api: DevServer, email: string): Promise<string> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).tap();
  await page.getByLabel('6-digit code').waitFor();
  const response = await fetch(`${api.url}/dev/codes/${encodeURIComponent(email)}`);
  return (await response.json()).code;
}

/** Starts on the Account screen. Tests share the API, so each needs its own `email`. */
export async function signIn(page: Page, api: DevServer, email: string): Promise<void> {
  const codeField = page.getByLabel('6-digit code');
  await codeField.fill(await requestCode(page, api, email));
  await codeField.waitFor({ state: 'detached' });
}
