import { presetSchema } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import {
  changeClips,
  changeLanes,
  createConstant,
  createMixFixture,
  createRamp,
  createRenderer,
  RAMP_STEP,
  renderMix,
  type MixFixture,
} from '@/test/utilities/renderedMix';
import {
  createSineSignal,
  measureMaxDifference,
  measureMaxStep,
  sampleSignal,
} from '@/test/utilities/signals';

const sine = sampleSignal(createSineSignal(110, 0.5), 1);

function createClipFixture(samples: Float32Array) {
  return createMixFixture({ lanes: [{ clips: [{ samples }] }, {}] });
}

describe('MixRenderer path', () => {
  const loopPath = { startFrame: 0, loop: { startFrame: 1000, endFrame: 5100 } };

  it('plays silence before frame 0', () => {
    const path = { startFrame: -3000, loop: null };

    const { left } = renderMix(createClipFixture(createConstant(0.5, 1)), 0.1, { path });

    expect(left.findIndex((sample) => sample !== 0)).toBe(3000);
  });

  it('repeats the loop region without drift', () => {
    const { left } = renderMix(createClipFixture(createRamp(1)), 1, { path: loopPath });

    expect(left[1500 + 10 * 4100]).toBe(1500 * RAMP_STEP);
  });

  it('leaves no gap at a loop seam', () => {
    const samples = createConstant(0.5, 1);

    const { left } = renderMix(createClipFixture(samples), 1, { path: loopPath });

    expect(measureMaxDifference(left, samples)).toBeLessThan(1e-6);
  });

  it('makes no click at a loop seam that cuts into audio', () => {
    const { left } = renderMix(createClipFixture(sine), 1, { path: loopPath });

    expect(measureMaxStep(left)).toBeLessThan(0.02);
  });

  it('keeps the first transient of a clip that fills the loop region', () => {
    const samples = createRamp(0.1).reverse();
    const path = { startFrame: 0, loop: { startFrame: 0, endFrame: 4410 } };

    const { left } = renderMix(createClipFixture(samples), 0.2, { path });

    expect(measureMaxDifference(samples, left.subarray(4410))).toBe(0);
  });

  it.each([37, 256, 3000])('gives the same samples in blocks of %i frames', (blockFrames) => {
    const lanes = presetSchema.options.map((preset, index) => ({
      preset,
      pan: index / 10,
      clips: [
        { samples: sine, startSec: index / 50, inSec: 0.1, outSec: 0.2, fadeInSec: 0.03 },
        { samples: [sine, createRamp(1)], startSec: 0.25, reversed: true },
      ],
    }));
    const fixture = createMixFixture({ lanes });
    const path = { startFrame: -100, loop: { startFrame: 2000, endFrame: 15_230 } };

    const { right } = renderMix(fixture, 1, { path, blockFrames });

    const expected = renderMix(fixture, 1, { path, blockFrames: 44_100 }).right;
    expect(measureMaxDifference(right, expected)).toBe(0);
  });
});

describe.each<[string, (idea: Idea) => Idea]>([
  ['moving a clip', (idea) => changeClips(idea, { startSec: 0.0045 })],
  ['muting a clip', (idea) => changeClips(idea, { muted: true })],
  ['reversing a clip', (idea) => changeClips(idea, { reversed: true })],
  ['changing a clip gain', (idea) => changeClips(idea, { gainDb: -12 })],
  ['moving a fader', (idea) => changeLanes(idea, { gainDb: -20 })],
  ['panning a lane', (idea) => changeLanes(idea, { pan: 1 })],
  ['muting a lane', (idea) => changeLanes(idea, { muted: true })],
  ['changing a preset', (idea) => changeLanes(idea, { preset: 'rap' })],
  ['deleting a lane', (idea) => ({ ...idea, lanes: idea.lanes.slice(1), clips: [] })],
  ['moving the master fader', (idea) => ({ ...idea, masterGainDb: -20 })],
])('MixRenderer after %s', (_, editIdea) => {
  const fixture = createClipFixture(sine);
  const editedIdea = editIdea(fixture.idea);

  function renderChange(fromIdea: Idea, toIdea: Idea) {
    const getIdea = jest.fn().mockReturnValueOnce(fromIdea).mockReturnValue(toIdea);
    return renderMix(fixture, 0.9, { getIdea }).left;
  }

  it('plays the edited idea', () => {
    const expected = renderMix({ ...fixture, idea: editedIdea }, 0.9).left;

    const output = renderChange(fixture.idea, editedIdea);

    expect(measureMaxDifference(output.subarray(-2048), expected.subarray(-2048))).toBeLessThan(
      0.01,
    );
  });

  it('makes no click', () => {
    expect(measureMaxStep(renderChange(fixture.idea, editedIdea))).toBeLessThan(0.015);
  });

  it('makes no click on undo', () => {
    expect(measureMaxStep(renderChange(editedIdea, fixture.idea))).toBeLessThan(0.015);
  });
});

describe('MixRenderer files', () => {
  const clips = Array.from({ length: 60 }, (_, index) => ({
    samples: createConstant(0.5, 0.05),
    startSec: index * 0.05,
  }));

  function trackFiles({ services: { fileSystem } }: MixFixture) {
    const usage = { openCount: 0, maxOpenCount: 0, readBytes: 0 };
    const openFile = fileSystem.openFile.bind(fileSystem);
    fileSystem.openFile = (uri, mode) => {
      const file = openFile(uri, mode);
      usage.maxOpenCount = Math.max(usage.maxOpenCount, ++usage.openCount);
      const read = (offset: number, byteCount: number) => {
        usage.readBytes += byteCount;
        return file.read(offset, byteCount);
      };
      return { ...file, read, close: () => usage.openCount-- };
    };
    return usage;
  }

  it('keeps at most 32 files open, and closes them on dispose', () => {
    const fixture = createMixFixture({ lanes: [{ clips }] });
    const usage = trackFiles(fixture);

    renderMix(fixture, 3);

    expect(usage).toMatchObject({ maxOpenCount: 32, openCount: 0 });
  });

  it('reads only the frames of the block and the look-ahead', () => {
    const fixture = createMixFixture({ lanes: [{ clips }] });
    const usage = trackFiles(fixture);

    createRenderer(fixture, { path: { startFrame: 100_000, loop: null } }).renderBlock(2048);

    expect(usage.readBytes).toBe((2048 + 256) * 3);
  });
});
