import type { IdeaDescription } from './IdeaDescription';

/** Two seconds long, so that it exports quickly. Each lane has one stereo channel to itself. */
export const ONE_BAR_IDEA: IdeaDescription = {
  feedIndex: 6,
  name: 'Nachtbus',
  ageHours: 50 * 24,
  bpm: 120,
  rootNote: 57,
  vocals: [
    {
      lane: { name: 'Lead', pan: -1 },
      phrase: { style: 'rap', bars: 1, seed: 10 },
      startBars: [0],
    },
    {
      lane: { name: 'Double', pan: 1 },
      phrase: { style: 'rap', bars: 1, seed: 11 },
      startBars: [0],
    },
  ],
  lyrics: [
    {
      kind: 'hook',
      label: 'Hook',
      lines: [
        ['Über den Dächern', 0],
        ['wird es wieder hell', 0.5],
      ],
    },
  ],
};
