import * as fc from 'fast-check';

import type { Clip, Lane } from '@/common/arrangementSchemas';
import { ideaSchema, type Idea } from '@/common/ideaSchema';
import { seekTo } from '@/src/actions/audio/playback';
import { getClipDurationSec, getClipFrames } from '@/src/domain/arrangement/clips';
import { findAlternativeTakes } from '@/src/domain/arrangement/takes';
import { getAudioFile } from '@/src/domain/idea';
import type { Runtime } from '@/src/state/runtime';
import { launchWithOpenIdea } from '@/test/utilities/launchRuntime';
import { recordTake } from '@/test/utilities/recordTake';
import { createRamp } from '@/test/utilities/renderedMix';

import {
  duplicateClip,
  nudgeClip,
  removeClip,
  splitClipAtPlayhead,
  trimClipEdge,
  updateClip,
} from './editClips';
import { getOpenIdea, redoEdit, undoEdit } from './editIdea';
import { addLane, removeLane, reorderLane } from './editLanes';
import { toggleLoop } from './editLoopRegion';
import { pickTake, restoreTake } from './takes';

/** `fraction` is from 0 to 1, and `positionSec` is in or near the clip. */
type EditArguments = { clip: Clip; lane: Lane; fraction: number; positionSec: number };

const EDITS: Record<string, (runtime: Runtime, editArguments: EditArguments) => void> = {
  move: (runtime, { clip, lane, fraction }) =>
    updateClip(runtime, clip.id, { laneId: lane.id, startSec: 6 * fraction - 1 }),
  trimStart: (runtime, { clip, positionSec }) =>
    trimClipEdge(runtime, clip.id, 'start', positionSec),
  trimEnd: (runtime, { clip, positionSec }) => trimClipEdge(runtime, clip.id, 'end', positionSec),
  split: (runtime, { clip, positionSec }) => {
    seekTo(runtime, positionSec);
    splitClipAtPlayhead(runtime, clip);
  },
  reverse: (runtime, { clip }) => updateClip(runtime, clip.id, { reversed: !clip.reversed }),
  mute: (runtime, { clip }) => updateClip(runtime, clip.id, { muted: !clip.muted }),
  fade: (runtime, { clip, fraction }) =>
    updateClip(runtime, clip.id, { fadeInSec: 3 * fraction, fadeOutSec: 3 - 3 * fraction }),
  loop: (runtime, { clip, fraction }) =>
    updateClip(runtime, clip.id, { loopCount: Math.round(20 * fraction) }),
  gain: (runtime, { clip, fraction }) =>
    updateClip(runtime, clip.id, { gainDb: 60 * fraction - 30 }),
  nudge: (runtime, { clip, fraction }) =>
    nudgeClip(runtime, clip.id, fraction < 0.5 ? -0.01 : 0.01),
  duplicate: (runtime, { clip }) => duplicateClip(runtime, clip),
  deleteClip: (runtime, { clip }) => removeClip(runtime, clip.id),
  pickTake: (runtime, { clip, fraction }) => {
    const take = findAlternativeTakes(getOpenIdea(runtime), clip).at(fraction < 0.5 ? 0 : -1);
    if (take) pickTake(runtime, clip.id, take.id);
  },
  restoreTake: (runtime, { fraction }) =>
    restoreTake(runtime, getOpenIdea(runtime).takes[Math.round(fraction)].id),
  addLane: (runtime) => addLane(runtime),
  reorderLane: (runtime, { lane, fraction }) =>
    reorderLane(runtime, lane.id, Math.round(3 * fraction)),
  deleteLane: (runtime, { lane }) => removeLane(runtime, lane.id),
  toggleLoop: (runtime) => toggleLoop(runtime),
};

const editSequences = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(EDITS)),
    clipIndex: fc.nat(20),
    laneIndex: fc.nat(20),
    fraction: fc.nat(997).map((numerator) => numerator / 997),
  }),
  { maxLength: 25, size: 'max' },
);

