import { createChunk, encodeMp3, encodeWav } from '@/test/utilities/encodedAudio';
import { createImportFixture } from '@/test/utilities/stagedAudio';

import { findAudioStream } from './findAudioStream';

const samples = new Float32Array(4410).fill(0.25);

function findStream(bytes: Buffer) {
  const { services, file } = createImportFixture(bytes);
  return findAudioStream(services.fileSystem.openFile(file.uri, 'read'));
}

function extractStream(...parts: Buffer[]) {
  const bytes = Buffer.concat(parts);
  const { header, startOffset, endOffset } = findStream(bytes)!;
  return Buffer.concat([header, bytes.subarray(startOffset, endOffset)]);
}

it.each([
  ['flac', 'fLaC'],
  ['ogg', 'OggS'],
  ['m4a', '\0\0\0\x20ftypM4A '],
  ['m4a', '\0\0\0\x0aftypisom'],
  ['aac', '\xff\xf1\x50\x80'],
])('recognises %s by its signature', (format, signature) => {
  expect(findStream(Buffer.from(signature, 'latin1'))).toMatchObject({ format });
});

it('does not take a single MPEG header for an MP3', () => {
  expect(findStream(Buffer.concat([Buffer.from('fffb9000', 'hex')], 5000))).toBeNull();
});

it('repairs the sizes that a pipe left unset', () => {
  expect(extractStream(encodeWav([samples], { declaredSize: 0 }))).toEqual(encodeWav([samples]));
});

it('leaves out padding before the first MP3 frame', async () => {
  const mp3 = await encodeMp3([samples]);

  expect(extractStream(Buffer.alloc(700), mp3)).toEqual(mp3);
});

it('leaves out the APE and ID3v1 tags after the last MP3 frame', async () => {
  const mp3 = await encodeMp3([samples]);
  const apeTag = Buffer.alloc(100);
  apeTag.write('APETAGEX', 68);
  apeTag.writeUInt32LE(apeTag.length, 80);

  expect(extractStream(mp3, apeTag, Buffer.concat([Buffer.from('TAG')], 128))).toEqual(mp3);
});

it('finds an MP3 in a WAV container', async () => {
  const mp3 = await encodeMp3([samples]);
  const formatChunk = createChunk('fmt ', Buffer.concat([Buffer.of(0x55)], 30));

  expect(extractStream(Buffer.from('RIFFsizeWAVE'), formatChunk, createChunk('data', mp3))).toEqual(
    mp3,
  );
});
