import { presetSchema } from '@/common/arrangementSchemas';
import { toDecibels } from '@/src/domain/units';
import { InsufficientStorageError } from '@/src/storage/writeAllOrNone';
import { createMixRequest, exportAndReadMix } from '@/test/utilities/exportedAudio';
import { createMixFixture, renderMix } from '@/test/utilities/renderedMix';
import {
  createSineSignal,
  measureMaxDifference,
  measurePeak,
  sampleSignal,
} from '@/test/utilities/signals';

import { exportMix } from './exportMix';

const samples = sampleSignal(createSineSignal(330, 0.4), 1);
const clips = [{ samples }];

describe('exportMix', () => {
  it('has the samples of playback, rounded to 24 bits', async () => {
    const lanes = presetSchema.options.map((preset) => ({ preset, clips }));
    const fixture = createMixFixture({ lanes });

    const { left } = await exportAndReadMix(fixture);

    expect(measureMaxDifference(left, renderMix(fixture, 4).left)).toBeLessThanOrEqual(2 ** -24);
  });

  it('ends with the last audible clip', async () => {
    const lanes = [
      {
        clips: [
          { samples, startSec: 0.5 },
          { samples, startSec: 2, muted: true },
        ],
      },
      { muted: true, preset: 'reverb' as const, clips: [{ samples, startSec: 3 }] },
    ];

    expect((await exportAndReadMix(createMixFixture({ lanes }))).left.length).toBe(66_150);
  });

  it.each([
    [false, 0],
    [true, -20],
  ])('ends a reverb tail just under -70 dBFS (mastered: %s)', async (mastered, gainDb) => {
    const fixture = createMixFixture({ lanes: [{ preset: 'reverb', gainDb, clips }] });

    const { left } = await exportAndReadMix(fixture, { mastered });

    expect(toDecibels(measurePeak(left.subarray(-4096)))).toBeLessThan(-70);
    expect(toDecibels(measurePeak(left.subarray(-16_384)))).toBeGreaterThan(-70);
  });

  it.each([false, true])(
    'writes no frames for an idea without clips (mastered: %s)',
    async (mastered) => {
      expect((await exportAndReadMix(createMixFixture({}), { mastered })).left.length).toBe(0);
    },
  );
});

describe.each([false, true])('exportMix as a task (mastered: %s)', (mastered) => {
  function prepareExport() {
    const fixture = createMixFixture({ lanes: [{ clips: [{ samples, loopCount: 4 }] }] });
    const request = createMixRequest(fixture, { mastered });
    const { fileSystem } = fixture.services;
    return {
      fileSystem,
      initialUris: fileSystem.listFileUris(),
      exportAudio: (control = {}) => exportMix(fixture.services, request, control),
    };
  }

  beforeEach(() => {
    // A clock on which every block is slow, so that the export yields after each.
    let nowMs = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 100));
  });
  afterEach(() => jest.restoreAllMocks());

  it('reports progress that rises to 1', async () => {
    const values: number[] = [];

    await prepareExport().exportAudio({ onProgress: (value: number) => values.push(value) });

    expect(new Set(values).size).toBeGreaterThan(5);
    expect(values).toEqual([...values].sort((a, b) => a - b));
    expect(values.at(-1)).toBe(1);
  });

  it('leaves no file when a timer aborts it', async () => {
    const { fileSystem, initialUris, exportAudio } = prepareExport();
    const controller = new AbortController();
    const onProgress = (value: number) => value > 0.3 && setTimeout(() => controller.abort());

    await expect(exportAudio({ signal: controller.signal, onProgress })).rejects.toThrow('aborted');

    expect(fileSystem.listFileUris()).toEqual(initialUris);
  });

  it('does not start without enough storage', async () => {
    const { fileSystem, exportAudio } = prepareExport();
    const onProgress = jest.fn();
    fileSystem.setAvailableBytes(9_000_000);

    await expect(exportAudio({ onProgress })).rejects.toThrow(InsufficientStorageError);

    expect(onProgress).not.toHaveBeenCalled();
  });

  it('leaves no file when the storage fills meanwhile', async () => {
    const { fileSystem, initialUris, exportAudio } = prepareExport();
    const onProgress = () => fileSystem.setAvailableBytes(1000);

    await expect(exportAudio({ onProgress })).rejects.toThrow(InsufficientStorageError);

    expect(fileSystem.listFileUris()).toEqual(initialUris);
  });
});
