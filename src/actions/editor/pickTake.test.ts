import { seekTo } from '@/src/actions/audio/playback';
import { findAlternativeTakes } from '@/src/domain/arrangement/takes';
import { launchWithOpenIdea } from '@/test/utilities/launchRuntime';
import { recordTake } from '@/test/utilities/recordTake';
import { createSineSignal } from '@/test/utilities/signals';

import { updateClip } from './editClips';
import { getOpenIdea } from './editIdea';
import { pickTake } from './takes';

async function recordShortThenLongTake() {
  const app = await launchWithOpenIdea();
  await recordTake(app, 1);
  await recordTake(app, 2);
  return { ...app, ...getOpenIdea(app.runtime) };
}

it('offers only the takes of the same part of the song', async () => {
  const app = await recordShortThenLongTake();
  seekTo(app.runtime, 5);
  await recordTake(app, 1);

  expect(findAlternativeTakes(getOpenIdea(app.runtime), app.clips[0])).toEqual(app.takes);
});

it('makes the clip play the picked take', async () => {
  const { runtime, clips, takes } = await recordShortThenLongTake();

  pickTake(runtime, clips[0].id, takes[0].id);

  const { audioFileId, inSec, outSec } = takes[0];
  expect(getOpenIdea(runtime).clips).toMatchObject([{ audioFileId, inSec, outSec, startSec: 0 }]);
});

it('restores the clip length on picking the longer take again', async () => {
  const { runtime, clips, takes } = await recordShortThenLongTake();
  pickTake(runtime, clips[0].id, takes[0].id);

  pickTake(runtime, clips[0].id, takes[1].id);

  expect(getOpenIdea(runtime).clips).toEqual(clips);
});

it('keeps the repetitions of a looped clip in time when the take is shorter', async () => {
  const { runtime, clips, takes } = await recordShortThenLongTake();
  updateClip(runtime, clips[0].id, { outSec: clips[0].inSec + 1.5, loopCount: 3 });

  pickTake(runtime, clips[0].id, takes[0].id);

  const startsSec = getOpenIdea(runtime).clips.map((clip) => clip.startSec);
  expect(startsSec).toEqual([0, 1.5, 3].map((startSec) => expect.closeTo(startSec, 5)));
});

it('gives the clip the lower gain of a louder take', async () => {
  const app = await launchWithOpenIdea();
  for (const amplitude of [0.02, 0.5, 0.02]) {
    app.services.microphone.signal = createSineSignal(1000, amplitude);
    await recordTake(app, 0.6);
  }
  const { clips, takes } = getOpenIdea(app.runtime);

  pickTake(app.runtime, clips.at(-1)!.id, takes[1].id);

  // A peak of -6 dBFS has 5 dB of headroom.
  expect(getOpenIdea(app.runtime).clips.at(-1)!.gainDb).toBeCloseTo(5, 0);
});
