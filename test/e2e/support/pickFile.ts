import type { Locator } from '@playwright/test';

/** Taps `button`, and answers the file dialog that it opens. */
export async function pickFile(button: Locator, name: string, bytes: Uint8Array): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.tap()]);
  const buffer = Buffer.from(bytes);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}
