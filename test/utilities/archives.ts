import JSZip from 'jszip';
import { NIL as NIL_UUID } from 'uuid';

import type { Idea } from '@/common/ideaSchema';
import { writePack } from '@/src/archive/writePack';
import { copyIdeaWithId } from '@/src/domain/library/ideaCopy';
import { joinUri } from '@/src/services/FileSystem';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { readBytes, writeBytes } from '@/src/storage/files';
import { IdeaRepository } from '@/src/storage/IdeaRepository';
import { getIdeaDirectory } from '@/src/storage/libraryLayout';

import { createConstant, createRamp, renderMix } from './renderedMix';
import { storeIdea, type IdeaDescription } from './storedIdeas';

export const COVER_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

const SONG_LANES: IdeaDescription['lanes'] = [
  {
    name: 'Verse',
    preset: 'rap',
    pan: -0.4,
    clips: [
      { samples: createConstant(0.1, 0.06) },
      { samples: createRamp(0.1), startSec: 0.05, reversed: true, fadeInSec: 0.02 },
    ],
  },
  {
    name: 'Beat',
    gainDb: -6,
    clips: [{ samples: [createConstant(0.5, 0.1), createConstant(0.25, 0.1)], loopCount: 2 }],
  },
];

/** Stores an idea with every optional part. Its first take and audio file are unused. */
export function storeSong(services: AudioStorageServices, fields: IdeaDescription = {}): Idea {
  const base = storeIdea(services, {
    coverUri: 'cover-1.jpg',
    masterGainDb: -2,
    lanes: SONG_LANES,
    sections: [{ id: 'hook', ideaId: NIL_UUID, kind: 'hook', label: 'Hook', order: 0 }],
    lyricLines: [
      {
        id: 'line',
        ideaId: NIL_UUID,
        sectionId: 'hook',
        order: 0,
        text: 'Grüße 🎤',
        stampSec: 0.1,
      },
    ],
    note: { ideaId: NIL_UUID, body: 'Try it an octave up' },
    ...fields,
  });
  const takes = base.clips.slice(0, 2).map((clip) => ({ ...clip, recordedAt: base.createdAt }));
  const idea = copyIdeaWithId({ ...base, takes, clips: base.clips.slice(1) }, base.id);
  writeBytes(services.fileSystem, getMediaUri(services, idea, 'cover-1.jpg'), COVER_BYTES);
  new IdeaRepository(services.fileSystem).saveIdea(idea);
  return idea;
}

export function getMediaUri({ fileSystem }: AudioStorageServices, idea: Idea, fileName: string) {
  return joinUri(getIdeaDirectory(fileSystem, idea.id), fileName);
}

/** Returns the bytes of both channels of the mix, which compare faster than float arrays. */
export function renderStoredIdea(services: AudioStorageServices, idea: Idea, durationSec = 0.25) {
  const directory = getIdeaDirectory(services.fileSystem, idea.id);
  const { left, right } = renderMix({ services, idea, directory }, durationSec);
  return Buffer.concat([Buffer.from(left.buffer), Buffer.from(right.buffer)]);
}

export async function createPackBytes(
  { fileSystem }: AudioStorageServices,
  idea: Idea,
  includesExtras = false,
) {
  const directory = getIdeaDirectory(fileSystem, idea.id);
  const outputUri = joinUri(fileSystem.cacheDirectory, 'output.sixteens');
  await writePack(fileSystem, { idea, directory, outputUri, includesExtras });
  return readBytes(fileSystem, outputUri);
}

type ZipFiles = Record<string, Buffer>;

export async function unzipFiles(bytes: Uint8Array) {
  const files: ZipFiles = {};
  for (const entry of Object.values((await JSZip.loadAsync(bytes)).files)) {
    files[entry.name] = Buffer.from(await entry.async('uint8array'));
  }
  return files;
}

export async function zipFiles(
  files: ZipFiles,
  options: JSZip.JSZipGeneratorOptions & { createFolders?: boolean } = {},
) {
  const { createFolders = false } = options;
  const zip = new JSZip();
  for (const [path, bytes] of Object.entries(files)) zip.file(path, bytes, { createFolders });
  return Buffer.from(await zip.generateAsync({ ...options, type: 'uint8array' }));
}

export async function editZip(bytes: Uint8Array, edit: (files: ZipFiles) => unknown) {
  const files = await unzipFiles(bytes);
  edit(files);
  return zipFiles(files);
}

export function editZipJson(bytes: Uint8Array, path: string, edit: (document: any) => unknown) {
  return editZip(bytes, (files) => {
    const document = JSON.parse(files[path].toString());
    edit(document);
    files[path] = Buffer.from(JSON.stringify(document));
  });
}

/** As Finder does: in a directory, deflated, with data descriptors and metadata files. */
export async function rezipLikeMac(bytes: Uint8Array) {
  const files: ZipFiles = { 'Grüße/.DS_Store': Buffer.alloc(16) };
  for (const [path, content] of Object.entries(await unzipFiles(bytes))) {
    files[`Grüße/${path}`] = content;
    files[`__MACOSX/Grüße/${path.replace(/[^/]+$/, '._$&')}`] = Buffer.alloc(16);
  }
  const options = { platform: 'UNIX', streamFiles: true, createFolders: true } as const;
  return zipFiles(files, { ...options, compression: 'DEFLATE' });
}

/** As Windows PowerShell does: in a directory, deflated, with backslashes. */
export async function rezipLikeWindows(bytes: Uint8Array) {
  const files: ZipFiles = { 'Song\\Thumbs.db': Buffer.alloc(16) };
  for (const [path, content] of Object.entries(await unzipFiles(bytes))) {
    files[`Song/${path}`.replaceAll('/', '\\')] = content;
  }
  return zipFiles(files, { platform: 'DOS', compression: 'DEFLATE' });
}

const CENTRAL_HEADER_BYTES = 46;
const SIZE_FIELD_OFFSETS = { compressed: 20, uncompressed: 24 };

/** Changes the size that the central directory declares for the entry at `path`. */
export function setDeclaredSize(
  bytes: Buffer,
  path: string,
  field: keyof typeof SIZE_FIELD_OFFSETS,
  byteCount: number,
) {
  const headerOffset = bytes.lastIndexOf(path) - CENTRAL_HEADER_BYTES;
  bytes.writeUInt32LE(byteCount, headerOffset + SIZE_FIELD_OFFSETS[field]);
  return bytes;
}
