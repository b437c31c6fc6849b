import type { FileType } from '@/src/services/ShareSheet';

// app.config.ts declares the same extension and UTI to the system.

export const PACK_EXTENSION = 'sixteens';

/** The generic MIME type gives a receiving Android app no reason to change the extension. */
export const PACK_FILE_TYPE: FileType = {
  mimeType: 'application/octet-stream',
  uti: 'app.sixteens.pack',
};
