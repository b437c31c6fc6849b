import type { Page } from '@playwright/test';

import { applyChange } from '@/dev/files/fileSystemChanges';
import { MemoryFileSystem } from '@/dev/files/MemoryFileSystem';

/** Returns a copy of the page's file system, for the readers in test/utilities/storedIdeas.ts. */
export async function copyFileSystem(page: Page): Promise<MemoryFileSystem> {
  const snapshot = await page.evaluate(() => window.preview.createFileSnapshot());
  const fileSystem = new MemoryFileSystem();
  for (const change of snapshot) applyChange(fileSystem, change);
  return fileSystem;
}
