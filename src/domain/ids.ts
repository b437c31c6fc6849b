import { customAlphabet } from 'nanoid/non-secure';
import { v7 as uuidV7 } from 'uuid';

// Ids are identifiers, not secrets, and Hermes has no `crypto`, so both kinds use Math.random.

/** Lower case only, because ids become file names and some file systems ignore case. */
export const createLocalId: () => string = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyz',
  14,
);

/** Version 7 ids sort by `createdAt`. */
export function createUuid(createdAt: Date): string {
  const random = Uint8Array.from({ length: 16 }, () => Math.floor(Math.random() * 256));
  return uuidV7({ msecs: createdAt.getTime(), random });
}
