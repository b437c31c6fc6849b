export type InvalidArchiveReason =
  'damaged' | 'newerFormat' | 'unknownFormat' | 'unsupportedZip' | 'nestedZip' | 'overLimit';

/** A pack, a backup, or one idea of a backup, that fails validation. */
export class InvalidArchiveError extends Error {
  constructor(
    message: string,
    readonly reason: InvalidArchiveReason = 'damaged',
    cause?: unknown,
  ) {
    super(message, { cause });
  }
}
