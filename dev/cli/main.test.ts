import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { encodeOgg, encodeWav } from '@/test/utilities/encodedAudio';
import { createSineSignal, sampleSignal } from '@/test/utilities/signals';

const tone = sampleSignal(createSineSignal(997, 0.1), 1);
const workingDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'sixteens-cli-'));

afterAll(() => fs.rmSync(workingDirectory, { recursive: true }));

function runCli(...args: string[]) {
  const npmArgs = ['--prefix', process.cwd(), 'run', '-s', 'cli', '--', ...args];
  return spawnSync('npm', npmArgs, { cwd: workingDirectory, encoding: 'utf8' });
}

it('analyses relative paths in argument order, and continues after an error', () => {
  fs.writeFileSync(path.join(workingDirectory, 'tone.wav'), encodeWav([tone, tone]));

  const { stdout } = runCli('analyze-audio', 'missing.wav', 'tone.wav');

  const lines = stdout.trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toEqual([
    { filePath: 'missing.wav', error: expect.stringContaining('no such file') },
    {
      filePath: 'tone.wav',
      durationSec: 1,
      bpm: null,
      firstBeatSec: null,
      loudnessLufs: expect.closeTo(-20, 1),
      truePeakDbtp: expect.closeTo(-20, 1),
    },
  ]);
});

it('reports the levels of a file above full scale, not those of its scaled copy', () => {
  const loudTone = tone.map((sample) => 20 * sample);
  const bytes = encodeWav([loudTone, loudTone], { isFloat: true });
  fs.writeFileSync(path.join(workingDirectory, 'loud.wav'), bytes);

  expect(JSON.parse(runCli('analyze-audio', 'loud.wav').stdout)).toMatchObject({
    loudnessLufs: expect.closeTo(6.02, 1),
    truePeakDbtp: expect.closeTo(6.02, 1),
  });
});

// The Vorbis decoder does not load in Jest's sandbox, so this format is tested in a real process.
it('decodes Ogg Vorbis to its exact duration', async () => {
  fs.writeFileSync(path.join(workingDirectory, 'tone.ogg'), await encodeOgg([tone]));

  expect(JSON.parse(runCli('analyze-audio', 'tone.ogg').stdout)).toMatchObject({ durationSec: 1 });
});

it('fails with the usage for an unknown command', () => {
  expect(runCli('play')).toMatchObject({ status: 1, stderr: expect.stringContaining('Usage') });
});
