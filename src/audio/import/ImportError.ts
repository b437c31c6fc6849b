const MESSAGES = {
  empty: 'This file is empty. If it is in the cloud, download it first.',
  tooLarge: 'This file is over 200 MB. Choose a smaller one, such as an MP3 of it.',
  unknownFormat:
    "This isn't an audio file that Sixteens can read. Use WAV, MP3, M4A, FLAC, OGG or AIFF.",
  undecodable: "This file's audio can't be read. It may be damaged or copy-protected.",
  tooLong: 'This file is longer than 10 minutes. Choose a shorter one.',
  tooShort: 'This file is too short to use. Choose a longer one.',
  storageFull: "There isn't enough storage for this file. Free up some space and try again.",
  unexpected: "This file couldn't be imported. Choose it again to retry.",
};

type ImportErrorReason = keyof typeof MESSAGES;

/** A file that cannot be imported. `message` is for the user. */
export class ImportError extends Error {
  constructor(
    readonly reason: ImportErrorReason,
    cause?: unknown,
  ) {
    super(MESSAGES[reason], { cause });
  }
}
