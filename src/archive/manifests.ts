import { z } from 'zod';

import { dateTimeSchema, fileNameSchema } from '@/common/fieldSchemas';
import { folderSchema } from '@/common/ideaSchema';
import { FORMAT_VERSION, manifestSchema, parseVersionedJson } from '@/common/manifest';
import type { ZipEntry } from '@/src/export/zip/writeZip';

import { InvalidArchiveError } from './InvalidArchiveError';
import {
  checkLimit,
  MAX_MANIFEST_BYTES,
  MAX_MANIFEST_VALUE_COUNT,
  MAX_RECORD_COUNT,
  MAX_TEXT_LENGTH,
} from './limits';
import type { ZipArchive } from './ZipArchive';

export const ARCHIVE_MANIFEST_NAME = 'manifest.json';
export const IDEA_MANIFEST_NAME = 'idea.json';

const nameSchema = z.string().min(1).max(MAX_TEXT_LENGTH);

const packManifestSchema = manifestSchema.extend({ kind: z.literal('pack') });
export type PackManifest = z.infer<typeof packManifestSchema>;

const backupManifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  kind: z.literal('backup'),
  createdAt: dateTimeSchema,
  partNumber: z.int().positive(),
  partCount: z.int().positive(),
  folders: z.array(folderSchema.extend({ name: nameSchema })).max(MAX_RECORD_COUNT),
  /** `name` identifies an idea to the user when its own manifest is damaged. */
  ideas: z.array(z.object({ id: z.uuid(), name: nameSchema, byteCount: z.int().positive() })),
});
export type BackupManifest = z.infer<typeof backupManifestSchema>;

export const archiveManifestSchema = z.discriminatedUnion('kind', [
  packManifestSchema,
  backupManifestSchema,
]);

export const backupIdeaManifestSchema = manifestSchema.extend({
  /** Media that was already missing on the phone that made the backup. */
  missingFileNames: z.array(fileNameSchema),
});
type BackupIdeaManifest = z.infer<typeof backupIdeaManifestSchema>;

/** Returns the directory of an idea within a backup, with a trailing slash. */
export function getBackupIdeaPrefix(ideaId: string): string {
  return `ideas/${ideaId}/`;
}

export function createManifestEntry(
  name: string,
  manifest: PackManifest | BackupManifest | BackupIdeaManifest,
): ZipEntry {
  const bytes = new TextEncoder().encode(JSON.stringify(manifest));
  checkLimit(`bytes of ${name}`, bytes.length, MAX_MANIFEST_BYTES);
  checkLimit(`values of ${name}`, countValues(manifest), MAX_MANIFEST_VALUE_COUNT);
  return { name, bytes };
}

function countValues(value: unknown): number {
  if (typeof value !== 'object' || value === null) return 1;
  return Object.values(value).reduce((count: number, child) => count + countValues(child), 1);
}

/** zod reports each invalid value, so millions of them would take gigabytes. */
const boundedDocumentSchema = z
  .unknown()
  .refine((document) => countValues(document) <= MAX_MANIFEST_VALUE_COUNT);

export async function readManifestEntry<Manifest>(
  zip: ZipArchive,
  path: string,
  schema: z.ZodType<Manifest>,
): Promise<Manifest> {
  const byteCount = zip.getByteCount(path);
  checkLimit(`bytes of ${path}`, byteCount, MAX_MANIFEST_BYTES);
  const bytes = new Uint8Array(byteCount);
  await zip.readEntry(path, (chunk, offset) => bytes.set(chunk, offset));

  const text = new TextDecoder().decode(bytes);
  const result = parseVersionedJson(text, boundedDocumentSchema.pipe(schema));
  if (result.status === 'valid') return result.value;
  if (result.status === 'newerFormat') {
    throw new InvalidArchiveError(`${path} has a newer formatVersion`, 'newerFormat');
  }
  throw new InvalidArchiveError(`${path} does not match its schema`, 'damaged', result.cause);
}
