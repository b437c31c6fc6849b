import * as fc from 'fast-check';

import { createNodeAudioDsp } from '@/dev/dsp/nodeAudioDsp';
import { MemoryFileSystem } from '@/dev/files/MemoryFileSystem';
import { joinUri } from '@/src/services/FileSystem';
import { setDeclaredSize, zipFiles } from '@/test/utilities/archives';

import { InvalidArchiveError } from './InvalidArchiveError';
import { ZipArchive } from './ZipArchive';

const audioDsp = createNodeAudioDsp();
const PATH = 'take.wav';
const CONTENT = Buffer.from('Left the studio at a quarter to four. '.repeat(4));

const zipOptionsArbitrary = fc.record({
  compression: fc.constantFrom('STORE', 'DEFLATE'),
  streamFiles: fc.boolean(),
});

function openZip(bytes: Uint8Array) {
  const fileSystem = new MemoryFileSystem();
  const file = fileSystem.createFile(joinUri(fileSystem.cacheDirectory, 'input.zip'));
  file.write(0, bytes);
  return ZipArchive.openFile(audioDsp, file);
}

async function readContent(bytes: Uint8Array, chunks: Uint8Array[] = []) {
  await (await openZip(bytes)).readEntry(PATH, (chunk) => chunks.push(chunk));
  return Buffer.concat(chunks);
}

describe('ZipArchive', () => {
  it('reads what another library zipped, at any size around a chunk boundary', async () => {
    const contentArbitrary = fc
      .tuple(fc.uint8Array({ minLength: 1 }), fc.nat(3), fc.integer({ min: -1, max: 1 }))
      .map(([pattern, chunkCount, extraBytes]) =>
        Buffer.alloc(Math.max(0, chunkCount * 32_768 + extraBytes), pattern),
      );

    await fc.assert(
      fc.asyncProperty(contentArbitrary, zipOptionsArbitrary, async (content, options) => {
        const bytes = await zipFiles({ [PATH]: content }, options);
        return content.equals(await readContent(bytes));
      }),
      { numRuns: 30 },
    );
  });

  it('returns the exact content or InvalidArchiveError after any change of bytes', async () => {
    const changesArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(255)), {
      minLength: 1,
      maxLength: 4,
    });

    await fc.assert(
      fc.asyncProperty(changesArbitrary, zipOptionsArbitrary, async (changes, options) => {
        const bytes = await zipFiles({ [PATH]: CONTENT }, options);
        for (const [offset, value] of changes) bytes[offset % bytes.length] = value;
        return readContent(bytes).then(
          (content) => content.equals(CONTENT),
          (error) => error instanceof InvalidArchiveError,
        );
      }),
      { numRuns: 300 },
    );
  });

  it('rejects a zip that is cut short at any byte', async () => {
    const bytes = await zipFiles({ [PATH]: CONTENT });

    for (let length = 0; length < bytes.length; length++) {
      await expect(readContent(bytes.subarray(0, length))).rejects.toThrow(InvalidArchiveError);
    }
  });

  it.each(['../take.wav', 'a/../../take.wav', '..\\take.wav', '/take.wav'])(
    'rejects the path %s',
    async (path) => {
      await expect(openZip(await zipFiles({ [path]: CONTENT }))).rejects.toThrow('points outside');
    },
  );

  it('rejects two entries with one path', async () => {
    const bytes = await zipFiles({ 'a/take.wav': CONTENT, 'a\\take.wav': CONTENT });

    await expect(openZip(bytes)).rejects.toThrow('occurs twice');
  });

  it('delivers no more than the declared size of an entry', async () => {
    const bytes = await zipFiles({ [PATH]: Buffer.alloc(500_000) }, { compression: 'DEFLATE' });
    const chunks = [];

    const result = readContent(setDeclaredSize(bytes, PATH, 'uncompressed', 100_000), chunks);

    await expect(result).rejects.toThrow(InvalidArchiveError);
    expect(Buffer.concat(chunks).length).toBeLessThanOrEqual(100_000);
  });

  it('returns from a deflate stream that ends before its input', async () => {
    const bytes = await zipFiles({ [PATH]: CONTENT }, { compression: 'DEFLATE' });

    expect(await readContent(setDeclaredSize(bytes, PATH, 'compressed', 100))).toEqual(CONTENT);
  });

  it('rejects a compressed size that exceeds the file', async () => {
    const bytes = setDeclaredSize(await zipFiles({ [PATH]: CONTENT }), PATH, 'compressed', 4e9);

    await expect(readContent(bytes)).rejects.toThrow('past the end');
  });

  it('rejects with the error of onChunk', async () => {
    const zip = await openZip(await zipFiles({ [PATH]: CONTENT }));
    const writeError = new Error('ENOSPC');

    const result = zip.readEntry(PATH, () => {
      throw writeError;
    });

    await expect(result).rejects.toBe(writeError);
  });

  it('stops within an entry once the signal is aborted', async () => {
    const zip = await openZip(await zipFiles({ [PATH]: Buffer.alloc(200_000) }));
    const controller = new AbortController();

    const result = zip.readEntry(PATH, () => controller.abort(), { signal: controller.signal });

    await expect(result).rejects.toThrow('aborted');
  });
});
