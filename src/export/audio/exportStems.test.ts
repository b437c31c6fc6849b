import { exportAndReadMix, readExportedFile } from '@/test/utilities/exportedAudio';
import { createConstant, createMixFixture, type MixFixture } from '@/test/utilities/renderedMix';
import { createSineSignal, measureMaxDifference, sampleSignal } from '@/test/utilities/signals';

import { exportStems } from './exportStems';

const clips = [{ samples: createConstant(0.75, 0.1) }];

async function exportAndReadStems(fixture: MixFixture, control = {}) {
  const outputDirectory = fixture.services.fileSystem.cacheDirectory;
  const stems = await exportStems(fixture.services, { ...fixture, outputDirectory }, control);
  return stems.map(({ fileName }) => ({ fileName, ...readExportedFile(fixture, fileName) }));
}

describe('exportStems', () => {
  it('writes a valid, distinct file for each unmuted lane, in lane order', async () => {
    const lanes = [{ name: 'AC/DC' }, { name: 'Muted', muted: true }, { name: 'AC/DC', clips }];

    const stems = await exportAndReadStems(createMixFixture({ lanes }));

    expect(stems.map((stem) => stem.fileName)).toEqual(['01 AC-DC.wav', '02 AC-DC.wav']);
  });

  it('ignores solo and the master gain', async () => {
    const fixture = createMixFixture({
      masterGainDb: -6,
      lanes: [{ solo: true, clips }, { clips }],
    });

    expect((await exportAndReadStems(fixture)).map((stem) => stem.left[0])).toEqual([0.75, 0.75]);
  });

  it('writes stems that add up to the unmastered mix', async () => {
    const samples = sampleSignal(createSineSignal(330, 0.2), 0.5);
    const fixture = createMixFixture({
      lanes: [
        { preset: 'rap', pan: 0.5, clips: [{ samples }] },
        { preset: 'reverb', gainDb: -3, clips: [{ samples, startSec: 0.3 }] },
      ],
    });

    const [first, second] = await exportAndReadStems(fixture);

    const { left } = await exportAndReadMix(fixture);
    const sum = first.left.map((sample, frame) => sample + second.left[frame]);
    expect([first.left.length, second.left.length]).toEqual([left.length, left.length]);
    expect(measureMaxDifference(sum, left)).toBeLessThan(1e-6);
  });

  it('lowers every stem by the same gain if one would clip', async () => {
    const fixture = createMixFixture({
      lanes: [
        { gainDb: 6, clips },
        { gainDb: -14, clips },
      ],
    });

    const [loud, quiet] = await exportAndReadStems(fixture);

    expect(loud.left[0]).toBeCloseTo(0.9886, 4);
    expect(quiet.left[0]).toBeCloseTo(0.09886, 4);
  });

  it('reports progress that rises to 1 when it rewrites stems that clip', async () => {
    const fixture = createMixFixture({ lanes: [{ clips }, { gainDb: 6, clips }] });
    const values: number[] = [];

    await exportAndReadStems(fixture, { onProgress: (value: number) => values.push(value) });

    expect(values).toEqual([...values].sort((a, b) => a - b));
    expect(values.at(-1)).toBe(1);
  });

  it('removes the finished stems when it is aborted', async () => {
    const fixture = createMixFixture({ lanes: [{ clips }, { clips }] });
    const { fileSystem } = fixture.services;
    const controller = new AbortController();
    const onProgress = (progress: number) => progress > 0.3 && controller.abort();

    const result = exportAndReadStems(fixture, { signal: controller.signal, onProgress });

    await expect(result).rejects.toThrow('aborted');
    expect(fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual([]);
  });
});
