import type { PickedFile } from './FilePicker';
import type { Unsubscribe } from './Unsubscribe';

/** A file that another app opened in, or shared to, this one. */
export interface IncomingFile {
  copyToCache(): Promise<PickedFile>;
}

export interface IncomingFiles {
  /** Also calls `listener` for the file that launched the app. */
  addListener(listener: (file: IncomingFile) => void): Unsubscribe;
}

/** The link by which expo-sharing announces a file that was shared on Android. */
export const SHARED_FILE_URL = 'sixteens://expo-sharing';

/** Whether the system opens the app with `url` to hand over a file. */
export function isIncomingFileUrl(url: string): boolean {
  return url === SHARED_FILE_URL || /^(content|file):/.test(url);
}
