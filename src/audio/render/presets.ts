import type { Preset } from '@/common/arrangementSchemas';
import type { EffectSettings } from '@/src/services/AudioMixer';

import { createBell, createHighPass, createHighShelf } from './filterShapes';

const GENTLE_COMPRESSOR = {
  thresholdDb: -19,
  ratio: 2,
  attackMs: 12,
  releaseMs: 90,
  makeupDb: 2.2,
  maxLevelLossDb: 1,
};

const DE_ESSER = {
  frequencyHz: 7000,
  q: 0.9,
  thresholdDb: -30,
  ratio: 3,
  attackMs: 1,
  releaseMs: 15,
};

const CLEAN = { filters: [createHighPass(75)], compressor: GENTLE_COMPRESSOR, deEsser: DE_ESSER };

/** The thresholds suit a take at its automatic clip gain. */
export const PRESET_SETTINGS: Record<Preset, EffectSettings> = {
  none: { filters: [] },
  clean: CLEAN,
  warm: {
    filters: [createHighPass(60), createBell(240, 3.5, 0.7), createHighShelf(6000, -4)],
    compressor: { ...GENTLE_COMPRESSOR, makeupDb: -0.4, maxLevelLossDb: 2 },
    saturator: { drive: 2, mix: 0.25 },
  },
  rap: {
    filters: [createHighPass(85), createBell(350, -2, 1), createBell(3300, 4, 0.9)],
    compressor: {
      thresholdDb: -20,
      ratio: 5,
      attackMs: 1,
      releaseMs: 35,
      makeupDb: 2,
      maxLevelLossDb: 0,
    },
    deEsser: { ...DE_ESSER, q: 1.2, thresholdDb: -31, ratio: 4 },
  },
  air: {
    filters: [createHighPass(85), createHighShelf(10_000, 7)],
    compressor: { ...GENTLE_COMPRESSOR, makeupDb: 2 },
    deEsser: { ...DE_ESSER, q: 1.4, thresholdDb: -29, ratio: 5 },
  },
  reverb: {
    ...CLEAN,
    compressor: { ...GENTLE_COMPRESSOR, makeupDb: 1.5 },
    reverb: { preDelayMs: 20, decaySec: 1.8, highDecaySec: 0.2, wetGainDb: -14 },
  },
};
