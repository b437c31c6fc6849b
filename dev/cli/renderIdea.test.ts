import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createNodeAudioDsp } from '@/dev/dsp/nodeAudioDsp';
import { createWavHeader } from '@/src/storage/wavFormat';
import { createSineSignal, sampleSignal } from '@/test/utilities/signals';

const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'sixteens-render-'));
const samples = sampleSignal(createSineSignal(440, 0.25), 0.5);
const pcm = createNodeAudioDsp().encodePcm([samples, samples], 1);
const inputWav = Buffer.concat([createWavHeader(samples.length, 2), pcm]);

beforeAll(() => fs.writeFileSync(path.join(directory, 'tone.wav'), inputWav));
afterAll(() => fs.rmSync(directory, { recursive: true }));

function runCommand(lane: object, ...flags: string[]) {
  const jsonPath = path.join(directory, 'idea.json');
  fs.writeFileSync(jsonPath, JSON.stringify({ bpm: 90, lanes: [lane] }));
  const args = ['run', '-s', 'cli', '--', 'render-idea', jsonPath, directory, ...flags];
  return spawnSync('npm', args, { encoding: 'utf8' });
}

describe('render-idea', () => {
  it('writes a clip with neutral fields unchanged, as the mix and as its stem', () => {
    const { stdout } = runCommand({ name: 'Lead', clips: [{ filePath: 'tone.wav' }] }, '--stems');

    expect(JSON.parse(stdout)).toEqual({ renderDurationMs: expect.any(Number) });
    for (const fileName of ['mix.wav', 'stems/01 Lead.wav']) {
      expect(fs.readFileSync(path.join(directory, fileName)).equals(inputWav)).toBe(true);
    }
  });

  it('names an invalid field', () => {
    expect(runCommand({ pan: 2 })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('lanes[0].pan'),
    });
  });
});
