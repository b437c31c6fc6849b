import { synthesizeBeat } from '@/dev/music/beat';
import { createRandom } from '@/dev/music/synthesis';
import { exportAndReadMix } from '@/test/utilities/exportedAudio';
import { createMixFixture } from '@/test/utilities/renderedMix';
import {
  createSineSignal,
  findOnsetFrames,
  measurePeak,
  sampleSignal,
} from '@/test/utilities/signals';

const beat = synthesizeBeat({ bpm: 140, rootNote: 45 }, 'trap');

/** Two bursts of white noise a second, whose true peaks are far above their loudness. */
function createBursts(decayMs: number) {
  const getRandom = createRandom(1);
  const getEnvelope = (timeSec: number) => Math.exp((-1000 * (timeSec % 0.5)) / decayMs);
  return sampleSignal((timeSec) => (getRandom() - 0.5) * getEnvelope(timeSec), 4);
}

function masterSamples(samples: Float32Array, gainDb = 0, ceilingDbtp?: number) {
  const fixture = createMixFixture({ lanes: [{ clips: [{ samples, gainDb }] }] });
  return exportAndReadMix(fixture, { mastered: true, ceilingDbtp });
}

describe('mastering', () => {
  it.each([
    ['a quiet beat', beat, -20],
    ['an overloaded beat', beat, 24],
    ['audio that needs heavy limiting', createBursts(33), 0],
    ['audio that needs a short release', createBursts(16), 0],
    ['audio that needs the clipper', createBursts(7), 0],
  ])('brings %s to -14 LUFS under -1 dBTP', async (_, samples, gainDb) => {
    const { loudnessLufs, truePeakDbtp } = await masterSamples(samples, gainDb);

    expect(Math.abs(loudnessLufs! + 14)).toBeLessThan(0.15);
    expect(truePeakDbtp).toBeLessThanOrEqual(-1);
  });

  it('keeps to a lower ceilingDbtp', async () => {
    expect((await masterSamples(createBursts(33), 0, -2)).truePeakDbtp).toBeLessThanOrEqual(-2);
  });

  it('boosts a whisper by at most 30 dB', async () => {
    const { left } = await masterSamples(sampleSignal(createSineSignal(1000, 0.001), 1));

    expect(measurePeak(left)).toBeCloseTo(0.0316, 4);
  });

  it('leaves silence silent', async () => {
    expect(measurePeak((await masterSamples(new Float32Array(44_100))).left)).toBe(0);
  });

  it('applies no gain to a clip too short to measure', async () => {
    const { left } = await masterSamples(sampleSignal(createSineSignal(1000, 0.1), 0.25));

    expect(measurePeak(left)).toBeCloseTo(0.1, 4);
  });

  it('limits an overloaded clip too short to measure', async () => {
    const samples = sampleSignal(createSineSignal(1000, 0.9), 0.25);

    expect((await masterSamples(samples, 6)).truePeakDbtp).toBeLessThanOrEqual(-1);
  });

  it('adds no delay', async () => {
    const samples = sampleSignal(createSineSignal(1000, 0.5), 1).fill(0, 0, 5000);

    expect(findOnsetFrames((await masterSamples(samples)).left)).toEqual([5000]);
  });
});
