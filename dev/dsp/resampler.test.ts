import { toDecibels } from '@/src/domain/units';
import { createSineSignal, measureRms, sampleSignal } from '@/test/utilities/signals';

import { createNodeAudioDsp } from './nodeAudioDsp';

const audioDsp = createNodeAudioDsp();

function resampleInChunks(samples: Float32Array, sourceRate: number, chunkLength = 1000) {
  const resampler = audioDsp.createResampler(sourceRate, 44_100);
  const output: number[] = [];
  for (let start = 0; start < samples.length; start += chunkLength) {
    output.push(...resampler.process(samples.subarray(start, start + chunkLength)));
  }
  output.push(...resampler.flush());
  resampler.dispose();
  return Float32Array.from(output);
}

describe('Resampler', () => {
  it.each([
    [8000, 3000],
    [11_025, 4000],
    [16_000, 7000],
    [44_101, 10_000],
    [48_000, 10_000],
    [48_000, 19_000],
    [96_000, 10_000],
    [192_000, 10_000],
  ])('converts from %i Hz with an error under -90 dB at %i Hz', (sourceRate, frequencyHz) => {
    const sine = createSineSignal(frequencyHz, 0.9);
    const expected = sampleSignal(sine, 0.2);

    const output = resampleInChunks(sampleSignal(sine, 0.2, sourceRate), sourceRate);

    const error = expected.map((sample, index) => sample - output[index]).subarray(500, -500);
    expect(toDecibels(measureRms(error) / measureRms(expected))).toBeLessThan(-90);
  });

  it('removes a tone above the target Nyquist frequency', () => {
    const output = resampleInChunks(sampleSignal(createSineSignal(23_000, 1), 0.2, 96_000), 96_000);

    expect(toDecibels(measureRms(output.subarray(500, -500)))).toBeLessThan(-90);
  });

  it.each([8000, 48_000, 192_000])('keeps the duration of audio at %i Hz', (sourceRate) => {
    expect(resampleInChunks(new Float32Array(sourceRate / 10), sourceRate)).toHaveLength(4410);
  });

  it('gives the same output for any chunk length', () => {
    const input = sampleSignal(createSineSignal(440, 0.5), 0.05, 48_000);

    expect(resampleInChunks(input, 48_000, 7)).toEqual(resampleInChunks(input, 48_000, 2400));
  });

  it('returns the input at equal rates', () => {
    const input = sampleSignal(createSineSignal(21_000, 0.5), 0.05);

    expect(resampleInChunks(input, 44_100)).toEqual(input);
  });

  it('names a sourceRate that is out of range', () => {
    expect(() => audioDsp.createResampler(0, 44_100)).toThrow(
      'sourceRate (0) must be from 1000 to 768000',
    );
  });

  it('throws after dispose', () => {
    const resampler = audioDsp.createResampler(48_000, 44_100);
    resampler.dispose();

    expect(() => resampler.flush()).toThrow('undisposed object');
  });
});
