import type { CDPSession, Page } from '@playwright/test';

/** Sizes are in points. */
export type Phone = {
  viewport: { width: number; height: number };
  safeAreaInsets: { top: number; bottom: number };
};

export const REGULAR_PHONE: Phone = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};

export const SMALL_PHONE: Phone = {
  viewport: { width: 360, height: 640 },
  safeAreaInsets: { top: 24, bottom: 16 },
};

/** The insets last as long as `session`. */
export async function emulatePhone(page: Page, session: CDPSession, phone: Phone): Promise<void> {
  await page.setViewportSize(phone.viewport);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.safeAreaInsets });
}
