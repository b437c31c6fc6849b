import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function tapButton(page: Page, name: string | RegExp) {
  return getButton(page, name).tap();
}
