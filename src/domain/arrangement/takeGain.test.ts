import { seekTo } from '@/src/actions/audio/playback';
import { launchWithOpenIdea } from '@/test/utilities/launchRuntime';
import { recordTake } from '@/test/utilities/recordTake';
import { createSineSignal } from '@/test/utilities/signals';
import { readStoredIdeas } from '@/test/utilities/storedIdeas';

// A mono 1 kHz sine that peaks at x dBFS measures x - 3 LUFS.
it.each([
  ['brings a first take to -16 LUFS', [-23], 10],
  ['boosts by at most 24 dB', [-50], 24],
  ['gives a later take the gain of the first', [-23, -30], 10],
  ['keeps a louder later take from clipping', [-23, -6], 5],
  ['ignores a silent first take', [-Infinity, -23], 10],
])('%s', async (_title, peaksDbfs, expectedGainDb) => {
  const app = await launchWithOpenIdea();

  for (const peakDbfs of peaksDbfs) {
    app.services.microphone.signal = createSineSignal(1000, 10 ** (peakDbfs / 20));
    await recordTake(app, 1);
  }

  expect(readStoredIdeas(app.services)[0].clips.at(-1).gainDb).toBeCloseTo(expectedGainDb, 0);
});

it('sets the gain of a loop recording by its loudest pass', async () => {
  const app = await launchWithOpenIdea({ loopRegion: { startSec: 0, endSec: 1, enabled: true } });
  const voice = createSineSignal(1000, 10 ** (-23 / 20));
  app.services.microphone.signal = (timeSec) => voice(timeSec) * (timeSec < 1.05 ? 1 : 0.05);

  await recordTake(app, 2.2);

  expect(readStoredIdeas(app.services)[0].clips[0].gainDb).toBeCloseTo(10, 0);
});

it('matches the gain of the take that it continues', async () => {
  const app = await launchWithOpenIdea();
  for (const peakDbfs of [-23, -6]) {
    app.services.microphone.signal = createSineSignal(1000, 10 ** (peakDbfs / 20));
    await recordTake(app, 1);
  }
  app.services.microphone.signal = createSineSignal(1000, 0.05);
  seekTo(app.runtime, 0.5);

  await recordTake(app, 1);

  expect(readStoredIdeas(app.services)[0].clips.at(-1).gainDb).toBeCloseTo(5, 0);
});
