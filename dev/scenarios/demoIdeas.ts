import type { Folder } from '@/common/ideaSchema';

import type { IdeaDescription } from './IdeaDescription';

const mixtape: Folder = { id: '01970000-0000-7000-9000-000000000001', name: 'Mixtape' };
const hooks: Folder = { id: '01970000-0000-7000-9000-000000000002', name: 'Hooks' };
const features: Folder = { id: '01970000-0000-7000-9000-000000000003', name: 'Features' };

export const DEMO_FOLDERS = [mixtape, hooks, features];

const nightDrive: IdeaDescription = {
  feedIndex: 0,
  name: 'Night Drive',
  ageHours: 0.25,
  bpm: 92,
  rootNote: 57,
  details: {
    tags: ['hook', 'rnb'],
    folderId: mixtape.id,
    placeName: 'Kreuzberg, Berlin',
    weather: { tempC: 4, condition: 'drizzle', fetchedAt: new Date().toISOString() },
  },
  beat: { groove: 'slowJam', loopCount: 8 },
  vocals: [
    {
      lane: { name: 'Verse', preset: 'rap' },
      phrase: { style: 'rap', bars: 4, seed: 1 },
      startBars: [0, 8, 16],
    },
    {
      lane: { name: 'Hook', preset: 'air', gainDb: 1.5, pan: -0.24 },
      phrase: { style: 'sung', bars: 2, seed: 2 },
      startBars: [4, 12, 20],
      clip: { loopCount: 2, fadeInSec: 0.6 },
      takeCount: 3,
    },
    {
      lane: { name: 'Hook double', preset: 'reverb', gainDb: -8, pan: 0.4 },
      phrase: { style: 'sung', bars: 2, seed: 2 },
      startBars: [4, 12, 20, 24],
      clip: { fadeOutSec: 0.8 },
    },
    {
      lane: { name: 'Ad-libs', preset: 'warm', gainDb: -5, muted: true },
      phrase: { style: 'adLib', bars: 1, seed: 3 },
      startBars: [0.5, 3.5, 5.25, 11.5],
      clip: { outSec: 1.7 },
    },
  ],
  loopBars: [4, 8],
  lyrics: [
    {
      kind: 'verse',
      label: 'Verse 1',
      lines: [
        ['Left the studio at a quarter to four', 0],
        ['Still got the melody stuck in the door', 2],
      ],
    },
    {
      kind: 'hook',
      label: 'Hook',
      lines: [
        ['Windows down on the avenue', 4],
        ['Every red light turning blue', 5],
        ['Half a tank and a point to prove', null],
      ],
    },
  ],
  note: 'Try the hook an octave up',
};

const kitchenFreestyle: IdeaDescription = {
  feedIndex: 1,
  name: 'Kitchen freestyle',
  ageHours: 3 * 24,
  bpm: 140,
  rootNote: 61,
  details: { tags: ['verse'] },
  beat: { groove: 'trap', loopCount: 16 },
  vocals: [
    {
      lane: { name: 'Freestyle', preset: 'rap' },
      phrase: { style: 'rap', bars: 4, seed: 4 },
      startBars: [1, 16, 32, 48],
      clip: { loopCount: 3 },
    },
  ],
};

const slowBurn: IdeaDescription = {
  feedIndex: 2,
  name: 'Slow Burn',
  ageHours: 8 * 24,
  bpm: 78,
  rootNote: 60,
  details: { tags: ['hook', 'demo'], folderId: hooks.id, placeName: 'München' },
  beat: { groove: 'slowJam', loopCount: 4 },
  vocals: [
    {
      lane: { name: 'Lead', preset: 'warm' },
      phrase: { style: 'sung', bars: 2, seed: 5 },
      startBars: [0, 4, 8, 12],
      clip: { fadeOutSec: 0.5 },
    },
    {
      lane: { name: 'Answer', preset: 'reverb', gainDb: -6, pan: 0.5 },
      phrase: { style: 'adLib', bars: 1, seed: 6 },
      startBars: [2, 6, 10],
    },
  ],
  lyrics: [
    {
      kind: 'hook',
      label: 'Hook',
      lines: [
        ['Leave the kettle on, let the evening turn', 0],
        ['Nothing here to hurry, it’s a slow burn', 4],
      ],
    },
  ],
};

const stairwellMelody: IdeaDescription = {
  feedIndex: 3,
  name: 'Stairwell melody',
  ageHours: 11 * 24,
  bpm: 90,
  rootNote: 55,
  vocals: [{ lane: {}, phrase: { style: 'sung', bars: 4, seed: 7 }, startBars: [0] }],
};

const uptown: IdeaDescription = {
  feedIndex: 4,
  name: 'Uptown',
  ageHours: 18 * 24,
  bpm: 104,
  rootNote: 62,
  details: { tags: ['intro'], folderId: mixtape.id },
  beat: { groove: 'boomBap', loopCount: 6 },
  vocals: [
    {
      lane: { name: 'Intro', preset: 'clean' },
      phrase: { style: 'rap', bars: 2, seed: 8 },
      startBars: [0, 8, 16],
      clip: { loopCount: 2 },
    },
  ],
};

const lastTrainHome: IdeaDescription = {
  feedIndex: 5,
  name: 'Last train home (second verse, the long version)',
  ageHours: 40 * 24,
  bpm: 150,
  rootNote: 58,
  details: { tags: ['verse', 'feature', 'mixtape', 'unfinished'], folderId: mixtape.id },
  beat: { groove: 'trap', loopCount: 12 },
  vocals: [
    {
      lane: { name: 'Verse', preset: 'rap' },
      phrase: { style: 'rap', bars: 2, seed: 9 },
      startBars: [4, 28],
      clip: { loopCount: 8 },
    },
  ],
};

export const DEMO_IDEAS = {
  nightDrive,
  kitchenFreestyle,
  slowBurn,
  stairwellMelody,
  uptown,
  lastTrainHome,
};
