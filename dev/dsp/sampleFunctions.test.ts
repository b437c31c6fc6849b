import { crc32 } from 'node:zlib';

import * as fc from 'fast-check';

import { measurePeak } from '@/test/utilities/signals';

import { createNodeAudioDsp } from './nodeAudioDsp';

const audioDsp = createNodeAudioDsp();

function createBlock(frameCount: number, value = 0) {
  const left = new Float32Array(frameCount).fill(value);
  return { left, right: left.slice() };
}

describe('measurePeak', () => {
  it('ignores non-finite samples', () => {
    expect(audioDsp.measurePeak(Float32Array.of(0.25, NaN, -1.5, Infinity))).toBe(1.5);
  });

  it('reads only the range of a view', () => {
    expect(audioDsp.measurePeak(Float32Array.of(1, 0.5, 1).subarray(1, 2))).toBe(0.5);
  });
});

describe('mixChannels', () => {
  it('sums the channels with their gains', () => {
    const channels = [Float32Array.of(1, 0), Float32Array.of(1, 1)];

    expect([...audioDsp.mixChannels(channels, [0.5, 0.25])]).toEqual([0.75, 0.25]);
  });
});

describe('encodePcm', () => {
  it('interleaves scaled 24-bit little-endian samples', () => {
    const pcm = audioDsp.encodePcm([Float32Array.of(1), Float32Array.of(-0.5)], 0.5);

    expect([...pcm]).toEqual([0, 0, 0x40, 0, 0, 0xe0]);
  });

  it('clamps to full scale', () => {
    const pcm = audioDsp.encodePcm([Float32Array.of(2, -2)], 1);

    expect([...pcm]).toEqual([0xff, 0xff, 0x7f, 0, 0, 0x80]);
  });

  it('writes non-finite samples as 0', () => {
    expect(audioDsp.encodePcm([Float32Array.of(NaN, Infinity)], 1)).toEqual(new Uint8Array(6));
  });

  it('refuses channels of different lengths', () => {
    expect(() => audioDsp.encodePcm([new Float32Array(4), new Float32Array(3)], 1)).toThrow(
      'channel.length (3) must be 4',
    );
  });
});

describe('computePeaks', () => {
  it('returns the square root of the peak of each run, including a short last run', () => {
    const pcm = audioDsp.encodePcm([Float32Array.of(0.1, -0.64, 0, 0, 0.04)], 1);

    expect([...audioDsp.computePeaks(pcm, 2)]).toEqual([204, 0, 51]);
  });
});

describe('addClick', () => {
  it('starts at offsetFrames', () => {
    const block = createBlock(512);

    audioDsp.addClick(block, 100, false);

    expect(block.left.findIndex((sample) => sample !== 0)).toBe(100);
  });

  it('continues a click from a negative offset', () => {
    const [wholeBlock, laterBlock] = [createBlock(512), createBlock(412)];

    audioDsp.addClick(wholeBlock, 0, true);
    audioDsp.addClick(laterBlock, -100, true);

    expect(laterBlock.right).toEqual(wholeBlock.right.slice(100));
  });

  it('stays within full scale on a loud block', () => {
    const block = createBlock(512, 0.89);

    audioDsp.addClick(block, 0, true);

    expect(measurePeak(block.left)).toBe(1);
  });
});

describe('updateCrc32', () => {
  it('equals the CRC-32 of zlib for any chunks', () => {
    fc.assert(
      fc.property(fc.array(fc.uint8Array({ maxLength: 40, size: 'max' })), (chunks) => {
        const crc = chunks.reduce((previous, chunk) => audioDsp.updateCrc32(previous, chunk), 0);

        expect(crc).toBe(crc32(Buffer.concat(chunks)));
      }),
    );
  });
});
