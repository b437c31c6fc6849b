import { z } from 'zod';

/** The size limit of the WAV format. */
export const MAX_MEDIA_BYTES = 2 ** 32;

/** Request header: the MD5 of the whole file in hex or base64, also with `Content-Range`. */
export const MD5_HEADER = 'content-md5';
/** Response header: the offset at which the upload continues. */
export const UPLOAD_OFFSET_HEADER = 'upload-offset';
/** Response header: the file's size. The upload is complete when the offset equals it. */
export const UPLOAD_LENGTH_HEADER = 'upload-length';

/** `.` and `..` are excluded because URL parsers resolve them as path segments. */
export const remoteKeySchema = z
  .string()
  .regex(/^(?!\.\.?$)[\w.-]{1,200}$/, 'A remote key has 1 to 200 characters of A-Z a-z 0-9 . _ -');

/** Keys by content, so a file is stored once however many ideas and collections refer to it. */
export function createRemoteKey(md5Hex: string, byteCount: number): string {
  return `${md5Hex}-${byteCount}`;
}

/** What a key of `createRemoteKey` says about its file. `md5` is in lower-case hex. */
export type FileDigest = { md5: string; byteCount: number };

/** Returns null for a key that `createRemoteKey` did not make. */
export function parseRemoteKey(remoteKey: string | null): FileDigest | null {
  const match = remoteKey?.match(/^([0-9a-f]{32})-([1-9]\d{0,9})$/);
  return match ? { md5: match[1]!, byteCount: Number(match[2]) } : null;
}

/** Response of `PUT /media/{remoteKey}`: the values of the two upload headers. */
export const uploadStatusSchema = z.object({
  receivedBytes: z.int().nonnegative(),
  totalBytes: z.int().nonnegative(),
});
export type UploadStatus = z.infer<typeof uploadStatusSchema>;
