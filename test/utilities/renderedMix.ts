import type { Clip, Lane } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { createNodeAudioDsp } from '@/dev/dsp/nodeAudioDsp';
import { MemoryFileSystem } from '@/dev/files/MemoryFileSystem';
import { IdeaMixer } from '@/src/audio/render/IdeaMixer';
import { MixRenderer, type RenderOptions } from '@/src/audio/render/MixRenderer';
import { toFrames } from '@/src/domain/units';
import { getIdeaDirectory } from '@/src/storage/libraryLayout';

import { storeIdea, type IdeaDescription } from './storedIdeas';

/** A stored idea with the services that render it. */
export function createMixFixture(description: IdeaDescription) {
  const services = { audioDsp: createNodeAudioDsp(), fileSystem: new MemoryFileSystem() };
  const idea = storeIdea(services, description);
  return { services, idea, directory: getIdeaDirectory(services.fileSystem, idea.id) };
}

export type MixFixture = ReturnType<typeof createMixFixture>;

type MixOptions = Partial<RenderOptions> & { blockFrames?: number; hasLimiter?: boolean };

export function createRenderer({ services, idea, directory }: MixFixture, options?: MixOptions) {
  const path = { startFrame: 0, loop: null };
  const Renderer = options?.hasLimiter === false ? IdeaMixer : MixRenderer;
  return new Renderer(services, { directory, path, getIdea: () => idea, ...options });
}

export function renderMix(fixture: MixFixture, durationSec: number, options: MixOptions = {}) {
  const { blockFrames = 2048 } = options;
  const renderer = createRenderer(fixture, options);
  const frameCount = toFrames(durationSec);
  const mix = { left: new Float32Array(frameCount), right: new Float32Array(frameCount) };
  for (let frame = 0; frame < frameCount; frame += blockFrames) {
    const block = renderer.renderBlock(Math.min(blockFrames, frameCount - frame));
    mix.left.set(block.left, frame);
    mix.right.set(block.right, frame);
  }
  renderer.dispose();
  return mix;
}

export function changeClips(idea: Idea, fields: Partial<Clip>): Idea {
  return { ...idea, clips: idea.clips.map((clip) => ({ ...clip, ...fields })) };
}

export function changeLanes(idea: Idea, fields: Partial<Lane>): Idea {
  return { ...idea, lanes: idea.lanes.map((lane) => ({ ...lane, ...fields })) };
}

export function createConstant(value: number, durationSec: number) {
  return new Float32Array(toFrames(durationSec)).fill(value);
}

/** Sample n is `n * RAMP_STEP`, which 24-bit PCM stores exactly. */
export const RAMP_STEP = 2 ** -17;

export function createRamp(durationSec: number) {
  return new Float32Array(toFrames(durationSec)).map((_, frame) => frame * RAMP_STEP);
}
