import { createStampedLyrics } from '@/test/utilities/lyrics';
import { createConstant, createMixFixture } from '@/test/utilities/renderedMix';

import { buildDrawList } from './buildDrawList';
import { loadMixLevels } from './mixLevels';
import { createVideoScene, listStills } from './videoScene';

const STYLES = ['cover', 'waveform'];
const ONE_SECOND = createConstant(0.5, 1);

function createScene(description = {}, options = {}) {
  const lanes = [{ clips: [{ samples: ONE_SECOND, startSec: 199 }] }];
  const fixture = createMixFixture({ lanes, ...description });
  return createVideoScene(fixture.idea, loadMixLevels(fixture.services, fixture), {
    shape: 'portrait',
    style: 'cover',
    hasCaptions: true,
    isLoopOnly: false,
    watermark: true,
    ...options,
  });
}

/** Returns the frames in a range at which the cover is larger than in both neighbours. */
function findPulseFrames(scene, startFrame: number, frameCount: number) {
  const getWidth = (frame) =>
    buildDrawList(scene, frame).find(({ imageName }) => imageName === 'cover.png').width;
  return Array.from({ length: frameCount }, (_, index) => startFrame + index).filter(
    (frame) => getWidth(frame) > Math.max(getWidth(frame - 1), getWidth(frame + 1)),
  );
}

function getCaptionText(scene, frame: number) {
  const imageNames = buildDrawList(scene, frame).map(({ imageName }) => imageName);
  return scene.captions.find(({ still }) => imageNames.includes(still.imageName))?.still.text;
}

function getCentreBarHeight(scene, frame: number) {
  const bars = buildDrawList(scene, frame).filter(({ width }) => width < 50);
  return bars[Math.floor(bars.length / 2)].height;
}

describe('pulse', () => {
  it.each(STYLES)('peaks in the frame nearest to each beat after three minutes (%s)', (style) => {
    const scene = createScene({ bpm: 93.7 }, { style });

    const pulseFrames = findPulseFrames(scene, 180 * 30, 100);

    const beatIndexes = [282, 283, 284, 285, 286];
    expect(pulseFrames).toEqual(beatIndexes.map((index) => Math.round((index * 60 * 30) / 93.7)));
  });

  it('stays on the beats of the song in a loop region that starts between beats', () => {
    const loopRegion = { startSec: 10.2, endSec: 14, enabled: true };
    const scene = createScene({ bpm: 120, loopRegion }, { isLoopOnly: true });

    expect(findPulseFrames(scene, 1, 30)).toEqual([9, 24]);
  });
});

describe('captions', () => {
  const lyrics = createStampedLyrics([
    ['Second', 183.51],
    ['Unstamped', null],
    ['First', 181],
  ]);

  it.each([
    [5429, undefined],
    [5430, 'First'],
    [5505, 'First'],
    [5506, 'Second'],
  ])('change at their stamps: frame %d shows %s', (frame, expectedText) => {
    expect(getCaptionText(createScene(lyrics), frame)).toBe(expectedText);
  });

  it('end four bars after the last stamp', () => {
    const scene = createScene({ ...lyrics, bpm: 96 });

    expect([5805, 5806].map((frame) => getCaptionText(scene, frame))).toEqual([
      'Second',
      undefined,
    ]);
  });

  it('are captured only if they overlap the loop region', () => {
    const loopRegion = { startSec: 182, endSec: 183, enabled: true };

    const scene = createScene({ ...lyrics, loopRegion }, { isLoopOnly: true });

    expect(listStills(scene).flatMap(({ text }) => text ?? [])).toEqual(['First']);
  });
});

it.each(STYLES)('draws taller bars during a clip than during silence (%s)', (style) => {
  const scene = createScene({}, { style });

  expect(getCentreBarHeight(scene, 199.5 * 30)).toBeGreaterThan(5 * getCentreBarHeight(scene, 30));
});

it.each(STYLES)("keeps text clear of social apps' controls (%s)", (style) => {
  const { title, captions, watermark } = createScene(createStampedLyrics([['A', 0]]), { style });

  for (const { bounds } of [title, captions[0].still, watermark]) {
    expect(bounds.y).toBeGreaterThanOrEqual(220);
    expect(bounds.y + bounds.height).toBeLessThanOrEqual(1920 - 380);
    expect(bounds.x + bounds.width).toBeLessThanOrEqual(1080 - 140);
  }
});