function undoAllEdits(runtime: Runtime) {
  while (runtime.editorStore.getState().undoStack.length > 0) undoEdit(runtime);
}

function getContent(idea: Idea) {
  return { ...idea, updatedAt: null };
}

/** Calls `check` after each random sequence of edits, with the idea before and after each edit. */
async function checkEditSequences(check: (ideas: Idea[], runtime: Runtime) => void) {
  const samples = createRamp(2);
  const { runtime, services } = await launchWithOpenIdea({
    bpm: 93,
    lanes: [
      {},
      {
        clips: [
          { samples, inSec: 0.5 },
          { samples, startSec: 1.5 },
        ],
      },
      { clips: [{ samples, outSec: 0.7, loopCount: 4 }] },
    ],
  });
  await recordTake({ runtime, services }, 0.4);
  await recordTake({ runtime, services }, 0.9);
  runtime.editorStore.setState({ undoStack: [] });
  const property = fc.property(editSequences, (edits) => {
    undoAllEdits(runtime);
    const ideas = [getOpenIdea(runtime)];
    for (const { name, clipIndex, laneIndex, fraction } of edits) {
      const { clips, lanes } = getOpenIdea(runtime);
      if (clips.length === 0) break;
      const clip = clips[clipIndex % clips.length];
      const positionSec = clip.startSec + (2 * fraction - 0.5) * getClipDurationSec(clip);
      EDITS[name](runtime, { clip, lane: lanes[laneIndex % lanes.length], fraction, positionSec });
      ideas.push(getOpenIdea(runtime));
    }
    check(ideas, runtime);
  });
  fc.assert(property, { numRuns: 50 });
}

describe('any sequence of edits', () => {
  it('keeps the limits of the data model at every step', () =>
    checkEditSequences((ideas) => {
      for (const idea of ideas) expect(ideaSchema.safeParse(idea).error).toBeUndefined();
    }));

  it('keeps each clip within its audio file', () =>
    checkEditSequences((ideas) => {
      const overrunningClips = ideas.flatMap((idea) =>
        idea.clips.filter((clip) => clip.outSec > getAudioFile(idea, clip.audioFileId).durationSec),
      );
      expect(overrunningClips).toEqual([]);
    }));

  it('never lets the clips of a lane overlap', () =>
    checkEditSequences((ideas) => {
      const { lanes, clips } = ideas.at(-1)!;
      for (const lane of lanes) {
        const edgeFrames = clips
          .filter((clip) => clip.laneId === lane.id)
          .sort((first, second) => first.startSec - second.startSec)
          .map(getClipFrames)
          .flatMap(({ startFrame, endFrame }) => [startFrame, endFrame]);
        expect(edgeFrames).toEqual([...edgeFrames].sort((first, second) => first - second));
      }
    }));

  it('is undone to the original idea', () =>
    checkEditSequences((ideas, runtime) => {
      undoAllEdits(runtime);

      expect(getContent(getOpenIdea(runtime))).toEqual(getContent(ideas[0]));
    }));

  it('is redone to the edited idea', () =>
    checkEditSequences((ideas, runtime) => {
      const stepCount = runtime.editorStore.getState().undoStack.length;
      undoAllEdits(runtime);

      for (let step = 0; step < stepCount; step++) redoEdit(runtime);

      expect(getContent(getOpenIdea(runtime))).toEqual(getContent(ideas.at(-1)!));
    }));
});

it('gives a neighbour back what a nudge took when the next nudge returns', async () => {
  const samples = createRamp(1);
  const { runtime, idea } = await launchWithOpenIdea({
    lanes: [{ clips: [{ samples }, { samples, startSec: 1 }] }],
  });
  nudgeClip(runtime, idea.clips[0].id, 0.01);

  nudgeClip(runtime, idea.clips[0].id, -0.01);

  expect(getOpenIdea(runtime).clips).toContainEqual(idea.clips[1]);
});
