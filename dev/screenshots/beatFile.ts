import type { Locator } from '@playwright/test';

import { SAMPLE_RATE } from '@/common/limits';
import { synthesizeBeat } from '@/dev/music/beat';
import { pickFile } from '@/test/e2e/support/pickFile';
import { encodeMp3, encodeWav } from '@/test/utilities/encodedAudio';

/** Taps `button` and picks a generated loop at 92 BPM. */
export async function pickBeat(button: Locator): Promise<void> {
  await pickFile(
    button,
    'night drive.wav',
    encodeWav([synthesizeBeat({ bpm: 92, rootNote: 57 }, 'boomBap')]),
  );
}

/** Taps `button` and picks a file that is not audio. */
export async function pickTextFile(button: Locator): Promise<void> {
  await pickFile(button, 'verse.txt', Buffer.from('Left the studio at a quarter to four'));
}

/** Taps `button` and picks an MP3 with a long name, whose decoding never ends. */
export async function pickStalledFile(button: Locator): Promise<void> {
  await button.page().evaluate(() => {
    OfflineAudioContext.prototype.decodeAudioData = () => new Promise(() => {});
  });
  const name = '[FREE] Late night type beat 2027 (prod. by a friend) final v3.mp3';
  await pickFile(button, name, await encodeMp3([new Float32Array(SAMPLE_RATE)]));
}
