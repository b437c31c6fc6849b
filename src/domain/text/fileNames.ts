/** At four bytes each, this leaves room for a suffix within the usual limit of 255 bytes. */
const MAX_CODE_POINTS = 56;
/** Characters that Windows refuses, control characters, and unpaired surrogates. */
const INVALID_CHARACTERS = /[<>:"/\\|?*\p{Cc}\p{Cs}]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Turns user text into a file name, without an extension, that is valid on every system. */
export function sanitizeFileName(text: string): string {
  const validText = text.normalize('NFC').replace(/\s+/g, ' ').replace(INVALID_CHARACTERS, '-');
  const name = [...validText]
    .slice(0, MAX_CODE_POINTS)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME, '$1-');
  return name || 'Untitled';
}
