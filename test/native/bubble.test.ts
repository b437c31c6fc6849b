import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { createNodeAudioDsp } from '@/dev/dsp/nodeAudioDsp';
import { createNodeFileSystem } from '@/dev/node/nodeFileSystem';
import { createEmptyIdea } from '@/src/domain/idea';
import {
  getPendingTakeDirectory,
  importPendingTake,
  listPendingTakes,
} from '@/src/recording/bubbleTakes';
import type { FileSystem } from '@/src/services/FileSystem';

import { createSineSignal, measureMaxDifference, sampleSignal } from '../utilities/signals';
import { readCoveredSamples } from '../utilities/storedIdeas';
import { createTemporaryDirectory, MODULES_DIRECTORY } from './project';

/** The Kotlin that has no Android imports. */
const CORE_DIRECTORY = path.join(
  MODULES_DIRECTORY,
  'recording-bubble/android/src/main/java/app/sixteens/recordingbubble/core',
);

const temporaryDirectory = createTemporaryDirectory();
const jarPath = path.join(temporaryDirectory, 'driver.jar');
let fileSystem: FileSystem;

/** Returns the effects that BubbleDriver.kt prints. Each `readSine` is 0.1 s of 490 Hz. */
function runCommands(...commands: string[]) {
  const takeDirectory = fileURLToPath(getPendingTakeDirectory(fileSystem));
  const args = ['-classpath', jarPath, 'BubbleDriverKt', takeDirectory, ...commands];
  return execFileSync('kotlin', args, { encoding: 'utf8' }).trim().split('\n');
}

/** Runs the app's importer, and returns the samples of each take. */
function importTakes() {
  const services = { fileSystem, audioDsp: createNodeAudioDsp() };
  return listPendingTakes(fileSystem).map((take) => {
    const fields = { name: 'Take', bpm: 90, lyricsLanguage: 'en', createdAt: new Date() } as const;
    const idea = importPendingTake(services, take, createEmptyIdea(fields))!;
    return readCoveredSamples(services, idea, idea.clips[0]!);
  });
}

beforeAll(() => {
  const sourcePaths = [CORE_DIRECTORY, path.join(__dirname, 'BubbleDriver.kt')];
  execFileSync('kotlinc', [...sourcePaths, '-Werror', '-d', jarPath], { stdio: 'pipe' });
});

beforeEach(() => {
  fileSystem = createNodeFileSystem(fs.mkdtempSync(path.join(temporaryDirectory, 'phone-')));
});

it('records from one tap to the next', () => {
  expect(runCommands('tap', 'readSine', 'tap')).toEqual([
    'IDLE',
    'RECORDING',
    'microphoneClosed',
    'SAVED',
    'IDLE',
    'takeEnded',
  ]);
});

it.each(['tap', 'hide', 'suspend', 'loseMicrophone', 'fillStorage', 'kill'])(
  "leaves every sample for the app's importer after %s",
  (command) => {
    runCommands('tap', 'readSine', 'readSine', command);

    const expectedSamples = sampleSignal(createSineSignal(490, 0.5), 0.2);
    expect(measureMaxDifference(expectedSamples, importTakes()[0]!)).toBeLessThan(2 ** -22);
  },
);

it('clamps samples to full scale, and writes NaN as 0', () => {
  runCommands('tap', 'readInvalid', 'tap');

  expect([...importTakes()[0]!.subarray(0, 3)]).toEqual([1 - 2 ** -23, -1, 0]);
});

it('dates a take by its first tap', () => {
  runCommands('tap', 'readSine', 'tap');

  expect(listPendingTakes(fileSystem)[0]!.recordedAt).toEqual(new Date(1_800_000_000_000));
});

it('reports the active take only while it is recorded', () => {
  const effects = runCommands('tap', 'printActiveTake', 'tap', 'printActiveTake');

  expect(effects.filter((effect) => effect.startsWith('active:'))).toEqual([
    'active:1800000000000.take',
    'active:null',
  ]);
});

it.each([
  ['SAVED_UNTIL_INTERRUPTION', 'loseMicrophone'],
  ['SAVED_UNTIL_STORAGE_FULL', 'fillStorage'],
])('shows %s after %s', (expectedOutcome, command) => {
  expect(runCommands('tap', 'readSine', command)).toContain(expectedOutcome);
});

it.each([
  ['TOO_SHORT', 'tap'],
  ['MICROPHONE_UNAVAILABLE', 'loseMicrophone'],
  ['STORAGE_FULL', 'fillStorage'],
])('shows %s and leaves no file for a tap right after %s', (expectedOutcome, command) => {
  expect(runCommands(command, 'tap')).toContain(expectedOutcome);
  expect(listPendingTakes(fileSystem)).toEqual([]);
});

describe('with one free idea left', () => {
  const TAKE_COMMANDS = ['tap', 'readSine', 'tap'];

  it('records two takes during the trial', () => {
    runCommands(...TAKE_COMMANDS, ...TAKE_COMMANDS);

    expect(listPendingTakes(fileSystem)).toHaveLength(2);
  });

  it('refuses the second take after the trial', () => {
    expect(runCommands('endTrial', ...TAKE_COMMANDS, 'tap').at(-1)).toBe('LIMIT_REACHED');
  });
});

describe('suspending', () => {
  it('completes only after the microphone is closed', () => {
    const effects = runCommands('tap', 'readSine', 'suspend');

    expect(effects.join(' ')).toMatch(/microphoneClosed .* suspendCompleted/);
  });

  it('ignores taps until it is resumed', () => {
    expect(runCommands('suspend', 'tap', 'resume')).toEqual([
      'IDLE',
      'SUSPENDED',
      'suspendCompleted',
      'IDLE',
    ]);
  });
});
