import { joinUri } from '@/src/services/FileSystem';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { measureMaxStep, measurePeak } from '@/test/utilities/signals';

import { writeWavFile } from './audio/outputFiles';
import { MixReader } from './MixReader';

/** Stores `samples` as a mix, and reads its range in two parts that meet at `splitFrame`. */
async function readRange(samples: Float32Array, range, splitFrame: number) {
  const services = createFakeServices();
  const uri = joinUri(services.fileSystem.cacheDirectory, 'mix.wav');
  await writeWavFile(services, uri, samples.length, async (appendBlock) =>
    appendBlock({ left: samples, right: samples }, 1),
  );
  const reader = new MixReader(services, uri, range);
  const pcm = Buffer.concat([
    reader.readPcm({ startFrame: 0, endFrame: splitFrame }),
    reader.readPcm({ startFrame: splitFrame, endFrame: reader.frameCount }),
  ]);
  return services.audioDsp.decodePcm(new Uint8Array(pcm), 2)[0];
}

it('reads from the start of its range', async () => {
  const ramp = new Float32Array(4000).map((_, frame) => frame / 4096);

  const samples = await readRange(ramp, { startFrame: 1000, endFrame: 3000 }, 500);

  expect(samples[700]).toBeCloseTo(1700 / 4096, 6);
});

it.each([31, 500, 1969])('fades both edges when a batch ends at frame %d', async (splitFrame) => {
  const constant = new Float32Array(4000).fill(0.5);

  const samples = await readRange(constant, { startFrame: 1000, endFrame: 3000 }, splitFrame);

  expect(measureMaxStep(Float32Array.of(0, ...samples, 0))).toBeLessThan(0.012);
});

it('pads a range that ends after the mix with silence', async () => {
  const constant = new Float32Array(1000).fill(0.5);

  const samples = await readRange(constant, { startFrame: 0, endFrame: 3000 }, 2000);

  expect(samples).toHaveLength(3000);
  expect(measurePeak(samples.subarray(1000))).toBe(0);
});
