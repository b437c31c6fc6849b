import { createHash } from 'node:crypto';

import * as fc from 'fast-check';

import { createNodeAudioDsp } from './nodeAudioDsp';

const audioDsp = createNodeAudioDsp();

function expectNodeDigest(chunks: Uint8Array[]) {
  const hasher = audioDsp.createMd5Hasher();
  chunks.forEach((chunk) => hasher.write(chunk));
  expect(hasher.finish()).toBe(createHash('md5').update(Buffer.concat(chunks)).digest('hex'));
  hasher.dispose();
}

it("equals Node's MD5 for every length of padding", () => {
  for (let length = 0; length <= 130; length++) expectNodeDigest([new Uint8Array(length).fill(7)]);
});

it("equals Node's MD5 however the input is divided", () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array({ maxLength: 200, size: 'max' })), expectNodeDigest),
  );
});
