import { InvalidArchiveError, type InvalidArchiveReason } from '@/src/archive/InvalidArchiveError';
import { formatByteCount } from '@/src/domain/text/quantities';
import { InsufficientStorageError } from '@/src/storage/writeAllOrNone';

const INVALID_ARCHIVE_MESSAGES: Record<InvalidArchiveReason, string> = {
  damaged: 'The file is damaged or incomplete. Download it again, or ask for a new copy.',
  newerFormat: 'It was made with a newer version of the app.',
  unknownFormat: "This file isn't an idea pack or a backup from Sixteens.",
  unsupportedZip:
    'This zip has a password or unusual compression. Use the original file, or zip it again without them.',
  nestedZip: 'This zip has a pack or another zip inside. Unzip it, then open that file.',
  overLimit: 'It holds more than Sixteens can open. Ask for a shorter version.',
};

/** Returns, for the user, why a transfer failed and what to do. */
export function describeTransferError(error: unknown): string {
  if (error instanceof InvalidArchiveError) return INVALID_ARCHIVE_MESSAGES[error.reason];
  if (error instanceof InsufficientStorageError) {
    const size = formatByteCount(error.requiredBytes);
    return `There isn't enough storage on this phone. Free up ${size} and try again.`;
  }
  return "A file couldn't be read or saved. Check your free storage and try again.";
}
