import { z } from 'zod';

import { accountResponseSchema } from '@/common/api/account';
import { ideaVersionSchema } from '@/common/api/ideas';
import { dateTimeSchema } from '@/common/fieldSchemas';
import { FORMAT_VERSION, parseVersionedJson } from '@/common/manifest';
import type { FileSystem } from '@/src/services/FileSystem';
import { RevisionedFile } from '@/src/storage/RevisionedFile';

const remoteDeletionSchema = z.object({
  userId: z.string(),
  collection: z.enum(['sync', 'backup']),
  version: ideaVersionSchema,
});
export type RemoteDeletion = z.infer<typeof remoteDeletionSchema>;

const accountStateSchema = z.object({
  /** The server's latest answer for the signed-in user. Null for a guest. */
  account: accountResponseSchema.nullable().default(null),
  /** The address whose token the server refused, until the next sign-in. */
  expiredEmail: z.string().nullable().default(null),
  /** The user that the next two fields and each idea's `syncState` refer to. Survives sign-out. */
  lastUserId: z.string().nullable().default(null),
  /** `undecided` is off, and means that this phone has synced nothing for the user. */
  syncChoice: z.enum(['undecided', 'on', 'off']).default('undecided'),
  lastBackupAt: dateTimeSchema.nullable().default(null),
  /** Ideas that were deleted for good on the phone, and not yet on the server. */
  pendingDeletions: z.array(remoteDeletionSchema).default([]),
});
export type AccountState = z.infer<typeof accountStateSchema>;

const documentSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  state: accountStateSchema,
});

/** Everything about the account except its token. Reads are synchronous, so launch never waits. */
export class AccountFile {
  private readonly file: RevisionedFile;

  constructor(fileSystem: FileSystem) {
    this.file = new RevisionedFile(fileSystem, fileSystem.documentDirectory, 'account');
  }

  /** Returns a guest's state if no revision is readable. */
  readState(): AccountState {
    const result = this.file.read((text) => parseVersionedJson(text, documentSchema));
    return result.status === 'valid' ? result.value.state : accountStateSchema.parse({});
  }

  writeState(state: AccountState): void {
    this.file.write(JSON.stringify({ formatVersion: FORMAT_VERSION, state }));
  }
}
