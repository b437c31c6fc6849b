import { toFrames, toLinearGain } from '@/src/domain/units';
import { createMixFixture } from '@/test/utilities/renderedMix';
import { createSineSignal, sampleSignal } from '@/test/utilities/signals';

import { measureLoudness } from './loudness';

/** Consecutive 1 kHz tones. Each duration is a multiple of 0.1 s. */
function createTones(levelsDb: number[], durationsSec: number[]) {
  const pieces = levelsDb.flatMap((levelDb, index) => {
    const piece = sampleSignal(createSineSignal(1000, toLinearGain(levelDb)), 0.1);
    return Array<Float32Array>(Math.round(durationsSec[index] * 10)).fill(piece);
  });
  const samples = new Float32Array(toFrames(pieces.length / 10));
  pieces.forEach((piece, index) => samples.set(piece, index * piece.length));
  return samples;
}

function measureChannels(samples: Float32Array[], range?: { inSec: number; outSec: number }) {
  const { services, directory, idea } = createMixFixture({ lanes: [{ clips: [{ samples }] }] });
  return measureLoudness(services, directory, idea.audioFiles[0], range);
}

describe('measureLoudness', () => {
  it.each([
    [1, [-23], [20], -23],
    [2, [-33], [20], -33],
    [3, [-36, -23, -36], [10, 60, 10], -23],
    [4, [-72, -36, -23, -36, -72], [10, 10, 60, 10, 10], -23],
    [5, [-26, -20, -26], [20, 20.1, 20], -23],
  ])('meets loudness case %i of EBU Tech 3341', (_, levelsDb, durationsSec, expectedLufs) => {
    const samples = createTones(levelsDb, durationsSec);

    expect(measureChannels([samples, samples]).loudnessLufs).toBeCloseTo(expectedLufs, 1);
  });

  it.each([
    [15, 4, 0.5, 0, -6],
    [16, 4, 0.5, 45, -6],
    [17, 6, 0.5, 60, -6],
    [18, 8, 0.5, 67.5, -6],
    [19, 4, 1.41, 45, 3],
  ])(
    'meets true-peak case %i of EBU Tech 3341',
    (_, periodFrames, amplitude, phaseDegrees, expectedDbtp) => {
      const frequencyHz = 44_100 / periodFrames;
      const sine = createSineSignal(frequencyHz, amplitude);
      const getFadeGain = (timeSec: number) => Math.min(1, timeSec / 0.01, (0.1 - timeSec) / 0.01);
      const offsetSec = phaseDegrees / 360 / frequencyHz;
      const samples = sampleSignal(
        (timeSec) => getFadeGain(timeSec) * sine(timeSec + offsetSec),
        0.1,
      );

      expect(measureChannels([samples, samples]).truePeakDbtp).toBeCloseTo(expectedDbtp, 1);
    },
  );

  it('counts mono as one channel', () => {
    expect(measureChannels([createTones([-20], [1])]).loudnessLufs).toBeCloseTo(-23, 1);
  });

  it('measures only the given range', () => {
    const samples = createTones([0, -20, 0], [1, 1, 1]);

    expect(measureChannels([samples], { inSec: 1, outSec: 2 }).loudnessLufs).toBeCloseTo(-23, 1);
  });

  it('has no loudness for audio shorter than a gating block', () => {
    expect(measureChannels([createTones([-20], [0.3])]).loudnessLufs).toBeNull();
  });

  it('has no values for silence', () => {
    expect(measureChannels([new Float32Array(44_100)])).toEqual({
      loudnessLufs: null,
      truePeakDbtp: null,
    });
  });
});
