import type { FileSystem } from '@/src/services/FileSystem';
import { writeText } from '@/src/storage/files';

/** In place of pixels, an image holds the result of `readViewTexts` as JSON. */
export function createFakeViewCapture(fileSystem: FileSystem) {
  const readViewTexts = jest.fn((): string[] => []);
  return {
    readViewTexts,
    captureView: jest.fn(async (_view: unknown, outputUri: string) =>
      writeText(fileSystem, outputUri, JSON.stringify(readViewTexts())),
    ),
  };
}
