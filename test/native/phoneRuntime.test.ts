import JSZip from 'jszip';
import path from 'node:path';

import { createNodeAudioDsp } from '@/dev/dsp/nodeAudioDsp';
import { MemoryFileSystem } from '@/dev/files/MemoryFileSystem';
import { readBytes, writeBytes } from '@/src/storage/files';

import {
  createPhoneRuntime,
  listGlobalReferences,
  readBundle,
  type PhoneBundle,
} from './phoneBundle';
import { createTemporaryDirectory, findFiles, runTool } from './project';

// Jest loads the Node build of each library, on Node's globals. These tests load what Metro chose.

/** React Native and Expo install these, but `createPhoneRuntime` does not. */
const OTHER_PHONE_GLOBALS = [
  'Blob',
  'fetch',
  'File',
  'FileReader',
  'FormData',
  'Response',
  'structuredClone',
  'XMLHttpRequest',
];
/** Packages that are part of React Native, or written for it. */
const FRAMEWORK_PATTERN = /^(@?expo|@?react|promise$|regenerator-runtime$|scheduler$|whatwg-)/;
const ZIP_URI = 'memory://app/cache/pack.zip';
const CONTENT = Buffer.from('Left the studio at a quarter to four. '.repeat(10_000));

const outputDirectory = path.join(createTemporaryDirectory(), 'dist');
let bundle: PhoneBundle;
let runtime: ReturnType<typeof createPhoneRuntime>;

beforeAll(() => {
  runTool('expo', [
    'export',
    '--platform=android',
    `--output-dir=${outputDirectory}`,
    '--source-maps',
    '--no-bytecode',
  ]);
  bundle = readBundle(findFiles(outputDirectory, '.js')[0]!);
  runtime = createPhoneRuntime(bundle);
});

/** Keyed by package name, or by path for the app's own files. */
function findMissingGlobals() {
  const phoneGlobals = new Set([...runtime.globalNames, ...OTHER_PHONE_GLOBALS]);
  const missingGlobals: Record<string, string[]> = {};
  for (const { sourcePath, code } of bundle.modules) {
    const key = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath)?.[1] ?? sourcePath;
    if (FRAMEWORK_PATTERN.test(key)) continue;
    for (const name of listGlobalReferences(code).filter((name) => !phoneGlobals.has(name))) {
      missingGlobals[key] = [...new Set(missingGlobals[key]).add(name)].sort();
    }
  }
  return missingGlobals;
}

// Before you add a name, check that the library has a fallback or that the app avoids that call.
it('refers to a global that the phone lacks only where it is optional', () => {
  expect(findMissingGlobals()).toEqual({
    '@zip.js/zip.js': [
      'CompressionStream',
      'DecompressionStream',
      'FileSystemFileHandle',
      'Worker',
      'crypto',
    ],
    axios: ['WorkerGlobalScope', 'document'],
    buffer: ['SharedArrayBuffer'],
    jszip: ['Buffer', 'MessageChannel', 'define'],
    // Whether V8 has Iterator and SuppressedError depends on the Node version.
    tslib: expect.arrayContaining(['AsyncIterator', 'define']),
    uuid: ['crypto'],
  });
});

it('writes a zip with jszip', async () => {
  const { writeZip } = runtime.requireModule('/src/export/zip/writeZip.ts');
  const fileSystem = new MemoryFileSystem();

  await writeZip(fileSystem, ZIP_URI, [{ name: 'Größe.wav', bytes: new Uint8Array(CONTENT) }]);

  const zip = await JSZip.loadAsync(readBytes(fileSystem, ZIP_URI), { checkCRC32: true });
  expect(await zip.file('Größe.wav')!.async('string')).toBe(CONTENT.toString());
});

it.each(['STORE', 'DEFLATE'] as const)(
  'reads a %s zip with zip.js and pako',
  async (compression) => {
    const { ZipArchive } = runtime.requireModule('/src/archive/ZipArchive.ts');
    const fileSystem = new MemoryFileSystem();
    const zip = new JSZip().file('Größe.wav', CONTENT);
    writeBytes(fileSystem, ZIP_URI, await zip.generateAsync({ type: 'uint8array', compression }));

    const archive = await ZipArchive.openFile(
      createNodeAudioDsp(),
      fileSystem.openFile(ZIP_URI, 'read'),
    );
    const chunks: Uint8Array[] = [];
    await archive.readEntry('Größe.wav', (chunk: Uint8Array) => chunks.push(chunk));

    expect(Buffer.concat(chunks).toString()).toBe(CONTENT.toString());
  },
);

it('creates an idea with uuid and nanoid that zod accepts', () => {
  const { createEmptyIdea } = runtime.requireModule('/src/domain/idea.ts');
  const { ideaSchema } = runtime.requireModule('/common/ideaSchema.ts');

  const idea = createEmptyIdea({
    name: 'Hook',
    bpm: 90,
    lyricsLanguage: 'en',
    createdAt: new Date(),
  });

  expect(ideaSchema.parse(idea).name).toBe('Hook');
});

it('formats a date with date-fns', () => {
  const { formatRelativeDate } = runtime.requireModule('/src/domain/text/formatting.ts');

  expect(formatRelativeDate(new Date(2026, 0, 3), new Date(2026, 5, 1))).toBe('3 Jan');
});

it.each([
  ['night', 'en', 'light'],
  ['Haus', 'de', 'raus'],
])('finds a bundled rhyme for %s', (word, language, expectedRhyme) => {
  const { findRhymes } = runtime.requireModule('/common/rhymes/findRhymes.ts');

  expect(findRhymes(word, language)).toContain(expectedRhyme);
});

describe('axios', () => {
  function sendRequest(
    fetchResource: (url: string, options: RequestInit) => unknown,
    fields: object,
  ) {
    const { createHttpClient } = runtime.requireModule('/src/device/httpClient.ts');
    const request = { method: 'PUT', url: '/media/take', timeoutMs: 60_000, ...fields };
    return createHttpClient('https://api.invalid', fetchResource).sendRequest(request);
  }

  it('sends and receives bytes', async () => {
    const data = Uint8Array.of(1, 2, 3).buffer;

    const response = await sendRequest(async (_url, { body }) => new Response(body), {
      data,
      responseType: 'arraybuffer',
    });

    expect([...new Uint8Array(response.data)]).toEqual([1, 2, 3]);
  });

  it("times out on React Native's AbortSignal, which has no reason", async () => {
    const response = sendRequest(
      (_url, { signal }) =>
        new Promise((_resolve, reject) => {
          signal!.addEventListener('abort', () => reject(new Error('signal was aborted')));
        }),
      { timeoutMs: 1 },
    );

    await expect(response).rejects.toMatchObject({ isAxiosError: true });
  });
});
