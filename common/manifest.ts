import { z } from 'zod';

import { ideaSchema, type Idea } from './ideaSchema';

/** The version that this release writes. It reads this version and every earlier one. */
export const FORMAT_VERSION = 1;

export const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  idea: ideaSchema,
});

const newerDocumentSchema = z.object({ formatVersion: z.int().gt(FORMAT_VERSION) });

export type ParseResult<Value> =
  | { status: 'valid'; value: Value }
  | { status: 'newerFormat' }
  | { status: 'invalid'; cause: unknown };

/** Parses a JSON document that carries `formatVersion`. Never throws. */
export function parseVersionedJson<Value>(
  text: string,
  schema: z.ZodType<Value>,
): ParseResult<Value> {
  try {
    const document: unknown = JSON.parse(text);
    const result = schema.safeParse(document);
    if (result.success) return { status: 'valid', value: result.data };
    if (newerDocumentSchema.safeParse(document).success) return { status: 'newerFormat' };
    return { status: 'invalid', cause: result.error };
  } catch (cause) {
    return { status: 'invalid', cause };
  }
}

/** Throws if `idea` breaks the schema, so that no manifest is written that cannot be read. */
export function serializeManifest(idea: Idea): string {
  return JSON.stringify(manifestSchema.parse({ formatVersion: FORMAT_VERSION, idea }));
}
