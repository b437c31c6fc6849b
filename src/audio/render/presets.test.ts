import { presetSchema, type Preset } from '@/common/arrangementSchemas';
import { synthesizeVoice } from '@/dev/music/voice';
import { toDecibels, toFrames, toLinearGain } from '@/src/domain/units';
import { createMixFixture, renderMix } from '@/test/utilities/renderedMix';
import { createSineSignal, measurePeak, measureRms, sampleSignal } from '@/test/utilities/signals';

const VOCAL_PRESETS = presetSchema.exclude(['none']).options;
const IMPULSE = new Float32Array(4410).fill(0.1, 1000, 1001);

function renderPreset(preset: Preset, samples: Float32Array, durationSec: number, gainDb = 0) {
  const fixture = createMixFixture({ lanes: [{ preset, clips: [{ samples, gainDb }] }] });
  const mix = renderMix(fixture, durationSec, { hasLimiter: false });
  const meter = fixture.services.audioDsp.createLoudnessMeter();
  meter.write(mix);
  return { ...mix, lufs: meter.finish() };
}

function renderTone(preset: Preset, frequencyHz: number, levelDb: number) {
  const tone = sampleSignal(createSineSignal(frequencyHz, toLinearGain(levelDb)), 0.4);
  return renderPreset(preset, tone, 0.4).left.subarray(toFrames(0.2));
}

/** The default level is under every threshold. */
function measureGainDb(preset: Preset, frequencyHz: number, levelDb = -50) {
  return toDecibels(measureRms(renderTone(preset, frequencyHz, levelDb)) * Math.SQRT2) - levelDb;
}

function measureCorrelation(samples: Float32Array, otherSamples: Float32Array) {
  const product = samples.reduce((sum, sample, index) => sum + sample * otherSamples[index], 0);
  return product / samples.length / measureRms(samples) / measureRms(otherSamples);
}

describe.each(VOCAL_PRESETS)('the %s preset', (preset) => {
  it('adds no delay', () => {
    const { left } = renderPreset(preset, IMPULSE, 0.1);

    expect(left.indexOf(measurePeak(left))).toBe(1000);
  });

  it.each([-36, -16, -10])('keeps a vocal at %i LUFS within 3 LU', (inputLufs) => {
    const voice = synthesizeVoice({ bpm: 120, rootNote: 57 }, { style: 'sung', bars: 1, seed: 1 });
    // The mono take plays on both channels, which adds 3 LU.
    const dryLufs = inputLufs + 3;
    const gainDb = dryLufs - renderPreset('none', voice, 2).lufs;

    expect(Math.abs(renderPreset(preset, voice, 2, gainDb).lufs - dryLufs)).toBeLessThan(3);
  });
});

describe('preset tone and dynamics', () => {
  it.each<[Preset, number, number]>([
    ['warm', 240, 2.5],
    ['rap', 3300, 3],
    ['air', 14_000, 5],
  ])('%s raises %i Hz by at least %d dB against 1 kHz', (preset, frequencyHz, minBoostDb) => {
    expect(measureGainDb(preset, frequencyHz) - measureGainDb(preset, 1000)).toBeGreaterThan(
      minBoostDb,
    );
  });

  it.each<[Preset, number, number]>([
    ['clean', 30, 15],
    ['warm', 12_000, 3],
  ])('%s lowers %i Hz by at least %d dB against 1 kHz', (preset, frequencyHz, minCutDb) => {
    expect(measureGainDb(preset, 1000) - measureGainDb(preset, frequencyHz)).toBeGreaterThan(
      minCutDb,
    );
  });

  it.each<Preset>(['clean', 'rap', 'air'])('%s lowers loud sibilance', (preset) => {
    expect(measureGainDb(preset, 7000, -16)).toBeLessThan(measureGainDb(preset, 1000, -16) - 4);
  });

  it.each<[Preset, number, number]>([
    ['clean', 5, 9],
    ['rap', 2, 5],
  ])('%s compresses a 12 dB step to between %i and %i dB', (preset, minStepDb, maxStepDb) => {
    const sine = createSineSignal(1000, 0.5);
    const tones = sampleSignal((timeSec) => sine(timeSec) * (timeSec < 1 ? 1 : 0.25), 1.5);

    const { left } = renderPreset(preset, tones, 1.5);

    const measureLevel = (timeSec: number) =>
      measureRms(left.subarray(toFrames(timeSec), toFrames(timeSec + 0.1)));
    const stepDb = toDecibels(measureLevel(0.8) / measureLevel(1.3));
    expect(stepDb).toBeGreaterThan(minStepDb);
    expect(stepDb).toBeLessThan(maxStepDb);
  });

  it('warm adds a light third harmonic to a loud tone', () => {
    const output = renderTone('warm', 240, -6);

    const harmonic = measureCorrelation(output, sampleSignal(createSineSignal(720, 1), 0.2));

    expect(harmonic).toBeGreaterThan(0.005);
    expect(harmonic).toBeLessThan(0.03);
  });
});

describe('the reverb', () => {
  const response = renderPreset('reverb', IMPULSE, 2);
  const getRange = (samples: Float32Array, startSec: number, endSec: number) =>
    samples.subarray(1000 + toFrames(startSec), 1000 + toFrames(endSec));

  it('starts after a pre-delay', () => {
    const earlyPeak = measurePeak(getRange(response.left, 0.015, 0.03));

    expect(earlyPeak).toBeLessThan(measurePeak(getRange(response.left, 0.03, 0.06)) / 10);
  });

  it('has uncorrelated channels', () => {
    const [left, right] = [response.left, response.right].map((samples) =>
      getRange(samples, 0.03, 1),
    );

    expect(Math.abs(measureCorrelation(left, right))).toBeLessThan(0.25);
  });

  it('has a tail as dense as noise', () => {
    const tail = getRange(response.left, 0.2, 0.3);

    expect(measurePeak(tail) / measureRms(tail)).toBeLessThan(4.5);
  });

  it('does not ring with any period up to 100 ms', () => {
    const tail = getRange(response.left, 0.4, 0.75);
    const window = tail.subarray(0, 8820);

    const correlations = Float32Array.from({ length: 1460 }, (_, index) =>
      measureCorrelation(window, tail.subarray(20 + 3 * index, 20 + 3 * index + window.length)),
    );

    expect(measurePeak(correlations)).toBeLessThan(0.25);
  });
});
