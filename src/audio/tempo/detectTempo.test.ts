import { synthesizeBeat, type Groove } from '@/dev/music/beat';
import { createRandom } from '@/dev/music/synthesis';
import { toFrames } from '@/src/domain/units';
import { encodeWav } from '@/test/utilities/encodedAudio';
import { createSineSignal, sampleSignal } from '@/test/utilities/signals';
import { concatenateSamples, stageBytes } from '@/test/utilities/stagedAudio';

/** Four bars of 2.5 s. */
const loop = synthesizeBeat({ bpm: 96, rootNote: 45 }, 'boomBap');

function importSamples(...parts: Float32Array[]) {
  return stageBytes(encodeWav([concatenateSamples(...parts)]));
}

/** Syllables of random pitch and duration. */
function synthesizeSpeech(durationSec: number) {
  const getRandom = createRandom(7);
  const syllables = Array.from({ length: Math.ceil(durationSec * 6) }, () => [
    sampleSignal(createSineSignal(110 + 200 * getRandom(), 0.3), 0.06 + 0.2 * getRandom()),
    new Float32Array(toFrames(0.15 * getRandom())),
  ]);
  return concatenateSamples(...syllables.flat()).subarray(0, toFrames(durationSec));
}

it.each<[Groove, number]>([
  ['boomBap', 82],
  ['boomBap', 93.5],
  ['slowJam', 104],
  ['trap', 140],
  ['trap', 126],
])('detects %s at %d BPM', async (groove, bpm) => {
  const { audioFile } = await importSamples(synthesizeBeat({ bpm, rootNote: 45 }, groove));

  expect(audioFile).toMatchObject({ bpm, firstBeatSec: 0 });
});

it.each([
  ['leading silence', () => [new Float32Array(toFrames(0.73)), loop], 0.73],
  ['a pickup', () => [loop.subarray(toFrames(9.0625)), loop], 0.9375],
  ['a spoken tag', () => [synthesizeSpeech(1.8), loop], 1.8],
  ['a bar without drums', () => [sampleSignal(createSineSignal(220, 0.2), 2.5), loop], 0],
  ['only two bars', () => [loop.subarray(0, toFrames(5))], 0],
])('finds the grid of a beat with %s', async (_, createParts, expectedFirstBeatSec) => {
  const { audioFile } = await importSamples(...createParts());

  expect(audioFile.bpm).toBe(96);
  expect(Math.abs(audioFile.firstBeatSec! - expectedFirstBeatSec)).toBeLessThan(0.01);
});

it('finds the grid of a beat so long that the search reads only parts of it', async () => {
  const { audioFile } = await importSamples(...Array(10).fill(loop));

  expect(audioFile).toMatchObject({ bpm: 96, firstBeatSec: 0 });
});

it('finds the beats of a loop that is cropped at both ends', async () => {
  const { audioFile } = await importSamples(loop.subarray(toFrames(0.4), toFrames(9.1)));

  const beatIndex = (audioFile.firstBeatSec! + 0.4) / 0.625;
  expect(audioFile.bpm).toBe(96);
  expect(Math.abs(beatIndex - Math.round(beatIndex))).toBeLessThan(0.02);
});

it.each([
  ['speech', () => synthesizeSpeech(8)],
  ['a steady tone', () => sampleSignal(createSineSignal(100, 0.5), 4)],
  ['silence', () => new Float32Array(toFrames(3))],
  ['a single hit', () => loop.subarray(0, toFrames(0.3))],
])('finds no tempo in %s', async (_, createSamples) => {
  const { audioFile } = await importSamples(createSamples());

  expect(audioFile).toMatchObject({ bpm: null, firstBeatSec: null });
});

it('finds the range between the leading and trailing silence', async () => {
  const silence = new Float32Array(toFrames(0.5));

  const { soundRange } = await importSamples(
    silence,
    sampleSignal(() => 0.5, 1),
    silence,
  );

  expect(soundRange).toEqual({ startSec: expect.closeTo(0.5), endSec: expect.closeTo(1.5) });
});
